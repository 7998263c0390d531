import { initializeApp } from 'firebase/app';
import {
  type Auth,
  getReactNativePersistence,
  indexedDBLocalPersistence,
  initializeAuth,
} from 'firebase/auth';
import { type Firestore, initializeFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import type { AppConfig } from '@/services/config';
import type { AuthStorage } from '@/services/storage';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClients(config: AppConfig, authStorage: AuthStorage | null): FirebaseClients {
  const app = initializeApp(config.firebase);
  const persistence = authStorage ? getReactNativePersistence(authStorage) : indexedDBLocalPersistence;
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, config.functionsRegion),
  };
}
