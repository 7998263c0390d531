import { sum } from 'd3-array';

import { computePace } from '../metrics';
import type { Run } from '../model/run';
import { listFinishedWorkIntervals } from '../run/documents';

/** The pace is total time over total distance, so a long run weighs more than a short one. */
export function computeRunTotals(runs: readonly Pick<Run, 'distanceM' | 'movingSec'>[]) {
  return {
    distanceM: sum(runs, (run) => run.distanceM),
    paceSecPerKm: computePace(runs.map((run) => ({ sec: run.movingSec, meters: run.distanceM }))),
  };
}

/** As in Task Results, an interval run has the pace of its finished work intervals. */
export function computeRunPace(run: Run): number | undefined {
  const workIntervals = listFinishedWorkIntervals(run);
  return workIntervals.length > 0 ? computePace(workIntervals) : computeRunTotals([run]).paceSecPerKm;
}
