import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NetworkMonitor } from '../../src/services/device/networkMonitor';

/** In `unresponsive` mode the link is up, but no request gets a response. */
export type NetworkMode = 'online' | 'offline' | 'unresponsive';

export interface FakeNetwork extends NetworkMonitor {
  store: StoreApi<{ mode: NetworkMode }>;
  sendRequest: typeof fetch;
}

/** Simulates network faults in front of `sendRequest`. */
export function createFakeNetwork(sendRequest: typeof fetch): FakeNetwork {
  const store = createStore<{ mode: NetworkMode }>(() => ({ mode: 'online' }));

  return {
    store,

    subscribe(listener) {
      listener(store.getState().mode !== 'offline');
      return store.subscribe(({ mode }) => listener(mode !== 'offline'));
    },

    sendRequest(input, init) {
      switch (store.getState().mode) {
        case 'online':
          return sendRequest(input, init);
        case 'offline':
          return Promise.reject(new TypeError('Network request failed'));
        case 'unresponsive':
          return new Promise((_resolve, reject) => {
            init?.signal?.addEventListener('abort', () => reject(new Error('Request aborted')));
          });
      }
    },
  };
}
