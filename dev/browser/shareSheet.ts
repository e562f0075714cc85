import type { ShareSheet } from '../../src/services/device/shareSheet';

export const browserShareSheet: ShareSheet = {
  shareText: async ({ text }) => window.alert(text),
};
