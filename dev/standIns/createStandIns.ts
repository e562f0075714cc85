import { createFakeBilling, type FakeBilling } from './billing';
import { createFakeNetwork, type FakeNetwork } from './network';

/** The stand-ins that the dev panel and the tests control, under their names in `Services`. */
export interface StandIns {
  billing: FakeBilling;
  networkMonitor: FakeNetwork;
  sendRequest: typeof fetch;
}

export function createStandIns(sendRequest: typeof fetch): StandIns {
  const networkMonitor = createFakeNetwork(sendRequest);
  return {
    billing: createFakeBilling(),
    networkMonitor,
    sendRequest: networkMonitor.sendRequest,
  };
}
