import type { StepSample } from './events';
import { appendValue, type LinkedList } from './linkedList';
import { findNeighbors, getUnpausedMs, interpolateSeries, type TimeRange } from './series';

/** A count is interpolated only this near to a sample, or between samples that differ by a few steps. */
const MAX_SAMPLE_OFFSET_MS = 5000;
const MAX_UNTIMED_STEP_COUNT = 20;

export interface StepLog {
  /** Steps since the first reading, without those of manual pauses. */
  samples: LinkedList<StepSample>;
  /** The device counter's last value. */
  counterValue: number;
}

export const EMPTY_STEP_LOG: StepLog = { samples: null, counterValue: 0 };

/** The first reading is the baseline. So is a lower one, since a restart of the phone resets its counter. */
export function addStepReadings(
  stepLog: StepLog,
  readings: readonly StepSample[],
  manualPauses: readonly TimeRange[],
): StepLog {
  return readings.reduce((log, { t, count: counterValue }) => {
    const lastSample = log.samples?.value;
    if (!lastSample) return { samples: appendValue(null, { t, count: 0 }), counterValue };
    if (t <= lastSample.t) return log;
    const unpausedRatio =
      getUnpausedMs({ startMs: lastSample.t, endMs: t }, manualPauses) / (t - lastSample.t);
    const count = lastSample.count + Math.round(Math.max(0, counterValue - log.counterValue) * unpausedRatio);
    return { samples: appendValue(log.samples, { t, count }), counterValue };
  }, stepLog);
}

/** null if the pedometer gave no reading. */
export function getTotalSteps({ samples }: StepLog): number | null {
  return samples?.value.count ?? null;
}

function getCountAtTime(samples: readonly StepSample[], timeMs: number): number | null {
  const [before, after] = findNeighbors(samples, 't', timeMs);
  if (!before || !after) return (before ?? after)?.count ?? null;
  const isKnown =
    Math.min(timeMs - before.t, after.t - timeMs) <= MAX_SAMPLE_OFFSET_MS ||
    after.count - before.count <= MAX_UNTIMED_STEP_COUNT;
  return isKnown ? Math.round(interpolateSeries(samples, 't', 'count', timeMs)) : null;
}

/** null if `samples` do not tell how many steps fell into `range`. */
export function countSteps(samples: readonly StepSample[], { startMs, endMs }: TimeRange): number | null {
  const startCount = getCountAtTime(samples, startMs);
  const endCount = getCountAtTime(samples, endMs);
  return startCount === null || endCount === null ? null : Math.max(0, endCount - startCount);
}
