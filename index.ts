import { registerApp } from './src/bootstrap/registerApp';
import { getConfiguredApiUrl } from './src/services/device/apiUrl';
import { createDeviceServices } from './src/services/device/createDeviceServices';

registerApp(createDeviceServices(getConfiguredApiUrl()));
