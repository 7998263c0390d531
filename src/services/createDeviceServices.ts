import { Platform } from 'react-native';

import type { DeviceServices } from '.';
import type { AppConfig } from './config';

interface AdapterModule {
  createAdapters(config: AppConfig): DeviceServices;
}

export function createDeviceServices(config: AppConfig): DeviceServices {
  // A conditional require keeps the native libraries, some of which throw on import, out of the web bundle.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const adapterModule: AdapterModule = Platform.OS === 'web' ? require('./web') : require('./native');
  return adapterModule.createAdapters(config);
}
