import type { PhonePlatform } from '@/logic/account/appVersion';

/** Browser tests set this key to a JSON value before the first page load. */
export const PHONE_SETTINGS_KEY = 'dev:phoneSettings';

export interface PhoneSettings {
  /** Makes a browser report a phone platform, with push messages and update notices. Read at launch. */
  isPhone: boolean;
  platform: PhonePlatform;
  isPermissionGranted: boolean;
  isRegistrationFailing: boolean;
  /** The address of the account that "Continue with Google" signs in. */
  googleEmail: string;
}

/** One fixed token per user, so that several test logins on one device all keep receiving messages. */
export function getFakePushToken(userId: string): string {
  return `dev-token-${userId}`;
}
