import { count, greatest, rollup, sum } from 'd3-array';

import type { DisplayStatus, Metrics } from '../model/assignment';
import type { Run } from '../model/run';
import { isCompletedStatus } from '../status';
import { type DateRange, groupByRange } from './periods';

const LONG_DISTANCE_M = 100_000;

export const VOLUME_METRICS = ['distanceM', 'sessionCount', 'load'] as const;
export type VolumeMetric = (typeof VOLUME_METRICS)[number];

/** A completed assignment or a recorded run. */
export interface TrainingSession {
  endedAt: number;
  distanceM: number;
  load: number | null;
}

export interface Volume {
  distanceM: number;
  sessionCount: number;
  /** The sum of the known loads; null if there are sessions and none has one. */
  load: number | null;
}

export type WeeklyVolume = DateRange & Volume;

/** The fields that `Assignment` and `PlayerResult` share. */
interface SessionResult {
  /** Only an `Assignment` has one. */
  id?: string;
  status: DisplayStatus;
  completedAt?: number | null;
  effort?: number | null;
  runId?: string | null;
  metrics?: Metrics;
}

/** Effort × minutes; null if either is unknown. */
function computeLoad(effort: number | null | undefined, durationSec: number | undefined): number | null {
  return effort && durationSec ? (effort * durationSec) / 60 : null;
}

/**
 * A run that completed one of `results` is counted once, through that result. So is the latest run of an
 * assignment that was undone and completed again without it; it supplies the totals that were not typed.
 */
export function listSessions(results: readonly SessionResult[], runs: readonly Run[]): TrainingSession[] {
  const latestRunsByAssignmentId = rollup(
    runs,
    (assignmentRuns) => greatest(assignmentRuns, ({ endedAt }) => endedAt),
    ({ assignmentId }) => assignmentId,
  );
  const findDetachedRun = ({ id, runId }: SessionResult) =>
    id && !runId ? latestRunsByAssignmentId.get(id) : undefined;
  const completedResults = results.filter(({ status }) => isCompletedStatus(status));
  const countedRunIds = new Set(
    completedResults.map((result) => result.runId ?? findDetachedRun(result)?.id),
  );
  return [
    ...completedResults.map((result) => ({
      endedAt: result.completedAt ?? 0,
      distanceM: result.metrics?.distanceM ?? findDetachedRun(result)?.distanceM ?? 0,
      load: computeLoad(result.effort, result.metrics?.durationSec ?? findDetachedRun(result)?.movingSec),
    })),
    ...runs
      .filter(({ id }) => !countedRunIds.has(id))
      .map(({ endedAt, distanceM, effort, movingSec }) => ({
        endedAt,
        distanceM,
        load: computeLoad(effort, movingSec),
      })),
  ];
}

export function computeVolume(sessions: readonly TrainingSession[]): Volume {
  const isLoadUnknown = sessions.length > 0 && count(sessions, ({ load }) => load) === 0;
  return {
    distanceM: sum(sessions, ({ distanceM }) => distanceM),
    sessionCount: sessions.length,
    load: isLoadUnknown ? null : sum(sessions, ({ load }) => load),
  };
}

export function computeWeeklyVolumes(
  sessions: readonly TrainingSession[],
  weeks: readonly DateRange[],
): WeeklyVolume[] {
  return groupByRange(sessions, weeks, ({ endedAt }) => endedAt).map(({ dateRange, items }) => ({
    ...dateRange,
    ...computeVolume(items),
  }));
}

/** Tenths of a kilometre are shown while all of `volumes` are under 100 km. */
export function getKilometerFractionDigits(volumes: readonly Volume[]): number {
  return volumes.every(({ distanceM }) => distanceM < LONG_DISTANCE_M) ? 1 : 0;
}
