export const OAUTH_REDIRECT_PATH = 'oauthredirect';

const OAUTH_REDIRECT_PATTERN = new RegExp(`^([\\w.+-]+:)?/*${OAUTH_REDIRECT_PATH}([/?#]|$)`);

export function isOauthRedirect(url: string): boolean {
  return OAUTH_REDIRECT_PATTERN.test(url);
}
