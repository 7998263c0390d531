import { isNewerVersion } from '../appVersion';
import { isOauthRedirect } from '../oauthRedirect';

test.each([
  ['1.10.0', '1.9.0', true],
  ['1.9.0', '1.10.0', false],
  ['1.9', '1.9.0', false],
  ['2', '1.99.99', true],
  ['next', '1.0.0', false],
  ['1.0.0', 'unknown', false],
])('isNewerVersion(%s, %s) is %s', (candidateVersion, installedVersion, expected) => {
  expect(isNewerVersion(candidateVersion, installedVersion)).toBe(expected);
});

test.each([
  ['app.homestretch:/oauthredirect?code=abc', true],
  ['app.homestretch://oauthredirect?code=abc', true],
  ['/oauthredirect', true],
  ['https://homestretch.example/join/ABCD2345?from=oauthredirect', false],
  ['homestretch://settings', false],
])('isOauthRedirect(%s) is %s', (url, expected) => {
  expect(isOauthRedirect(url)).toBe(expected);
});
