import { emulators } from '../firebase.dev.json';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project. */
export const PROJECT_ID = 'demo-homestretch';
export const FUNCTIONS_REGION = 'us-central1';
export const HOST = '127.0.0.1';

export const PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  hub: emulators.hub.port,
  smtp: 2525,
  devServer: 8025,
  app: 8081,
  exportedApp: 8090,
};

export const DEV_SERVER_URL = `http://${HOST}:${PORTS.devServer}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;

/** Points the Admin SDK at the emulators and keeps every tool off the network. */
export const TOOL_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
  BROWSER: 'none',
};
