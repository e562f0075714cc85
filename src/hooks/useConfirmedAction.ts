import type { ConfirmationOptions } from '../services/device/dialogs';
import { showToast } from '../utils/toast';
import { showErrorToast } from './showErrorToast';
import { useServices } from './useServices';

interface ConfirmedAction extends ConfirmationOptions {
  onConfirm: () => Promise<unknown>;
  successMessage: string;
}

/** Returns a function that asks for confirmation, runs the action and shows its outcome as a toast. */
export function useConfirmedAction(): (action: ConfirmedAction) => Promise<void> {
  const { dialogs } = useServices();
  return async ({ onConfirm, successMessage, ...options }) => {
    if (await dialogs.requestConfirmation(options)) {
      await onConfirm().then(() => showToast(successMessage), showErrorToast);
    }
  };
}
