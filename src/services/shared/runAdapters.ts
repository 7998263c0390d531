import type { GpsFix } from '@/logic/run/events';

import type { StepCounter } from '../run';

/** The shape that expo-location and the browser's Geolocation API share. */
interface DevicePosition {
  timestamp: number;
  coords: { latitude: number; longitude: number; accuracy: number | null; speed: number | null };
}

export function convertPosition({ timestamp, coords }: DevicePosition): GpsFix {
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speed: Number.isFinite(coords.speed) ? coords.speed : null,
  };
}

export const unavailableStepCounter: StepCounter = {
  checkAccess: async () => 'unavailable',
  startCounting() {},
  stopCounting() {},
  readSamples: async () => [],
  readHistory: async () => null,
};
