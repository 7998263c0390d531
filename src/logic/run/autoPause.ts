import { pairs, sum } from 'd3-array';

import type { GpsFix } from './events';
import { computeDistanceM } from './geodesy';
import { type LinkedList, listValues } from './linkedList';
import type { TimeRange } from './series';
import { isSignalGap } from './smoothing';
import type { TrackPoint } from './track';

export const AUTO_PAUSE_WINDOW_MS = 10_000;
export const AUTO_PAUSE_SPEED_MPS = 0.5;
const AUTO_PAUSE_RADIUS_M = 5;
/** One point outside the radius interrupts a pause until it has left the window; these bound such an interruption. */
const MAX_DRIFT_M = 2 * AUTO_PAUSE_RADIUS_M;
const MAX_DRIFT_MS = 3 * AUTO_PAUSE_WINDOW_MS;
/** A pause neither starts nor ends with a step this fast, although the mean over 10 s would allow one. */
export const MOVING_SPEED_MPS = 1.5;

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

/** True if the points from the end of `pause` on are drift: one segment that stays within 10 m of `fix`. */
function isDriftSince(pause: TimeRange, points: LinkedList<TrackPoint>, fix: GpsFix): boolean {
  return (
    fix.t - pause.endMs <= MAX_DRIFT_MS &&
    listValues(points, ({ t }) => t <= pause.endMs).every(
      (point) => !point.startsSegment && computeDistanceM(point, fix) <= MAX_DRIFT_M,
    )
  );
}

/**
 * The pause that ends with `window` if the runner stood still throughout it. It extends `lastPause` if they
 * touch or, without device speeds, if the `points` between them are drift.
 */
export function detectPause(
  window: readonly GpsFix[],
  lastPause: TimeRange | undefined,
  points: LinkedList<TrackPoint>,
): TimeRange | null {
  const steps: Step[] = pairs(window);
  const [firstStep] = steps;
  const lastStep = steps.at(-1);
  if (!firstStep || !lastStep) return null;
  const [oldestFix] = firstStep;
  const [, newestFix] = lastStep;
  if (newestFix.t - oldestFix.t < AUTO_PAUSE_WINDOW_MS) return null;
  const touchesLastPause = lastPause !== undefined && lastPause.endMs >= oldestFix.t;
  if (isMovingStep(lastStep) || (!touchesLastPause && isMovingStep(firstStep))) return null;

  const hasDeviceSpeeds = steps.every((step) => getDeviceSpeed(step) > 0);
  const isStationary = hasDeviceSpeeds
    ? sum(steps, getDeviceSpeed) / steps.length < AUTO_PAUSE_SPEED_MPS
    : window.every((fix) => computeDistanceM(fix, newestFix) <= AUTO_PAUSE_RADIUS_M);
  if (!isStationary) return null;
  const extendsLastPause =
    lastPause && (touchesLastPause || (!hasDeviceSpeeds && isDriftSince(lastPause, points, newestFix)));
  return { startMs: extendsLastPause ? lastPause.startMs : oldestFix.t, endMs: newestFix.t };
}
