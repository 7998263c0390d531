import { ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { AppError } from '@/logic/errors';

import type { SocialProvider } from '../account';
import { requestGoogleAuthorization } from '../shared/googleAuthorization';

/** Firebase verifies the token's signature; the nonce ties it to this request. */
function readNonce(idToken: string): unknown {
  const [, payload = ''] = idToken.split('.');
  return JSON.parse(atob(payload.replaceAll('-', '+').replaceAll('_', '/'))).nonce;
}

export function createWebGoogleSignIn(clientId: string): SocialProvider {
  // In the pop-up window, this hands Google's response to the page that opened it.
  maybeCompleteAuthSession();
  return {
    async requestCredential() {
      const nonce = randomUUID();
      const authorization = await requestGoogleAuthorization({
        clientId,
        redirectUri: `${location.origin}/sign-in`,
        responseType: ResponseType.IdToken,
        usePKCE: false,
        extraParams: { nonce },
      });
      if (!authorization) return null;
      const idToken = authorization.params.id_token;
      if (!idToken || readNonce(idToken) !== nonce)
        throw new AppError('unknown', 'id_token is missing or lacks the nonce of the request');
      return { providerId: 'google.com', idToken };
    },
  };
}
