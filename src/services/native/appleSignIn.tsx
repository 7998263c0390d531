import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { useContext } from 'react';

import { AppError } from '@/logic/errors';
import { ColorSchemeContext, LAYOUT } from '@/theme';

import type { SocialSignIn } from '../account';

function AppleButton({ onPress }: { onPress(): void }) {
  const isDark = useContext(ColorSchemeContext) === 'dark';
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={LAYOUT.buttonHeight / 2}
      onPress={onPress}
      style={{ width: '100%', height: LAYOUT.buttonHeight }}
    />
  );
}

export const appleSignIn: NonNullable<SocialSignIn['apple']> = {
  Button: AppleButton,
  async requestCredential() {
    // Apple signs the hash; Firebase checks it against the raw nonce.
    const rawNonce = randomUUID();
    const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.EMAIL],
      });
      if (!identityToken) throw new AppError('unknown', 'The credential of Apple has no identityToken');
      return {
        providerId: 'apple.com',
        idToken: identityToken,
        rawNonce,
        authorizationCode: authorizationCode ?? undefined,
      };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};
