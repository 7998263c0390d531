import { isOauthRedirect } from '@/logic/account/oauthRedirect';

/** On Android, Google's redirect reaches the router as well as expo-auth-session. It is no route. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isOauthRedirect(path)) return path;
  return initial ? '/' : null;
}
