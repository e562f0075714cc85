import type { Dialogs } from '../../src/services/device/dialogs';

export const browserDialogs: Dialogs = {
  requestConfirmation: async ({ title, message = '' }) => window.confirm(`${title}\n\n${message}`),
};
