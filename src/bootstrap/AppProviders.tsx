import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { getApiQueryKey } from '../hooks/useApiQuery';
import { ServicesContext } from '../hooks/useServices';
import { SessionManagerContext } from '../hooks/useSession';
import type { Services } from '../services/services';
import { useSessionStore } from '../stores/sessionStore';
import { createAppSessionManager } from './createAppSessionManager';
import { createQueryClient, restartQueries } from './queryClient';
import { subscribeToSyncTriggers } from './subscribeToSyncTriggers';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the stored session is restored. Throws if the storage cannot be opened. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [sessionManager] = useState(() => createAppSessionManager(services, queryClient));
  const [restoreError, setRestoreError] = useState<unknown>(null);
  const status = useSessionStore((state) => state.status);
  const session = useSessionStore((state) => state.session);

  useEffect(() => {
    sessionManager.restoreSession().catch(setRestoreError);
    return () => void sessionManager.closeSession();
  }, [sessionManager]);

  useEffect(() => {
    if (status !== 'signedIn' || session === null) {
      return;
    }
    return subscribeToSyncTriggers(services, session.token, () => {
      void session.sync.syncRecords();
      void restartQueries(queryClient, getApiQueryKey());
    });
  }, [queryClient, services, session, status]);

  if (restoreError !== null) {
    throw restoreError;
  }

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SessionManagerContext value={sessionManager}>
          {status !== 'restoring' && children}
        </SessionManagerContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
