import type { ConfirmationOptions } from '../../services/device/dialogs';
import { useServices } from '../useServices';
import { showOutcomeToast } from './showOutcomeToast';

interface ConfirmedAction extends ConfirmationOptions {
  onConfirm: () => Promise<unknown>;
  successMessage: string;
}

/** Returns a function that asks for confirmation, runs the action and shows its outcome as a toast. */
export function useConfirmedAction(): (action: ConfirmedAction) => Promise<void> {
  const { dialogs } = useServices();
  return async ({ onConfirm, successMessage, ...options }) => {
    if (await dialogs.requestConfirmation(options)) {
      showOutcomeToast(onConfirm(), successMessage);
    }
  };
}
