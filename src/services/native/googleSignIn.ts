import { applicationId } from 'expo-application';
import { exchangeCodeAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

import { OAUTH_REDIRECT_PATH } from '@/logic/account/oauthRedirect';
import { AppError } from '@/logic/errors';

import type { SocialProvider } from '../account';
import { requestGoogleAuthorization } from '../shared/googleAuthorization';

/** The authorization code flow with PKCE, which needs no client secret. */
export function createNativeGoogleSignIn(clientId: string): SocialProvider {
  const client = { clientId, redirectUri: `${applicationId}:/${OAUTH_REDIRECT_PATH}` };
  return {
    async requestCredential() {
      const authorization = await requestGoogleAuthorization(client);
      if (!authorization) return null;
      const { params, codeVerifier = '' } = authorization;
      const { idToken } = await exchangeCodeAsync(
        { ...client, code: params.code ?? '', extraParams: { code_verifier: codeVerifier } },
        discovery,
      );
      if (!idToken) throw new AppError('unknown', 'The token response of Google has no id_token');
      return { providerId: 'google.com', idToken };
    },
  };
}
