import type { StoreApi } from 'zustand/vanilla';

/** Keeps a stand-in's state across page reloads, as a phone keeps its state across app restarts. */
export function persistStore<State>(storageKey: string, store: StoreApi<State>): void {
  const json = localStorage.getItem(storageKey);
  if (json !== null) {
    store.setState(JSON.parse(json) as State);
  }
  store.subscribe((state) => localStorage.setItem(storageKey, JSON.stringify(state)));
}
