import { cumsum, median, pairs, sum } from 'd3-array';

import { MOVING_SPEED_MPS } from './autoPause';
import type { GpsFix } from './events';
import {
  averagePositions,
  computeDistanceM,
  type PlanarOffset,
  type Position,
  projectPosition,
} from './geodesy';

const WINDOW_FIX_COUNT = 240;
const MIN_DURATION_MS = 30_000;
/** An error of 3 m on each axis exceeds this radius in one of ten million fixes. */
export const DRIFT_RADIUS_M = 17;
/** That error gives a root mean square of 4.2 m from the center, and of at most 6 m per step. */
const MAX_RMS_RADIUS_M = 5;
const MAX_RMS_STEP_M = 8;
/** A short window that fails is tested again as it grows. A long one is not, so it gets a wider limit. */
const LONG_DURATION_MS = 200_000;
const MAX_LONG_RMS_RADIUS_M = 6.3;
/** A pause starts and ends this near the center, so that it takes in little of the way there and back. */
const CENTER_RADIUS_M = 3;
/** The correlation of consecutive steps is near 1 for a runner, and at most 0 for random error. */
const MAX_STEP_CORRELATION = 0.25;
const MAX_STEP_TO_MEDIAN_RATIO = 6;
/** A mean device speed this high over this many fixes is movement. */
const WALKING_SPEED_MPS = 0.7;
const WALKING_FIX_COUNT = 10;

/** Consecutive raw fixes that scatter around `center` with no sign of movement. */
export interface Drift {
  fixes: readonly GpsFix[];
  center: Position;
}

function dropDistantPrefix(fixes: readonly GpsFix[], position: Position, radiusM: number): GpsFix[] {
  const startIndex = fixes.findIndex((fix) => computeDistanceM(fix, position) <= radiusM);
  return startIndex === -1 ? [] : fixes.slice(startIndex);
}

/** The latest raw fixes that can belong to the same drift as `fix`; none if the device reports running. */
export function slideDriftWindow(window: readonly GpsFix[], fix: GpsFix): GpsFix[] {
  if ((fix.speed ?? 0) > MOVING_SPEED_MPS) return [];
  return dropDistantPrefix([...window.slice(1 - WINDOW_FIX_COUNT), fix], fix, 2 * DRIFT_RADIUS_M);
}

function getDurationMs(fixes: readonly GpsFix[]): number {
  return (fixes.at(-1)?.t ?? 0) - (fixes[0]?.t ?? 0);
}

function hasWalkingSpeed(fixes: readonly GpsFix[]): boolean {
  return cumsum(fixes, ({ speed }) => Math.max(0, speed ?? 0)).some(
    (total, index, totals) =>
      total - (totals[index - WALKING_FIX_COUNT] ?? 0) >= WALKING_FIX_COUNT * WALKING_SPEED_MPS,
  );
}

function computeDotProduct(left: PlanarOffset, right: PlanarOffset): number {
  return left.eastM * right.eastM + left.northM * right.northM;
}

function computeSquaredLength(offset: PlanarOffset): number {
  return computeDotProduct(offset, offset);
}

function isClustered({ fixes, center }: Drift): boolean {
  const squaredRadii = fixes.map((fix) => computeSquaredLength(projectPosition(center, fix)));
  const maxRmsRadiusM = getDurationMs(fixes) < LONG_DURATION_MS ? MAX_RMS_RADIUS_M : MAX_LONG_RMS_RADIUS_M;
  return (
    Math.max(...squaredRadii) <= DRIFT_RADIUS_M ** 2 && sum(squaredRadii) / fixes.length <= maxRmsRadiusM ** 2
  );
}

/** The last two limits are relative to the noise, so a clean signal reveals even a single shuttle run. */
function hasRandomSteps(fixes: readonly GpsFix[]): boolean {
  const steps = pairs(fixes, projectPosition);
  const squaredLengths = steps.map(computeSquaredLength);
  return (
    sum(squaredLengths) / steps.length <= MAX_RMS_STEP_M ** 2 &&
    sum(pairs(steps, computeDotProduct)) <= MAX_STEP_CORRELATION * sum(squaredLengths) &&
    Math.max(...squaredLengths) <= MAX_STEP_TO_MEDIAN_RATIO ** 2 * (median(squaredLengths) ?? 0)
  );
}

/** The drift that ends with the last fix of `window`, without the fixes of the way there. */
export function detectDrift(window: readonly GpsFix[]): Drift | null {
  const lastFix = window.at(-1);
  if (!lastFix || getDurationMs(window) < MIN_DURATION_MS) return null;
  const fixes = dropDistantPrefix(window, averagePositions(window, lastFix), DRIFT_RADIUS_M);
  if (getDurationMs(fixes) < MIN_DURATION_MS || hasWalkingSpeed(fixes)) return null;
  const drift = { fixes, center: averagePositions(fixes, lastFix) };
  return isClustered(drift) && hasRandomSteps(fixes) ? drift : null;
}

export function isNearCenter({ center }: Drift, position: Position): boolean {
  return computeDistanceM(center, position) <= CENTER_RADIUS_M;
}
