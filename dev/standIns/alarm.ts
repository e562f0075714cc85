import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Alarm } from '../../src/services/device/alarm';

export interface FakeAlarm extends Alarm {
  store: StoreApi<{ isRinging: boolean }>;
}

export function createFakeAlarm(): FakeAlarm {
  const store = createStore(() => ({ isRinging: false }));
  return {
    store,
    startRinging() {
      store.setState({ isRinging: true });
      return () => store.setState({ isRinging: false });
    },
  };
}
