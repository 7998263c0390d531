import { pairs, sum } from 'd3-array';

import type { GpsFix } from './events';
import { computeDistanceM } from './geodesy';
import type { TimeRange } from './series';
import { isSignalGap } from './smoothing';

export const AUTO_PAUSE_WINDOW_MS = 10_000;
export const AUTO_PAUSE_SPEED_MPS = 0.5;
const AUTO_PAUSE_RADIUS_M = 5;
/** A pause neither starts nor ends with a step this fast, although the mean over 10 s would allow one. */
const MOVING_SPEED_MPS = 1.5;

type Step = [start: GpsFix, end: GpsFix];

/** The shortest run of smoothed fixes that ends with `fix` and spans 10 s. */
export function slideAutoPauseWindow(window: readonly GpsFix[], fix: GpsFix): GpsFix[] {
  const expiredCount = window.filter(({ t }) => t <= fix.t - AUTO_PAUSE_WINDOW_MS).length;
  return [...window.slice(Math.max(0, expiredCount - 1)), fix];
}

/** Devices report a missing speed as null, 0 or -1. */
function getDeviceSpeed({ speed }: GpsFix): number | null {
  return speed !== null && speed > 0 ? speed : null;
}

function isMovingStep([start, end]: Step): boolean {
  if (isSignalGap(start, end)) return false;
  const speedMps = getDeviceSpeed(end) ?? (computeDistanceM(start, end) * 1000) / (end.t - start.t);
  return speedMps > MOVING_SPEED_MPS;
}

/** The time that `window` spans if the runner stood still throughout, otherwise null. */
export function detectPause(window: readonly GpsFix[]): TimeRange | null {
  const steps: Step[] = pairs(window);
  const [firstStep] = steps;
  const lastStep = steps.at(-1);
  if (!firstStep || !lastStep || isMovingStep(firstStep) || isMovingStep(lastStep)) return null;
  const [oldestFix] = firstStep;
  const [, newestFix] = lastStep;
  if (newestFix.t - oldestFix.t < AUTO_PAUSE_WINDOW_MS) return null;

  const hasDeviceSpeeds = steps.every(([start, end]) => getDeviceSpeed(end) && !isSignalGap(start, end));
  const isStationary = hasDeviceSpeeds
    ? sum(steps, ([, end]) => end.speed) / steps.length < AUTO_PAUSE_SPEED_MPS
    : window.every((fix) => computeDistanceM(fix, newestFix) <= AUTO_PAUSE_RADIUS_M);
  return isStationary ? { startMs: oldestFix.t, endMs: newestFix.t } : null;
}
