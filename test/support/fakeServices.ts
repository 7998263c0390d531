import { parseAppConfig } from '@/services/config';

import { createAccountTestServices } from './accountServices';
import { createFakeBackend } from './fakeBackend';
import { createRunTestServices } from './runServices';
import { createMemoryDatabase } from './sqlDatabase';

/** Every service as a fake. `connectivityMonitor.setConnected` switches the network. */
export function createFakeServices(overrides = {}) {
  const storedValues = new Map();
  let connectionListener = null;
  return {
    ...createAccountTestServices(),
    ...createRunTestServices(),
    config: parseAppConfig({
      EXPO_PUBLIC_FIREBASE_API_KEY: 'test',
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'test',
      EXPO_PUBLIC_FIREBASE_APP_ID: 'test',
      EXPO_PUBLIC_FUNCTIONS_REGION: 'test',
      EXPO_PUBLIC_LINK_ORIGIN: 'https://homestretch.example',
    }),
    backend: createFakeBackend(),
    authStorage: null,
    keyValueStorage: {
      getItem: (key) => storedValues.get(key) ?? null,
      setItem: (key, value) => storedValues.set(key, value),
      removeItem: (key) => storedValues.delete(key),
      listKeys: () => [...storedValues.keys()],
    },
    openDatabase: createMemoryDatabase,
    connectivityMonitor: {
      observeConnection(listener) {
        connectionListener = listener;
        return () => {};
      },
      setConnected: (isConnected) => connectionListener(isConnected),
    },
    contentSharer: {
      shareText: jest.fn(async () => 'shared'),
      shareTextFile: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      shareViewImage: jest.fn(async () => {}),
    },
    speechOutput: { speakText: jest.fn(), stopSpeaking: jest.fn() },
    ...overrides,
  };
}
