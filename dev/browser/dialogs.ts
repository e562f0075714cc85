import type { Dialogs } from '../../src/services/device/dialogs';
import type { SystemSettings } from '../../src/services/device/systemSettings';

export const browserDialogs: Dialogs = {
  requestConfirmation: async ({ title, message = '' }) => window.confirm(`${title}\n\n${message}`),
};

export const browserSystemSettings: SystemSettings = {
  openAppSettings: async () =>
    window.alert('A phone opens its Settings app here. Use the dev panel to change permissions.'),
};
