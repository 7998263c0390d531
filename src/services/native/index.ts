import { Storage } from 'expo-sqlite/kv-store';

import type { DeviceServices } from '..';
import type { AppConfig } from '../config';
import { createAccountAdapters } from './accountAdapters';
import { nativeContentSharer } from './contentSharer';
import { createRunAdapters } from './runAdapters';
import { secureAuthStorage } from './secureAuthStorage';
import { createNativeSpeechOutput } from './speechOutput';
import { createNetInfoMonitor } from '../shared/netInfoMonitor';
import { openSqliteDatabase } from '../shared/sqliteDatabase';

export function createAdapters(config: AppConfig): DeviceServices {
  return {
    ...createAccountAdapters(config),
    ...createRunAdapters(config),
    authStorage: secureAuthStorage,
    keyValueStorage: {
      getItem: (key) => Storage.getItemSync(key),
      setItem: (key, value) => Storage.setItemSync(key, value),
      removeItem: (key) => Storage.removeItemSync(key),
      listKeys: () => Storage.getAllKeysSync(),
    },
    openDatabase: openSqliteDatabase,
    connectivityMonitor: createNetInfoMonitor(),
    contentSharer: nativeContentSharer,
    speechOutput: createNativeSpeechOutput(),
  };
}
