import type { Position } from './geodesy';
import type { IntervalBlock } from '../model/taskContent';

export interface GpsFix extends Position {
  t: number;
  accuracyM: number | null;
  /** The device's own reading, in m/s. */
  speed: number | null;
}

/** A reading of a cumulative step counter. */
export interface StepSample {
  t: number;
  count: number;
}

/** `t` is when the recorder received the event; a fix or a sample also carries the time of its measurement. */
export type RunEvent =
  | { type: 'tick' | 'pause' | 'resume' | 'finish'; t: number }
  | { type: 'fix'; t: number; fix: GpsFix }
  /** `steps` appends readings; `stepHistory` replaces all of them. */
  | { type: 'steps' | 'stepHistory'; t: number; samples: StepSample[] };

/** The length of a phase or of a whole run. */
export interface RunTarget {
  unit: 'm' | 'sec';
  amount: number;
}

export type Announcement =
  | { type: 'work'; idx: number; workIntervalCount: number; block: IntervalBlock }
  | { type: 'rest'; restSec: number }
  | { type: 'intervalsFinished' }
  | { type: 'kilometer'; km: number; splitSec: number }
  | { type: 'targetReached'; target: RunTarget }
  | { type: 'timeLimitReached' };
