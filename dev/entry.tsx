import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { use } from 'react';

import { AppRoot } from '@/AppRoot';
import { createFirebaseClients } from '@/firebase/clients';
import { createFirebaseBackend } from '@/firebase/firebaseBackend';
import { openFirestore } from '@/firebase/firestore';
import { parseAppConfig } from '@/services/config';
import { createDeviceServices } from '@/services/createDeviceServices';
import { startApp } from '@/startApp';

import { createAccountFakes, fakeTokenRevocation } from './fakes/accountFakes';
import { createRunFakes } from './fakes/runFakes';
import { createRecordingSpeechOutput } from './fakes/speechOutput';
import { DevPanel } from './panel/DevPanel';
import { addReadCounter } from './readCounter';
import { FUNCTIONS_REGION, HOST, PORTS, PROJECT_ID } from './settings';
import { LAUNCH_USER_KEY, PANEL_HIDDEN_KEY } from './storageKeys';
import { signInAsTestUser } from './testLogin';

const config = parseAppConfig({
  EXPO_PUBLIC_FIREBASE_API_KEY: 'emulator',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: 'emulator',
  EXPO_PUBLIC_FUNCTIONS_REGION: FUNCTIONS_REGION,
  EXPO_PUBLIC_LINK_ORIGIN: globalThis.location?.origin ?? `http://localhost:${PORTS.app}`,
});

const deviceServices = createDeviceServices(config);
const clients = createFirebaseClients(config, deviceServices.authStorage);
connectAuthEmulator(clients.auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
connectFirestoreEmulator(openFirestore(clients.app), HOST, PORTS.firestore);
connectFunctionsEmulator(clients.functions, HOST, PORTS.functions);

startApp({
  ...deviceServices,
  ...createAccountFakes(deviceServices),
  ...createRunFakes(deviceServices),
  speechOutput: createRecordingSpeechOutput(deviceServices.speechOutput),
  config,
  backend: addReadCounter({ ...createFirebaseBackend(clients), ...fakeTokenRevocation }),
});

const { keyValueStorage } = deviceServices;
const launchUserId = keyValueStorage.getItem(LAUNCH_USER_KEY);
keyValueStorage.removeItem(LAUNCH_USER_KEY);
const launchSignIn = launchUserId && signInAsTestUser(launchUserId);
const isPanelHidden = keyValueStorage.getItem(PANEL_HIDDEN_KEY) !== null;

function DevRoot() {
  if (launchSignIn) use(launchSignIn);
  return isPanelHidden ? (
    <AppRoot />
  ) : (
    <DevPanel>
      <AppRoot />
    </DevPanel>
  );
}

registerRootComponent(DevRoot);
