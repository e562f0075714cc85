import { Platform } from 'react-native';
import { registerApp } from '../src/bootstrap/registerApp';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { getDevApiUrl } from './apiUrl';
import { createBrowserServices } from './browser/createBrowserServices';
import { DevPanel } from './panel/DevPanel';
import { NetworkSection } from './panel/NetworkSection';

function registerBrowserApp(): void {
  const services = createBrowserServices(getDevApiUrl());
  window.standIns = services;
  registerApp(
    services,
    <DevPanel>
      <NetworkSection network={services.networkMonitor} />
    </DevPanel>
  );
}

function registerPhoneApp(): void {
  const services = createDeviceServices(getDevApiUrl());
  registerApp(services, <DevPanel />);
}

if (Platform.OS === 'web') {
  registerBrowserApp();
} else {
  registerPhoneApp();
}
