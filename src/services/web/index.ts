import type { DeviceServices } from '..';
import type { AppConfig } from '../config';
import { createAccountAdapters } from './accountAdapters';
import { webContentSharer } from './contentSharer';
import { createRunAdapters } from './runAdapters';
import { createNetInfoMonitor } from '../shared/netInfoMonitor';
import { openSqliteDatabase } from '../shared/sqliteDatabase';

export function createAdapters(config: AppConfig): DeviceServices {
  return {
    ...createAccountAdapters(config),
    ...createRunAdapters(),
    authStorage: null,
    keyValueStorage: {
      getItem: (key) => localStorage.getItem(key),
      setItem: (key, value) => localStorage.setItem(key, value),
      removeItem: (key) => localStorage.removeItem(key),
      listKeys: () => Object.keys(localStorage),
    },
    // Only one tab of an origin can hold the database files.
    openDatabase: () => openSqliteDatabase().catch(() => null),
    connectivityMonitor: createNetInfoMonitor(),
    contentSharer: webContentSharer,
    speechOutput: {
      speakText: (text, language) =>
        speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: language })),
      stopSpeaking: () => speechSynthesis.cancel(),
    },
  };
}
