import { createElement } from 'react';
import { create } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ignoreError } from '@/logic/async';
import type { AccountServices, NotificationScheduler, PushGateway, SocialSignIn } from '@/services/account';
import type { Backend } from '@/services/backend';
import type { KeyValueStorage } from '@/services/storage';
import { showToast } from '@/store/overlays';
import { useSessionState } from '@/store/session';

import { fetchInbox } from '../server/inboxClient';
import { PANEL_HIDDEN_KEY } from '../storageKeys';
import { getFakePushToken, PHONE_SETTINGS_KEY, type PhoneSettings } from './phoneSettings';

const POLL_INTERVAL_MS = 1000;

export const usePhoneSettings = create<PhoneSettings>(() => ({
  isPhone: false,
  platform: 'android',
  isPermissionGranted: false,
  isRegistrationFailing: false,
  googleEmail: 'sam.rivera@example.com',
}));

const tapListeners = new Set<(data: unknown) => void>();

export function tapNotification(data: unknown): void {
  tapListeners.forEach((listener) => listener(data));
}

function getSessionToken(): string | null {
  const { session } = useSessionState.getState();
  return session ? getFakePushToken(session.userId) : null;
}

/** Receives what the server's fake posts to the inbox, which keeps the messages in memory. */
const fakePushGateway: Omit<PushGateway, 'platform'> = {
  register: async () => (usePhoneSettings.getState().isRegistrationFailing ? null : getSessionToken()),
  unregister: async () => {},
  onReceive(listener) {
    let knownCount: number | undefined;
    async function pollInbox(): Promise<void> {
      const messages = (await fetchInbox('push'))
        .filter(({ token }) => token === getSessionToken())
        .reverse();
      messages.slice(knownCount ?? messages.length).forEach((message) => listener(message));
      knownCount = messages.length;
    }
    pollInbox().catch(ignoreError);
    const timer = setInterval(() => pollInbox().catch(ignoreError), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};

/** Shows a notification as a toast. The dev server has a push gateway, so no alarm is ever set. */
const fakeNotificationScheduler: NotificationScheduler = {
  getPermission: async () => (usePhoneSettings.getState().isPermissionGranted ? 'granted' : 'undetermined'),
  async requestPermission() {
    usePhoneSettings.setState({ isPermissionGranted: true });
    return 'granted';
  },
  openSystemSettings: async () => {},
  showNotification: async ({ title, body, data }) =>
    showToast({
      message: `${title}\n${body}`,
      action: { label: 'Open', onPress: () => tapNotification(data) },
    }),
  replaceAlarms: async () => {},
  clearNotifications: async () => {},
  observeTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

/** The Auth emulator accepts plain JSON as a provider's ID token. */
function createFakeIdToken(email: string): string {
  return JSON.stringify({ sub: email, email, email_verified: true, name: 'Sam Rivera' });
}

const fakeGoogleSignIn: SocialSignIn['google'] = {
  requestCredential: async () => ({
    providerId: 'google.com',
    idToken: createFakeIdToken(usePhoneSettings.getState().googleEmail),
  }),
};

const fakeAppleSignIn: SocialSignIn['apple'] = {
  Button: ({ onPress }) =>
    createElement(Button, { label: 'Continue with Apple', variant: 'secondary', onPress }),
  requestCredential: async () => ({
    providerId: 'apple.com',
    idToken: createFakeIdToken('sam.rivera@relay.example.com'),
    authorizationCode: 'dev-code',
  }),
};

/** The Auth emulator does not implement `accounts:revokeToken`. */
export const fakeTokenRevocation: Pick<Backend, 'revokeProviderToken'> = {
  revokeProviderToken: async ({ providerId }) =>
    console.info(`revokeProviderToken was called for providerId ${providerId}`),
};

/** The app acts as a phone beside the dev panel. Without the panel, as in browser tests, only on request. */
export function createAccountFakes({
  keyValueStorage,
  installedApp,
}: AccountServices & { keyValueStorage: KeyValueStorage }): Partial<AccountServices> {
  usePhoneSettings.setState({
    isPhone: keyValueStorage.getItem(PANEL_HIDDEN_KEY) === null,
    ...JSON.parse(keyValueStorage.getItem(PHONE_SETTINGS_KEY) ?? '{}'),
  });
  usePhoneSettings.subscribe((settings) =>
    keyValueStorage.setItem(PHONE_SETTINGS_KEY, JSON.stringify(settings)),
  );
  const { isPhone, platform } = usePhoneSettings.getState();
  if (!isPhone) return { socialSignIn: { google: fakeGoogleSignIn, apple: null } };
  return {
    socialSignIn: { google: fakeGoogleSignIn, apple: fakeAppleSignIn },
    pushGateway: { ...fakePushGateway, platform },
    notificationScheduler: fakeNotificationScheduler,
    installedApp: { ...installedApp, platform },
  };
}
