import { getLanguage } from '@/i18n';
import { getServices } from '@/services';

import { callFunction } from '../callFunction';

export function requestSignInCode(email: string): Promise<void> {
  return callFunction('requestCode', { email, language: getLanguage() });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const { token } = await callFunction('verifyCode', { email, code });
  await getServices().backend.signInWithToken(token);
}
