import { reauthenticateWithCredential } from 'firebase/auth';

import { revokeProviderToken } from '../providerSignIn';

jest.mock('expo-application', () => ({ applicationId: 'app.homestretch' }));
jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  reauthenticateWithCredential: jest.fn(),
}));

const CREDENTIAL = {
  providerId: 'apple.com',
  idToken: 'apple-id-token',
  rawNonce: 'nonce',
  authorizationCode: 'apple-code',
};
const user = { getIdToken: async () => 'firebase-id-token' };
const auth = { config: { apiKey: 'api-key' }, currentUser: user };

beforeEach(() => {
  reauthenticateWithCredential.mockResolvedValue({ user });
  globalThis.fetch = jest.fn(async () => new Response('{}'));
});

test('the authorization code goes to accounts:revokeToken with token type CODE', async () => {
  await revokeProviderToken(auth, CREDENTIAL);
  expect(reauthenticateWithCredential).toHaveBeenLastCalledWith(
    user,
    expect.objectContaining({ providerId: 'apple.com', idToken: 'apple-id-token', nonce: 'nonce' }),
  );
  const [url, { method, headers, body }] = fetch.mock.lastCall;
  expect(`${method} ${url}`).toBe(
    'POST https://identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=api-key',
  );
  expect(headers['X-Ios-Bundle-Identifier']).toBe('app.homestretch');
  expect(JSON.parse(body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'apple-code',
    idToken: 'firebase-id-token',
  });
});

test('the token of another Apple Account is not revoked', async () => {
  reauthenticateWithCredential.mockRejectedValue({ code: 'auth/user-mismatch' });
  await expect(revokeProviderToken(auth, CREDENTIAL)).rejects.toEqual({ code: 'auth/user-mismatch' });
  expect(fetch).not.toHaveBeenCalled();
});

test('a refused revocation rejects', async () => {
  fetch.mockResolvedValue(new Response('{}', { status: 400 }));
  await expect(revokeProviderToken(auth, CREDENTIAL)).rejects.toThrow('status 400');
});
