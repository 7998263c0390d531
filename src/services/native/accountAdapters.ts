import { Platform } from 'react-native';

import type { AccountServices } from '../account';
import type { AppConfig } from '../config';
import { appleSignIn } from './appleSignIn';
import { startCrashReporter } from './crashReporter';
import { createNativeGoogleSignIn } from './googleSignIn';
import { createNotificationScheduler } from './notificationScheduler';
import { createPushGateway } from './pushGateway';
import { getInstalledVersion } from '../shared/installedVersion';

export function createAccountAdapters({ bugsnagApiKey, googleClientIds }: AppConfig): AccountServices {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const googleClientId = googleClientIds[platform];
  return {
    crashReporter: startCrashReporter(bugsnagApiKey),
    pushGateway: createPushGateway(platform),
    notificationScheduler: createNotificationScheduler(),
    socialSignIn: {
      google: googleClientId ? createNativeGoogleSignIn(googleClientId) : null,
      // The App Store requires Apple beside Google, so one setting turns on both.
      apple: platform === 'ios' && googleClientId ? appleSignIn : null,
    },
    installedApp: { version: getInstalledVersion(), platform },
  };
}
