import { findChromium } from './prerequisites';

/** Launch options that keep Chromium off the network: the Firestore SDK requests an external image on transport errors. */
export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}
