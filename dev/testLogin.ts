import { getServices } from '@/services';

/** The Auth emulator accepts plain JSON as a custom token. */
export function signInAsTestUser(userId: string): Promise<void> {
  return getServices().backend.signInWithToken(JSON.stringify({ uid: userId }));
}
