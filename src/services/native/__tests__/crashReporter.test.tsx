import Bugsnag from '@bugsnag/expo';
import { waitFor } from '@testing-library/react-native';

import { AppError } from '@/logic/errors';

import { startCrashReporter } from '../crashReporter';

// Bugsnag itself is real. Only the device and the network below it are replaced.
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: () => {} }));

const API_KEY = '0123456789abcdef0123456789abcdef';
const fetchMock = jest.fn(async () => ({ ok: true, text: async () => '' }));
globalThis.fetch = fetchMock;

async function capturePayload(reporter, error) {
  fetchMock.mockClear();
  reporter.reportError(error);
  const findPayload = () =>
    fetchMock.mock.calls.map(([, { body }]) => body).find((body) => body.includes('"events"'));
  await waitFor(() => expect(findPayload()).toBeDefined(), { timeout: 30_000 });
  return findPayload();
}

test('without a key Bugsnag is not started', () => {
  startCrashReporter(null);
  expect(Bugsnag.isStarted()).toBe(false);
});

describe('with a key', () => {
  let reporter;
  beforeAll(() => {
    reporter = startCrashReporter(API_KEY);
  });

  test.each([
    ['an Error', new Error('Mia Kern mia@example.com at 52.5201,13.4049')],
    ['a TypeError', new TypeError(`'Mia Kern' or "Mia" of mia@example.com at 52.5201, 13.4049`)],
    ['a plain object', { displayName: 'Mia Kern', email: 'mia@example.com', lat: 52.5201 }],
  ])('the report of %s holds no name, email or coordinate', async (_title, error) => {
    Bugsnag.leaveBreadcrumb('Mia Kern');
    expect(await capturePayload(reporter, error)).not.toMatch(/Mia|mia@|52\.5201|13\.4049/);
  });

  test('a report keeps the class, the reason, the stack and the identifiers of an engine error', async () => {
    const [appEvent] = JSON.parse(await capturePayload(reporter, new AppError('storageFull', 'Mia'))).events;
    expect(appEvent.exceptions[0].errorClass).toBe('AppError');
    expect(appEvent.exceptions[0].stacktrace.length).toBeGreaterThan(0);
    expect(appEvent.metaData.error).toEqual({ reason: 'storageFull' });
    const message = "Cannot read property 'dueAt' of undefined";
    expect(await capturePayload(reporter, new TypeError(message))).toContain(message);
  });

  test('an unreachable Bugsnag throws nothing, and the next report goes out', async () => {
    fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
    await capturePayload(reporter, new Error('first'));
    expect(await capturePayload(reporter, new RangeError('second'))).toContain('RangeError');
  });
});
