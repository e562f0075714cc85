import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';
import { loadSetting, saveSetting, type Settings } from '../services/database/settingsRepository';
import { showErrorToast } from './ui/showErrorToast';
import { useSession } from './useSession';

/**
 * Loads `store` from the account's setting `key`, saves every change, and resets the store on
 * unmount. Returns whether it is loaded.
 */
export function usePersistedStore<Key extends keyof Settings>(
  key: Key,
  store: StoreApi<Settings[Key]>
): boolean {
  const { database } = useSession();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    let isMounted = true;
    let unsubscribe: (() => void) | undefined;

    async function loadStore(): Promise<void> {
      const storedState = await loadSetting(database, key);
      if (isMounted) {
        store.setState(storedState ?? store.getInitialState());
        unsubscribe = store.subscribe((state) =>
          saveSetting(database, key, state).catch(showErrorToast)
        );
        setIsLoaded(true);
      }
    }
    loadStore().catch(showErrorToast);

    return () => {
      isMounted = false;
      unsubscribe?.();
      store.setState(store.getInitialState(), true);
    };
  }, [database, key, store]);

  return isLoaded;
}
