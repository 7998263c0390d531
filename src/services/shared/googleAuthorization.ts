import { AuthRequest, type AuthRequestConfig, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

import { AppError } from '@/logic/errors';

/** Shows Google's account chooser. Resolves to null if the user closes it or declines. */
export async function requestGoogleAuthorization(config: AuthRequestConfig) {
  const request = new AuthRequest({
    ...config,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.error?.code !== 'access_denied')
    throw new AppError('unknown', `Google authorization failed with code ${result.error?.code}`, {
      cause: result.error,
    });
  return result.type === 'success' ? { params: result.params, codeVerifier: request.codeVerifier } : null;
}
