import { ExpoRoot } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import type { Services } from '../services/services';
import { AppProviders } from './AppProviders';

interface Props {
  services: Services;
  overlay?: ReactNode;
}

const routeContext = require.context('../../app');

export function App({ services, overlay }: Props): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
      {overlay}
    </AppProviders>
  );
}
