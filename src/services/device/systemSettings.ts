import { Linking } from 'react-native';

export interface SystemSettings {
  /** Opens this app's page in the system settings, where denied permissions can be granted. */
  openAppSettings(): Promise<void>;
}

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
