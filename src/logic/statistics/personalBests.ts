import type { Run } from '../model/run';
import { sortByValue } from '../sorting';

export const BEST_FIELD_BY_DISTANCE = { 1000: 'best1KmSec', 5000: 'best5KmSec' } as const;
export type BestDistanceM = keyof typeof BEST_FIELD_BY_DISTANCE;
export const BEST_DISTANCES_M: readonly BestDistanceM[] = [1000, 5000];

export interface PersonalBest {
  distanceM: BestDistanceM;
  durationSec: number;
  /** The best before `run`. */
  previousDurationSec: number | null;
  run: Run;
}

/** One entry for each distance that a run covers. Of two equal times the earlier one stands. */
export function findPersonalBests(runs: readonly Run[]): PersonalBest[] {
  const chronologicalRuns = sortByValue(runs, (run) => run.startedAt);
  return BEST_DISTANCES_M.flatMap((distanceM) => {
    const best = chronologicalRuns.reduce<PersonalBest | null>((previousBest, run) => {
      const durationSec = run[BEST_FIELD_BY_DISTANCE[distanceM]];
      if (!durationSec || (previousBest && durationSec >= previousBest.durationSec)) return previousBest;
      return { distanceM, durationSec, previousDurationSec: previousBest?.durationSec ?? null, run };
    }, null);
    return best ?? [];
  });
}
