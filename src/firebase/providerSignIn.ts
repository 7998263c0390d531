import { applicationId } from 'expo-application';
import { type Auth, OAuthProvider, reauthenticateWithCredential, signInWithCredential } from 'firebase/auth';

import { rejectAfterTimeout } from '@/logic/async';
import { AppError } from '@/logic/errors';
import { SECOND_MS } from '@/logic/time';
import type { ProviderCredential } from '@/services/backend';

const REVOCATION_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';
const REVOCATION_TIMEOUT_MS = 15 * SECOND_MS;

function createSdkCredential({ providerId, idToken, rawNonce }: ProviderCredential) {
  return new OAuthProvider(providerId).credential({ idToken, rawNonce });
}

export async function signInWithProvider(auth: Auth, credential: ProviderCredential): Promise<void> {
  await signInWithCredential(auth, createSdkCredential(credential));
}

/** The SDK's `revokeAccessToken` calls the same endpoint, but only for an access token, which iOS does not issue. */
export async function revokeProviderToken(auth: Auth, credential: ProviderCredential): Promise<void> {
  const { providerId, authorizationCode } = credential;
  if (!authorizationCode)
    throw new AppError('invalidInput', `The credential of ${providerId} has no authorizationCode`);
  if (!auth.currentUser) throw new AppError('signedOut', 'revokeProviderToken requires a signed-in user');
  // Rejects a credential of another Apple Account, whose token must stay valid.
  const { user } = await reauthenticateWithCredential(auth.currentUser, createSdkCredential(credential));

  const request = fetch(`${REVOCATION_URL}?key=${auth.config.apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': applicationId ?? '' },
    body: JSON.stringify({
      providerId,
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: await user.getIdToken(),
    }),
  });
  const { ok, status } = await rejectAfterTimeout(request, REVOCATION_TIMEOUT_MS);
  if (!ok) throw new AppError('unknown', `accounts:revokeToken responded with status ${status}`);
}
