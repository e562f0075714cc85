import { LogBox, Platform } from 'react-native';
import { registerApp } from '../src/bootstrap/registerApp';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { getDevApiUrl } from './apiUrl';
import { createBrowserServices } from './browser/createBrowserServices';
import { preventScrollDuringDrag } from './browser/preventScrollDuringDrag';
import { BillingSection } from './panel/BillingSection';
import { CameraSection } from './panel/CameraSection';
import { DevPanel } from './panel/DevPanel';
import { NetworkSection } from './panel/NetworkSection';
import { NotificationSection } from './panel/NotificationSection';
import { SpeechSection } from './panel/SpeechSection';
import { createFakeBilling } from './standIns/billing';

function registerBrowserApp(): void {
  const services = createBrowserServices(getDevApiUrl());
  window.standIns = services;
  LogBox.ignoreLogs(['BackHandler is not supported on web']);
  preventScrollDuringDrag();
  registerApp(
    services,
    <DevPanel>
      <SpeechSection speechRecognizer={services.speechRecognizer} />
      <NetworkSection network={services.networkMonitor} />
      <NotificationSection scheduler={services.notificationScheduler} alarm={services.alarm} />
      <BillingSection billing={services.billing} />
      <CameraSection photoPicker={services.photoPicker} />
    </DevPanel>
  );
}

function registerPhoneApp(): void {
  const services = { ...createDeviceServices(getDevApiUrl()), billing: createFakeBilling() };
  registerApp(
    services,
    <DevPanel>
      <BillingSection billing={services.billing} />
    </DevPanel>
  );
}

if (Platform.OS === 'web') {
  registerBrowserApp();
} else {
  registerPhoneApp();
}
