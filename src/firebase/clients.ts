import { type FirebaseApp, initializeApp } from 'firebase/app';
import {
  type Auth,
  getReactNativePersistence,
  indexedDBLocalPersistence,
  initializeAuth,
} from 'firebase/auth';
import { type Functions, getFunctions } from 'firebase/functions';

import type { AppConfig } from '@/services/config';
import type { AuthStorage } from '@/services/storage';

export interface FirebaseClients {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
}

export function createFirebaseClients(config: AppConfig, authStorage: AuthStorage | null): FirebaseClients {
  const app = initializeApp(config.firebase);
  const persistence = authStorage ? getReactNativePersistence(authStorage) : indexedDBLocalPersistence;
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, config.functionsRegion),
  };
}
