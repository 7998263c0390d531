import type { GpsFix } from './events';
import { computeDistanceM } from './geodesy';

export const MAX_ACCURACY_M = 25;
export const MAX_SPEED_MPS = 12;
const CONSISTENT_FIX_COUNT = 3;
/** The receiver's clock can be slightly ahead of the system clock. */
const MAX_CLOCK_SKEW_MS = 3000;

export interface FixFilter {
  /** A fix before this time is dropped. */
  minTimeMs: number;
  lastAcceptedFix: GpsFix | null;
  /** The latest rejected fixes that agree with each other. */
  candidateFixes: readonly GpsFix[];
}

export function createFixFilter(minTimeMs: number): FixFilter {
  return { minTimeMs, lastAcceptedFix: null, candidateFixes: [] };
}

function hasValidValues({ lat, lon, accuracyM, speed }: GpsFix): boolean {
  return (
    [lat, lon, accuracyM ?? 0, speed ?? 0].every(Number.isFinite) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M))
  );
}

function isReachable(start: GpsFix, end: GpsFix): boolean {
  return computeDistanceM(start, end) <= (MAX_SPEED_MPS * (end.t - start.t)) / 1000;
}

/** `startsSegment` is true when `acceptedFixes` do not connect to the fixes accepted before. */
export function filterFix(
  filter: FixFilter,
  fix: GpsFix,
  currentTimeMs: number,
): { filter: FixFilter; acceptedFixes: readonly GpsFix[]; startsSegment: boolean } {
  const hasValidTime = fix.t >= filter.minTimeMs && fix.t <= currentTimeMs + MAX_CLOCK_SKEW_MS;
  if (!hasValidTime || !hasValidValues(fix)) return { filter, acceptedFixes: [], startsSegment: false };

  const minTimeMs = fix.t + 1;
  const acceptingFilter = { minTimeMs, lastAcceptedFix: fix, candidateFixes: [] };
  if (filter.lastAcceptedFix && isReachable(filter.lastAcceptedFix, fix))
    return { filter: acceptingFilter, acceptedFixes: [fix], startsSegment: false };

  const candidateFixes = [...filter.candidateFixes.filter((candidate) => isReachable(candidate, fix)), fix];
  return candidateFixes.length < CONSISTENT_FIX_COUNT
    ? { filter: { ...filter, minTimeMs, candidateFixes }, acceptedFixes: [], startsSegment: false }
    : { filter: acceptingFilter, acceptedFixes: candidateFixes, startsSegment: true };
}
