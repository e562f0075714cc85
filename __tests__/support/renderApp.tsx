import { act, renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../../src/bootstrap/AppProviders';
import type { Database } from '../../src/services/database/database';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createApiStub, type ApiStub } from './apiStub';
import { createTestServices } from './createTestServices';
import { seedAccount, type AccountOptions } from './seedAccount';

interface TestContext {
  services: ReturnType<typeof createTestServices>;
  api: ApiStub;
  database: Database;
}

interface RenderOptions extends AccountOptions {
  url?: string;
  /** Runs before the first render, to stub the API, set up stand-ins or write rows. */
  prepare?: (context: TestContext) => unknown;
}

// Jest's fake timers do not replace Node's timer modules.
const { setImmediate } = process.getBuiltinModule('timers/promises');

/** Renders the real routes over real SQLite, signed in by default. Enables Jest's fake timers. */
export async function renderApp({ url = '/', prepare, ...accountOptions }: RenderOptions = {}) {
  const api = createApiStub();
  const services = createTestServices(api.sendRequest);
  const database = await seedAccount(services, accountOptions);
  await prepare?.({ services, api, database });

  useSessionStore.setState(useSessionStore.getInitialState());
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // The first wait restores the session, which mounts the screen. The second loads its data.
  await flushAsyncWork();
  await flushAsyncWork();

  return { services, api, database, session: useSessionStore.getState().session! };
}

/** Waits for all work that needs no timer, such as SQLite queries and stubbed requests. */
export function flushAsyncWork() {
  return act(() => setImmediate());
}
