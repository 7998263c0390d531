import type { IntervalBlock, RunPlan } from '../model/taskContent';
import { expandIntervals } from '../runPlan';
import type { Announcement, RunTarget } from './events';
import type { TimeRange } from './series';
import { findCrossingTime, getDistanceAtTime, getDistanceM, type Track } from './track';

/** Smoothing shortens a lap, so a runner who stops at this share of a distance has finished it. */
const MIN_STOP_RATIO = 0.95;

/** A work interval or the rest after it. `idx` is the number of the work interval, from 1. */
interface Phase {
  kind: 'work' | 'rest';
  idx: number;
  block: IntervalBlock;
}

interface PhaseEnd {
  t: number;
  /** Set for a distance interval; the distance of a timed phase is read from the final track. */
  meters?: number;
}

export interface IntervalProgress {
  phases: readonly Phase[];
  /** One entry per finished phase. */
  phaseEnds: readonly PhaseEnd[];
  phaseStartMs: number;
  /** The live distance at `phaseStartMs`; null until a fix of that time has arrived. */
  startDistanceM: number | null;
}

export function createIntervalProgress(plan: RunPlan | null, startedAt: number): IntervalProgress {
  const phases = (plan ? expandIntervals(plan) : []).flatMap((block, index): Phase[] => {
    const workPhase: Phase = { kind: 'work', idx: index + 1, block };
    return block.restSec > 0 ? [workPhase, { ...workPhase, kind: 'rest' }] : [workPhase];
  });
  return { phases, phaseEnds: [], phaseStartMs: startedAt, startDistanceM: 0 };
}

/** undefined without an interval plan and after its last phase. */
export function getCurrentPhase({ phases, phaseEnds }: IntervalProgress): Phase | undefined {
  return phases[phaseEnds.length];
}

export function getPhaseTarget({ kind, block }: Phase): RunTarget {
  if (kind === 'rest') return { unit: 'sec', amount: block.restSec };
  return block.workMeters
    ? { unit: 'm', amount: block.workMeters }
    : { unit: 'sec', amount: block.workSec ?? 0 };
}

/** Auto-pause can take back drift that was counted when the phase started. */
export function getPhaseStartDistanceM(progress: IntervalProgress, track: Track): number {
  const startDistanceM = progress.startDistanceM ?? getDistanceAtTime(track, progress.phaseStartMs);
  return Math.min(startDistanceM, getDistanceM(track));
}

export function countWorkIntervals({ phases }: IntervalProgress): number {
  return phases.at(-1)?.idx ?? 0;
}

export function createPhaseAnnouncement(progress: IntervalProgress): Announcement {
  const phase = getCurrentPhase(progress);
  if (!phase) return { type: 'intervalsFinished' };
  const { kind, idx, block } = phase;
  return kind === 'rest'
    ? { type: 'rest', restSec: block.restSec }
    : { type: 'work', idx, workIntervalCount: countWorkIntervals(progress), block };
}

function setPhaseEnd(progress: IntervalProgress, phaseIndex: number, phaseEnd: PhaseEnd): IntervalProgress {
  return {
    ...progress,
    phaseEnds: [...progress.phaseEnds.slice(0, phaseIndex), phaseEnd],
    phaseStartMs: phaseEnd.t,
    startDistanceM: null,
  };
}

interface IntervalInput {
  /** With its provisional points. */
  track: Track;
  manualPauses: readonly TimeRange[];
  currentTimeMs: number;
  /** When the runner stopped, if they are standing now or have finished the run. */
  stoppedAt: number | null;
}

function findDistanceEnd(
  progress: IntervalProgress,
  targetMeters: number,
  { track, stoppedAt }: IntervalInput,
): PhaseEnd | null {
  const startDistanceM = getPhaseStartDistanceM(progress, track);
  const crossedAt = findCrossingTime(track, startDistanceM + targetMeters);
  if (crossedAt !== null) return { t: crossedAt, meters: targetMeters };
  const meters = getDistanceM(track) - startDistanceM;
  const hasStoppedAtEnd =
    stoppedAt !== null && stoppedAt > progress.phaseStartMs && meters >= MIN_STOP_RATIO * targetMeters;
  return hasStoppedAtEnd ? { t: stoppedAt, meters } : null;
}

function findPhaseEnd(progress: IntervalProgress, input: IntervalInput): PhaseEnd | null {
  const phase = getCurrentPhase(progress);
  if (!phase) return null;
  const { unit, amount } = getPhaseTarget(phase);
  if (unit === 'm') return findDistanceEnd(progress, amount, input);
  let t = progress.phaseStartMs + amount * 1000;
  for (const { startMs, endMs } of input.manualPauses) {
    if (endMs > progress.phaseStartMs && startMs < t) t += endMs - Math.max(startMs, progress.phaseStartMs);
  }
  return t <= input.currentTimeMs ? { t } : null;
}

/** Drift can carry a standing runner over the line seconds later; the interval ended when they stopped. */
function backdateLastEnd(progress: IntervalProgress, { track, stoppedAt }: IntervalInput): IntervalProgress {
  const { t = 0, meters } = progress.phaseEnds.at(-1) ?? {};
  if (meters === undefined || stoppedAt === null || stoppedAt >= t) return progress;
  const driftM = getDistanceAtTime(track, t) - getDistanceAtTime(track, stoppedAt);
  const startMs = progress.phaseEnds.at(-2)?.t ?? 0;
  return stoppedAt > startMs && driftM <= (1 - MIN_STOP_RATIO) * meters
    ? setPhaseEnd(progress, progress.phaseEnds.length - 1, { t: stoppedAt, meters })
    : progress;
}

/** Ends every phase whose boundary has been passed. */
export function advanceIntervals(previousProgress: IntervalProgress, input: IntervalInput): IntervalProgress {
  let progress = backdateLastEnd(previousProgress, input);
  for (let end = findPhaseEnd(progress, input); end; end = findPhaseEnd(progress, input)) {
    progress = setPhaseEnd(progress, progress.phaseEnds.length, end);
  }
  const hasStartFix = (input.track.points?.value.t ?? 0) >= progress.phaseStartMs;
  return hasStartFix
    ? { ...progress, startDistanceM: getPhaseStartDistanceM(progress, input.track) }
    : progress;
}
