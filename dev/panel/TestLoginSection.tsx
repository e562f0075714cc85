import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FieldError, ListGroup, ListRow } from '../../src/components/ui';
import { useServices } from '../../src/hooks/useServices';
import { useSessionManager } from '../../src/hooks/useSession';
import { createTestSession } from '../testLogin';
import { PanelSection } from './PanelSection';

/** The accounts that server/dev/seed.py creates. */
const TEST_ACCOUNTS = [
  { handle: 'sam', description: 'Paid, with a sample cookbook, a household and a plan' },
  { handle: 'alex', description: "Free, in Sam's household" },
  { handle: 'robin', description: "Sam's friend, with sharing on" },
];

export function TestLoginSection({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const { apiUrl } = useServices();
  const sessionManager = useSessionManager();
  const signInMutation = useMutation({
    mutationFn: async (handle: string) =>
      sessionManager.signIn(await createTestSession(apiUrl, { handle })),
    onSuccess: onSignIn,
  });

  return (
    <PanelSection title="Test logins">
      <ListGroup>
        {TEST_ACCOUNTS.map(({ handle, description }) => (
          <ListRow
            key={handle}
            label={`@${handle}`}
            description={description}
            onPress={() => signInMutation.mutate(handle)}
          />
        ))}
      </ListGroup>
      <FieldError message={signInMutation.error?.message} />
    </PanelSection>
  );
}
