import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import type { ConfirmationOptions } from '../../services/device/dialogs';
import type { ApiSchemas } from '../../types/api';
import { formatCount } from '../../utils/formatCount';
import { useSyncStatus } from '../sync/useSync';
import { showErrorToast } from '../ui/showErrorToast';
import { useServices } from '../useServices';
import { useSession, useSessionManager } from '../useSession';

export function useUpdateUser(): UseMutationResult<void, Error, ApiSchemas['UserUpdateRequest']> {
  const { api } = useSession();
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: async (body) =>
      sessionManager.updateAccount({ user: await readData(api.PATCH('/me', { body })) }),
  });
}

/** Signs out after a confirmation, which warns about changes that exist only on this device. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { dialogs } = useServices();
  const sessionManager = useSessionManager();
  const { pendingCount, rejectedCount } = useSyncStatus();
  return useMutation({
    async mutationFn() {
      if (await dialogs.requestConfirmation(getSignOutConfirmation(pendingCount + rejectedCount))) {
        await sessionManager.signOut();
      }
    },
    onError: showErrorToast,
  });
}

function getSignOutConfirmation(unsyncedCount: number): ConfirmationOptions {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message:
        'Your saved recipes stay in your account. Drafts and timers on this phone are removed.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `Sign out and lose ${formatCount(unsyncedCount, 'unsynced change')}?`,
    message:
      'What hasn’t synced is only on this phone, and signing out deletes it. To keep it, stay signed in until it has synced.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api } = useSession();
  const sessionManager = useSessionManager();
  return useMutation({
    async mutationFn() {
      await api.DELETE('/me');
      await sessionManager.signOut();
    },
  });
}
