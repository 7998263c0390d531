import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createWebGoogleSignIn } from '../../web/googleSignIn';
import { appleSignIn } from '../appleSignIn';
import { createNativeGoogleSignIn } from '../googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'app.homestretch' }));
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  maybeCompleteAuthSession: jest.fn(),
}));
jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { EMAIL: 1 },
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm, text, { encoding = 'hex' } = {}) =>
      crypto.createHash('sha256').update(text).digest(encoding),
  };
});

const hashText = (text, encoding) => createHash('sha256').update(text).digest(encoding);
const parseQuery = (query) => Object.fromEntries(new URLSearchParams(query));
const getRequestParams = () => parseQuery(openAuthSessionAsync.mock.lastCall[0].split('?')[1]);
const buildIdToken = (claims) =>
  `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;

/** Answers the next authorization request as Google's redirect would. */
function mockRedirect(buildSuffix) {
  openAuthSessionAsync.mockImplementationOnce(async (_url, redirectUri) => ({
    type: 'success',
    url: redirectUri + buildSuffix(getRequestParams()),
  }));
}

beforeEach(() => {
  const body = { access_token: 'access', id_token: 'google-id-token' };
  globalThis.fetch = jest.fn(async () => ({
    ok: true,
    headers: new Headers({ 'Content-Type': 'application/json' }),
    json: async () => body,
    text: async () => JSON.stringify(body),
  }));
});

describe('Google on a phone', () => {
  const { requestCredential } = createNativeGoogleSignIn('client');

  test('exchanges the code with the verifier of its PKCE challenge', async () => {
    mockRedirect(({ state }) => `?code=granted&state=${state}`);
    expect(await requestCredential()).toEqual({ providerId: 'google.com', idToken: 'google-id-token' });
    const [tokenUrl, { body }] = fetch.mock.lastCall;
    const tokenParams = parseQuery(body);
    expect([tokenUrl, tokenParams.code]).toEqual(['https://oauth2.googleapis.com/token', 'granted']);
    expect(getRequestParams()).toMatchObject({
      client_id: 'client',
      redirect_uri: 'app.homestretch:/oauthredirect',
      response_type: 'code',
      code_challenge: hashText(tokenParams.code_verifier, 'base64url'),
    });
  });

  test('closing the browser or declining is no error, but a foreign state is', async () => {
    openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
    expect(await requestCredential()).toBeNull();
    mockRedirect(({ state }) => `?error=access_denied&state=${state}`);
    expect(await requestCredential()).toBeNull();
    mockRedirect(() => '?code=granted&state=foreign');
    await expect(requestCredential()).rejects.toThrow('state_mismatch');
    expect(fetch).not.toHaveBeenCalled();
  });
});

test('Google in a browser accepts only an ID token with the nonce of the request', async () => {
  globalThis.location = { origin: 'https://homestretch.example' };
  const { requestCredential } = createWebGoogleSignIn('client');
  mockRedirect(({ state, nonce }) => `#state=${state}&id_token=${buildIdToken({ nonce })}`);
  const credential = await requestCredential();
  const { nonce, ...params } = getRequestParams();
  expect(credential).toEqual({ providerId: 'google.com', idToken: buildIdToken({ nonce }) });
  expect(params).toMatchObject({
    response_type: 'id_token',
    redirect_uri: 'https://homestretch.example/sign-in',
  });

  mockRedirect(({ state }) => `#state=${state}&id_token=${credential.idToken}`);
  await expect(requestCredential()).rejects.toThrow('nonce');
});

test('Apple gets the hashed nonce and Firebase the raw one', async () => {
  signInAsync.mockResolvedValueOnce({ identityToken: 'apple-id-token', authorizationCode: 'apple-code' });
  const credential = await appleSignIn.requestCredential();
  expect(credential).toMatchObject({
    providerId: 'apple.com',
    idToken: 'apple-id-token',
    authorizationCode: 'apple-code',
  });
  expect(signInAsync.mock.lastCall[0].nonce).toBe(hashText(credential.rawNonce, 'hex'));

  signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  expect(await appleSignIn.requestCredential()).toBeNull();
});
