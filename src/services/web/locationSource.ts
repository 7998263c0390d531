import { ignoreError } from '@/logic/async';
import type { GpsFix } from '@/logic/run/events';

import type { Unsubscribe } from '../backend';
import type { LocationAccess, LocationSource } from '../run';
import { convertPosition } from '../shared/runAdapters';

/** Counted from the answer to the prompt. A timeout means that access was granted. */
const ACCESS_REQUEST_TIMEOUT_MS = 1000;

function requestAccess(): Promise<LocationAccess> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { maximumAge: Infinity, timeout: ACCESS_REQUEST_TIMEOUT_MS },
    ),
  );
}

function observeFixes(listener: (fix: GpsFix) => void): Unsubscribe {
  const watchId = navigator.geolocation.watchPosition(
    (position) => listener(convertPosition(position)),
    ignoreError,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watchId);
}

/** A hidden page gets no fixes. The browser releases the lock each time the page is hidden. */
function holdWakeLock(): Unsubscribe {
  let wakeLock: Promise<WakeLockSentinel | void> | undefined;
  function requestWakeLock(): void {
    if (!document.hidden) wakeLock = navigator.wakeLock?.request('screen').catch(ignoreError);
  }
  requestWakeLock();
  document.addEventListener('visibilitychange', requestWakeLock);
  return () => {
    document.removeEventListener('visibilitychange', requestWakeLock);
    void wakeLock?.then((sentinel) => sentinel?.release());
  };
}

export function createWebLocationSource(): LocationSource {
  let subscriptions: Unsubscribe[] | null = null;
  return {
    async checkAccess(mode) {
      if (mode === 'request') return requestAccess();
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      // Safari keeps reporting `prompt` after access was granted for this visit.
      return state === 'denied' ? 'denied' : 'granted';
    },
    checkBackgroundAccess: async () => 'unavailable',
    openSettings: null,
    getCurrentTimeMs: () => Date.now(),
    observeFixes,
    defineBackgroundTask() {},
    async startUpdates(handleFixes) {
      subscriptions ??= [observeFixes((fix) => void handleFixes([fix])), holdWakeLock()];
    },
    async stopUpdates() {
      subscriptions?.forEach((unsubscribe) => unsubscribe());
      subscriptions = null;
    },
    hasStartedUpdates: async () => subscriptions !== null,
  };
}
