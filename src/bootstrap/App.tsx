import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { RootErrorBoundary } from '../components/navigation/RootErrorBoundary';
import type { Services } from '../services/services';
import { AppProviders } from './AppProviders';

interface Props {
  services: Services;
  overlay?: ReactNode;
}

const routeContext = require.context('../../app');

export function App({ services, overlay }: Props): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={StartupError} onError={SplashScreen.hide}>
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
        {overlay}
      </AppProviders>
    </ErrorBoundary>
  );
}

/** The session is restored above the router, outside the router's own error boundary. */
function StartupError({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <RootErrorBoundary error={error as Error} retry={async () => resetErrorBoundary()} />;
}
