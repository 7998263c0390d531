import { getLanguage } from '@/i18n';
import { createSerialRunner, ignoreError, rejectAfterTimeout } from '@/logic/async';
import type { User } from '@/logic/model/user';
import { getUserPath } from '@/logic/paths';
import { getServices } from '@/services';
import { useNotificationState } from '@/store/notifications';
import { useSessionState } from '@/store/session';
import { useSyncState } from '@/store/syncState';
import { readStoredValue, writeStoredValue } from '@/sync/storedValues';

import { callFunction } from '../callFunction';
import { updateCurrentUser } from '../useCurrentUser';

/** Holds this device's token from its registration until it is invalidated. */
const DEVICE_TOKEN_KEY = 'devicePushToken';
const TOKEN_REMOVAL_TIMEOUT_MS = 3000;

/** Keeps a slow invalidation after sign-out from hitting the next user's token. */
const runSerially = createSerialRunner();

async function storeDeviceToken(user: User, token: string): Promise<void> {
  const isSignedIn = () => useSessionState.getState().session?.userId === user.id;
  writeStoredValue(DEVICE_TOKEN_KEY, token);
  if (isSignedIn()) await callFunction('claimPushToken', { token });
  // Messages are written in the language of the phone that receives them.
  const locale = getLanguage();
  if (isSignedIn() && (user.pushToken !== token || user.locale !== locale))
    await updateCurrentUser({ pushToken: token, pushPlatform: getServices().pushGateway.platform, locale });
}

/** Directs the user's push messages to this device. Never rejects: Settings shows a failure. */
export function registerDevice(user: User): Promise<void> {
  return runSerially(async () => {
    const token = await getServices().pushGateway.register();
    const isRegistered =
      token !== null &&
      (await storeDeviceToken(user, token).then(
        () => true,
        () => false,
      ));
    useNotificationState.setState({ hasRegistrationFailed: !isRegistered });
  });
}

/** Before sign-out: removes this device's token from the user's document, if the server is reachable. */
export async function removeDeviceToken(user: User): Promise<void> {
  if (user.pushToken !== readStoredValue(DEVICE_TOKEN_KEY) || !useSyncState.getState().isConnected) return;
  const commit = getServices().backend.commitWrites(user.id, [
    { type: 'merge', path: getUserPath(user.id), data: { pushToken: null, pushPlatform: null } },
  ]);
  await rejectAfterTimeout(commit, TOKEN_REMOVAL_TIMEOUT_MS).catch(ignoreError);
}

/** After sign-out: invalidates this device's token. If it rejects, the next call tries again. */
export function unregisterDevice(): Promise<void> {
  return runSerially(async () => {
    if (readStoredValue(DEVICE_TOKEN_KEY) === undefined) return;
    await getServices().pushGateway.unregister();
    writeStoredValue(DEVICE_TOKEN_KEY, undefined);
  });
}
