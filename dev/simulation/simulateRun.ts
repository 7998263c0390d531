import type { RunPlan } from '@/logic/model/taskContent';
import {
  applyRunEvent,
  applyRunEvents,
  createRunState,
  getRunTarget,
  type RunState,
} from '@/logic/run/engine';
import { getCurrentPhase } from '@/logic/run/intervals';
import { getDistanceM } from '@/logic/run/track';
import { getRunPlanTotals } from '@/logic/runPlan';

import { advanceRunner, createRunner, measureFix, shouldStand } from './runner';

const DEFAULT_DISTANCE_M = 5000;

export interface SimulationOptions {
  startedAt: number;
  paceSecPerKm: number;
  plan?: RunPlan | null;
  /** Where the runner finishes. By default at the end of `plan`, or after 5 km without one. */
  distanceM?: number;
  seed?: number;
  noiseM?: number;
}

/** True after the last interval, or at a target time. */
function hasFinishedBlocks(state: RunState): boolean {
  const { intervalProgress, isTargetReached } = state;
  if (intervalProgress.phases.length > 0) return !getCurrentPhase(intervalProgress);
  return isTargetReached && getRunTarget(state)?.unit === 'sec';
}

/** Feeds a simulated runner through the engine, one fix per second, and returns the finished run. */
export function simulateRun(options: SimulationOptions): RunState {
  const { startedAt, paceSecPerKm, plan = null, seed = 1, noiseM = 2 } = options;
  const distanceM = options.distanceM ?? plan?.targetMeters ?? (plan ? Infinity : DEFAULT_DISTANCE_M);
  const courseLengthM =
    options.distanceM ?? ((plan && getRunPlanTotals(plan).workMeters) || DEFAULT_DISTANCE_M);
  let runner = createRunner({ seed, noiseM, lapLengthM: 1.05 * courseLengthM });
  let state = createRunState(startedAt, plan);

  while (state.status === 'recording' && getDistanceM(state.track) < distanceM && !hasFinishedBlocks(state)) {
    const t = startedAt + runner.elapsedSec * 1000;
    state = applyRunEvents(state, [
      { type: 'steps', t, samples: [{ t, count: Math.floor(runner.stepCount) }] },
      { type: 'fix', t, fix: measureFix(runner, t) },
    ]).state;
    runner = advanceRunner(runner, shouldStand(state) ? 0 : 1000 / paceSecPerKm);
  }
  return applyRunEvent(state, { type: 'finish', t: state.currentTimeMs }).state;
}
