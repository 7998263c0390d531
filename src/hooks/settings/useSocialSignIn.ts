import { getServices } from '@/services';
import type { SocialProvider } from '@/services/account';

import { useAction } from '../useAction';

export function useSocialSignIn(onError?: (error: unknown) => void) {
  const { socialSignIn, backend } = getServices();
  const { runAction, isPending } = useAction(async (provider: SocialProvider) => {
    const credential = await provider.requestCredential();
    if (credential) await backend.signInWithProvider(credential);
  }, onError);
  return { ...socialSignIn, signInWithProvider: runAction, isPending };
}
