import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createFirebaseClients } from '@/firebase/clients';
import { createFirebaseBackend } from '@/firebase/firebaseBackend';
import { parseAppConfig } from '@/services/config';
import { createDeviceServices } from '@/services/createDeviceServices';
import { startApp } from '@/startApp';
import { defineLocationTask } from '@/store/liveRun';

// The bundler inlines only variables that are written out in full.
const config = parseAppConfig({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
  EXPO_PUBLIC_LINK_ORIGIN: process.env.EXPO_PUBLIC_LINK_ORIGIN,
  EXPO_PUBLIC_BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  EXPO_PUBLIC_ANDROID_MAPS_API_KEY: process.env.EXPO_PUBLIC_ANDROID_MAPS_API_KEY,
});

const deviceServices = createDeviceServices(config);
const backend = createFirebaseBackend(createFirebaseClients(config, deviceServices.authStorage));

startApp({ ...deviceServices, config, backend });
defineLocationTask();
registerRootComponent(AppRoot);
