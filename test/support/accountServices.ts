export function createAccountTestServices() {
  return { crashReporter: { reportError: jest.fn() } };
}
