import { requireOptionalNativeModule } from 'expo';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { StepSample } from '@/logic/run/events';

import type { AccessMode, StepAccess, StepCounter } from '../run';
import { unavailableStepCounter } from '../shared/runAdapters';

/** Implemented in modules/step-counter. */
interface StepCounterModule {
  startCounting(): void;
  stopCounting(): void;
  drainSamples(): StepSample[];
}

async function checkAccess(mode: AccessMode): Promise<StepAccess> {
  if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
  const permission = await (mode === 'request'
    ? Pedometer.requestPermissionsAsync()
    : Pedometer.getPermissionsAsync());
  return permission.granted ? 'granted' : 'denied';
}

/** A query rejects when motion access is denied. */
async function readIosHistory(timesMs: readonly number[]): Promise<StepSample[] | null> {
  const [startMs = 0] = timesMs;
  if (timesMs.every((t) => t <= startMs)) return null;
  return Promise.all(
    timesMs.map(async (t) => ({
      t,
      count: t <= startMs ? 0 : (await Pedometer.getStepCountAsync(new Date(startMs), new Date(t))).steps,
    })),
  ).catch(() => null);
}

/** iOS counts steps all the time, so nothing is started: its watcher would stop in the background. */
const iosStepCounter: StepCounter = {
  ...unavailableStepCounter,
  checkAccess,
  readSamples: async (startedAt, currentTimeMs) => (await readIosHistory([startedAt, currentTimeMs])) ?? [],
  readHistory: readIosHistory,
};

/** expo-sensors stops listening when the screen locks, so a build without the module has no steps. */
function createAndroidStepCounter(): StepCounter {
  const nativeModule = requireOptionalNativeModule<StepCounterModule>('StepCounter');
  if (!nativeModule) return unavailableStepCounter;
  return {
    checkAccess,
    startCounting: () => nativeModule.startCounting(),
    stopCounting: () => nativeModule.stopCounting(),
    readSamples: async () => nativeModule.drainSamples(),
    readHistory: async () => null,
  };
}

export function createNativeStepCounter(): StepCounter {
  return Platform.OS === 'ios' ? iosStepCounter : createAndroidStepCounter();
}
