/** `locationSource.deliverFixes(fixes)` moves the clock to the last fix and calls the recorder, as a phone does. */
export function createRunTestServices() {
  let handleFixes = null;
  let clockMs = null;
  let hasStartedUpdates = false;
  return {
    locationSource: {
      checkAccess: async () => 'granted',
      checkBackgroundAccess: async () => 'granted',
      async openSettings() {},
      getCurrentTimeMs: () => clockMs ?? Date.now(),
      observeFixes: () => () => {},
      defineBackgroundTask(handler) {
        handleFixes = handler;
      },
      async startUpdates(handler) {
        handleFixes = handler;
        hasStartedUpdates = true;
      },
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
      checkAccess: async () => 'granted',
      startCounting() {},
      stopCounting() {},
      readSamples: async () => [],
      readHistory: async () => null,
    },
    RouteMap: null,
  };
}
