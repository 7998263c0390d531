import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { ignoreError } from '@/logic/async';
import type { GpsFix } from '@/logic/run/events';
import { COLORS_BY_SCHEME } from '@/theme/colors';

import type { FixHandler, LocationSource } from '../run';
import { convertPosition } from '../shared/runAdapters';

const TASK_NAME = 'run-location-updates';

const ACCURACY_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

/**
 * Android can stamp fixes with satellite time. If the system clock is slow they are all in the future, and
 * the run engine would drop them. Shifts such a batch back so that it ends at `currentTimeMs`.
 */
function correctClockSkew(fixes: GpsFix[], currentTimeMs: number): GpsFix[] {
  const skewMs = Math.max(0, ...fixes.map(({ t }) => t - currentTimeMs));
  return fixes.map((fix) => ({ ...fix, t: fix.t - skewMs }));
}

function defineBackgroundTask(handleFixes: FixHandler): void {
  // An error event, such as a lost signal, has no locations but still advances the run's clock.
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
    handleFixes(correctClockSkew((data?.locations ?? []).map(convertPosition), Date.now())),
  );
}

export const nativeLocationSource: LocationSource = {
  async checkAccess(mode) {
    // iOS reports the permission as denied while location is off, and Android starts updates without an error.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const permission = await (mode === 'request'
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!permission.granted) return 'denied';
    const isApproximate = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'granted';
  },

  async checkBackgroundAccess(mode) {
    const { status } = await (mode === 'request'
      ? Location.requestBackgroundPermissionsAsync()
      : Location.getBackgroundPermissionsAsync());
    return status;
  },

  async openSettings() {
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync()))
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    else await Linking.openSettings();
  },

  getCurrentTimeMs: () => Date.now(),

  observeFixes(listener) {
    const subscription = Location.watchPositionAsync(ACCURACY_OPTIONS, (position) =>
      listener(convertPosition(position)),
    ).catch(ignoreError);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },

  defineBackgroundTask,

  startUpdates(handleFixes, { title, body }) {
    defineBackgroundTask(handleFixes);
    return Location.startLocationUpdatesAsync(TASK_NAME, {
      ...ACCURACY_OPTIONS,
      activityType: Location.ActivityType.Fitness,
      showsBackgroundLocationIndicator: true,
      // The native default would end the updates during a standing rest.
      pausesUpdatesAutomatically: false,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: COLORS_BY_SCHEME.dark.accentFill,
        killServiceOnDestroy: false,
      },
    });
  },

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
      await Location.stopLocationUpdatesAsync(TASK_NAME);
  },

  hasStartedUpdates: () => Location.hasStartedLocationUpdatesAsync(TASK_NAME),
};
