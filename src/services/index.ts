import type { AccountServices } from './account';
import type { Backend } from './backend';
import type { AppConfig } from './config';
import type { ConnectivityMonitor } from './connectivity';
import type { RunServices } from './run';
import type { ContentSharer } from './sharing';
import type { SpeechOutput } from './speech';
import type { AuthStorage, KeyValueStorage, SqlDatabase } from './storage';

/** What differs between a phone and a browser. */
export interface DeviceServices extends RunServices, AccountServices {
  /** null selects the browser's IndexedDB. */
  authStorage: AuthStorage | null;
  keyValueStorage: KeyValueStorage;
  /** Resolves to null where SQLite cannot be opened, as in a second browser tab. */
  openDatabase(): Promise<SqlDatabase | null>;
  connectivityMonitor: ConnectivityMonitor;
  contentSharer: ContentSharer;
  speechOutput: SpeechOutput;
}

export interface Services extends DeviceServices {
  config: AppConfig;
  backend: Backend;
}

let registeredServices: Services | undefined;

/** Services live outside React, because a background location task runs with no React tree. */
export function registerServices(services: Services): void {
  registeredServices = services;
}

export function getServices(): Services {
  if (!registeredServices) throw new Error('getServices was called before registerServices');
  return registeredServices;
}
