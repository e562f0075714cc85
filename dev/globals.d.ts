import type { StandIns } from './standIns/createStandIns';
import type { TestSession } from './testLogin';

/** The browser preview exposes these to the end-to-end tests and the browser's console. */
declare global {
  interface Window {
    standIns: StandIns;
    signIn: (session: TestSession) => Promise<void>;
  }
}
