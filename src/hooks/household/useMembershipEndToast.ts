import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useSessionStore } from '../../stores/sessionStore';
import { showToast } from '../../utils/toast';
import { HOUSEHOLD_MUTATION_KEY } from './useHousehold';

/** Explains the loss of the shared records when the membership ends on another device. */
export function useMembershipEndToast(): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      useSessionStore.subscribe(({ account }, { account: previousAccount }) => {
        const previousHousehold = previousAccount?.household;
        if (!previousHousehold || account?.household !== null) return;
        if (queryClient.isMutating({ mutationKey: HOUSEHOLD_MUTATION_KEY }) > 0) return;
        showToast(`You’re no longer in ${previousHousehold.name}`, {
          tone: 'info',
          action: { label: 'Join one', onPress: () => router.navigate('/household') },
        });
      }),
    [queryClient]
  );
}
