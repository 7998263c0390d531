import { pairs, sum } from 'd3-array';

import type { GpsFix } from './events';
import { computeDistanceM } from './geodesy';
import type { TimeRange } from './series';
import { isSignalGap } from './smoothing';

const AUTO_PAUSE_WINDOW_MS = 10_000;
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

/** 0 if the device's reading says nothing about the step. Devices report a missing speed as null, 0 or -1. */
function getDeviceSpeed([start, end]: Step): number {
  return isSignalGap(start, end) ? 0 : Math.max(0, end.speed ?? 0);
}

function isMovingStep(step: Step): boolean {
  return getDeviceSpeed(step) > MOVING_SPEED_MPS;
}

/** The pause that ends with `window` if the runner stood still throughout it. It extends `lastPause` if they touch. */
export function detectPause(window: readonly GpsFix[], lastPause: TimeRange | undefined): TimeRange | null {
  const steps: Step[] = pairs(window);
  const [firstStep] = steps;
  const lastStep = steps.at(-1);
  if (!firstStep || !lastStep) return null;
  const [oldestFix] = firstStep;
  const [, newestFix] = lastStep;
  if (newestFix.t - oldestFix.t < AUTO_PAUSE_WINDOW_MS) return null;
  const extendedPause = lastPause && lastPause.endMs >= oldestFix.t ? lastPause : null;
  if (isMovingStep(lastStep) || (!extendedPause && isMovingStep(firstStep))) return null;

  const hasDeviceSpeeds = steps.every((step) => getDeviceSpeed(step) > 0);
  const isStationary = hasDeviceSpeeds
    ? sum(steps, getDeviceSpeed) / steps.length < AUTO_PAUSE_SPEED_MPS
    : window.every((fix) => computeDistanceM(fix, newestFix) <= AUTO_PAUSE_RADIUS_M);
  return isStationary ? { startMs: extendedPause?.startMs ?? oldestFix.t, endMs: newestFix.t } : null;
}
