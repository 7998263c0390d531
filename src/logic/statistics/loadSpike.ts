import { mean, min } from 'd3-array';

import { DAY_MS } from '../time';
import type { DateRange } from './periods';
import { computeWeeklyVolumes, type TrainingSession } from './volume';

const LOAD_SPIKE_RATIO = 1.5;
const BASELINE_WEEK_COUNT = 4;

/** All that is loaded of a player, also from before the compared weeks. */
interface TrainingHistory {
  joinedAt: number;
  /** Of any status. */
  assignments: readonly { dueAt: number }[];
  sessions: readonly TrainingSession[];
}

export interface LoadSpike {
  week: 'current' | 'previous';
  load: number;
  /** The mean of the four weeks before. */
  baselineLoad: number;
}

/** Before this time, a day without a session is unrecorded rather than a day of rest. */
function getHistoryStartMs({ joinedAt, assignments, sessions }: TrainingHistory): number {
  const timesMs = [...assignments.map(({ dueAt }) => dueAt), ...sessions.map(({ endedAt }) => endedAt)];
  return Math.max(joinedAt, min(timesMs) ?? Infinity);
}

/**
 * A load over 1.5 times the mean of the previous four weeks, in the last of `weeks` or else in the one before
 * it. `history` must cover all four from their first Monday. Weeks of unknown load are no part of the mean.
 */
export function findLoadSpike(history: TrainingHistory, weeks: readonly DateRange[]): LoadSpike | null {
  const historyStartMs = getHistoryStartMs(history);
  const fullWeeks = weeks.filter(({ startMs }) => historyStartMs < startMs + DAY_MS);
  const loads = computeWeeklyVolumes(history.sessions, fullWeeks).map(({ load }) => load);

  function checkWeek(week: LoadSpike['week'], weekIndex: number): LoadSpike | null {
    if (weekIndex < BASELINE_WEEK_COUNT) return null;
    const load = loads[weekIndex];
    const baselineLoad = mean(loads.slice(weekIndex - BASELINE_WEEK_COUNT, weekIndex));
    return load && baselineLoad && load > LOAD_SPIKE_RATIO * baselineLoad
      ? { week, load, baselineLoad }
      : null;
  }
  return checkWeek('current', loads.length - 1) ?? checkWeek('previous', loads.length - 2);
}
