/** `locationSource.deliverFixes(fixes)` sets the clock to the last fix and calls the recorder, as a phone does. */
export function createRunTestServices() {
  let handleFixes = null;
  let clockMs = null;
  let hasStartedUpdates = false;
  return {
    locationSource: {
      checkAccess: jest.fn(async () => 'granted'),
      checkBackgroundAccess: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
      getCurrentTimeMs: () => clockMs ?? Date.now(),
      observeFixes: () => () => {},
      defineBackgroundTask(handler) {
        handleFixes = handler;
      },
      startUpdates: jest.fn(async (handler) => {
        handleFixes = handler;
        hasStartedUpdates = true;
      }),
      async stopUpdates() {
        hasStartedUpdates = false;
      },
      hasStartedUpdates: async () => hasStartedUpdates,
      setCurrentTimeMs(timeMs) {
        clockMs = timeMs;
      },
      deliverFixes(fixes) {
        clockMs = Math.max(clockMs ?? 0, fixes.at(-1).t);
        return handleFixes(fixes);
      },
    },
    stepCounter: {
      checkAccess: jest.fn(async () => 'granted'),
      startCounting: jest.fn(),
      stopCounting: jest.fn(),
      readSamples: jest.fn(async () => []),
      readHistory: jest.fn(async () => null),
    },
    RouteMap: null,
  };
}
