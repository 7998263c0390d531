import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { renderApp } from '@test/support/renderApp';

const CREDENTIAL = { providerId: 'apple.com', idToken: 'apple-id-token', authorizationCode: 'apple-code' };
const MANUAL_REVOCATION_TEXT = /Your account has been deleted\. .*Sign in with Apple/;

const createApple = (credential) => ({
  Button: () => null,
  requestCredential: jest.fn(async () => credential),
});

async function deleteAccount(apple, { providerIds = ['apple.com'], revocationError = null } = {}) {
  const services = await renderApp('player', '/settings/delete-account', {
    socialSignIn: { google: null, apple },
  });
  services.backend.listProviderIds.mockResolvedValue(providerIds);
  services.backend.callFunction.mockResolvedValue(undefined);
  if (revocationError) services.backend.revokeProviderToken.mockRejectedValue(revocationError);
  fireEvent.press(await screen.findByRole('button', { name: 'Delete my account' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete for good' }));
  return services;
}

test("Apple's token is revoked before the account is deleted", async () => {
  const { backend } = await deleteAccount(createApple(CREDENTIAL));
  await screen.findByText('Your account has been deleted.');
  expect(backend.revokeProviderToken).toHaveBeenCalledWith(CREDENTIAL);
  expect(backend.callFunction.mock.calls).toEqual([['deleteAccount', {}]]);
  expect(backend.revokeProviderToken.mock.invocationCallOrder[0]).toBeLessThan(
    backend.callFunction.mock.invocationCallOrder[0],
  );
});

test("cancelling Apple's dialog keeps the account", async () => {
  const apple = createApple(null);
  const { backend } = await deleteAccount(apple);
  await waitFor(() => expect(apple.requestCredential).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Delete my account', busy: false });
  expect(backend.callFunction).not.toHaveBeenCalled();
});

test('a failed revocation is reported, and the user is told to finish it', async () => {
  const revocationError = new Error('accounts:revokeToken responded with status 400');
  const { crashReporter } = await deleteAccount(createApple(CREDENTIAL), { revocationError });
  await screen.findByText(MANUAL_REVOCATION_TEXT);
  expect(crashReporter.reportError).toHaveBeenCalledWith(revocationError);
});

test('a device without Sign in with Apple deletes the account and tells the user to finish', async () => {
  const { backend } = await deleteAccount(null);
  await screen.findByText(MANUAL_REVOCATION_TEXT);
  expect(backend.callFunction).toHaveBeenCalledWith('deleteAccount', {});
});

test('an account without Apple sees no dialog of Apple', async () => {
  const apple = createApple(CREDENTIAL);
  await deleteAccount(apple, { providerIds: ['google.com'] });
  await screen.findByText('Your account has been deleted.');
  expect(apple.requestCredential).not.toHaveBeenCalled();
});
