import type { SystemSettings } from '../../src/services/device/systemSettings';

export const browserSystemSettings: SystemSettings = {
  openAppSettings: async () =>
    window.alert('A phone opens its Settings app here. Use the dev panel to change permissions.'),
};
