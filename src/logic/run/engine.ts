import { LIMITS } from '../limits';
import type { Announcement, GpsFix, RunEvent, RunTarget } from './events';
import { createFixFilter, filterFix, type FixFilter } from './fixFilter';
import {
  advanceIntervals,
  createIntervalProgress,
  createPhaseAnnouncement,
  type IntervalProgress,
} from './intervals';
import { listValues } from './linkedList';
import { convertToSec, getUnpausedMs, type TimeRange } from './series';
import { addStepReadings, EMPTY_STEP_LOG, type StepLog } from './steps';
import {
  addAcceptedFix,
  EMPTY_TRACK,
  endSegment,
  findCrossingTime,
  flushTrack,
  getCurrentPause,
  type Track,
} from './track';
import type { RunPlan } from '../model/taskContent';
import { getTargetSec } from '../runPlan';

export interface RunState {
  status: 'recording' | 'paused' | 'finished';
  plan: RunPlan | null;
  startedAt: number;
  /** The latest event time; for a finished run, its end. */
  currentTimeMs: number;
  /** While the run is paused, the last one ends at Infinity. */
  manualPauses: readonly TimeRange[];
  /** The newest fix received, accepted or not. */
  lastFix: GpsFix | null;
  fixFilter: FixFilter;
  track: Track;
  stepLog: StepLog;
  intervalProgress: IntervalProgress;
  /** One entry per full kilometre, with its moving time. */
  splits: readonly (TimeRange & { sec: number })[];
  announcedPhaseIndex: number | null;
  isTargetReached: boolean;
}

interface RunTransition {
  state: RunState;
  announcements: Announcement[];
}

export function createRunState(startedAt: number, plan: RunPlan | null): RunState {
  return {
    status: 'recording',
    plan,
    startedAt,
    currentTimeMs: startedAt,
    manualPauses: [],
    lastFix: null,
    fixFilter: createFixFilter(startedAt),
    track: EMPTY_TRACK,
    stepLog: EMPTY_STEP_LOG,
    intervalProgress: createIntervalProgress(plan, startedAt),
    splits: [],
    announcedPhaseIndex: null,
    isTargetReached: false,
  };
}

function addFix(state: RunState, fix: GpsFix): RunState {
  if (state.status === 'paused') return { ...state, lastFix: fix };
  const { filter, acceptedFixes, startsSegment } = filterFix(state.fixFilter, fix, state.currentTimeMs);
  const track = acceptedFixes.reduce(addAcceptedFix, startsSegment ? endSegment(state.track) : state.track);
  return { ...state, lastFix: fix, fixFilter: filter, track };
}

function pauseRun(state: RunState): RunState {
  if (state.status !== 'recording') return state;
  const manualPauses = [...state.manualPauses, { startMs: state.currentTimeMs, endMs: Infinity }];
  return { ...state, status: 'paused', manualPauses, track: endSegment(state.track) };
}

function resumeRun(state: RunState): RunState {
  if (state.status !== 'paused') return state;
  const { currentTimeMs, manualPauses, fixFilter } = state;
  return {
    ...state,
    status: 'recording',
    manualPauses: manualPauses.map((pause) => ({ ...pause, endMs: Math.min(pause.endMs, currentTimeMs) })),
    fixFilter: createFixFilter(Math.max(currentTimeMs, fixFilter.minTimeMs)),
  };
}

/** A run that is finished during a manual pause ended when that pause began. */
function finishRun(state: RunState): RunState {
  const openPause = state.status === 'paused' ? state.manualPauses.at(-1) : undefined;
  const currentTimeMs = openPause?.startMs ?? state.currentTimeMs;
  return { ...state, status: 'finished', currentTimeMs, track: endSegment(state.track) };
}

function findStopTime({ status, currentTimeMs }: RunState, track: Track): number | null {
  return getCurrentPause(track)?.startMs ?? (status === 'finished' ? currentTimeMs : null);
}

function advanceSplits(state: RunState, liveTrack: Track): RunState['splits'] {
  const endMs = findCrossingTime(liveTrack, (state.splits.length + 1) * 1000);
  if (endMs === null) return state.splits;
  const range = { startMs: state.splits.at(-1)?.endMs ?? state.startedAt, endMs };
  const autoPauses = listValues(liveTrack.autoPauses, (pause) => pause.endMs <= range.startMs);
  const sec = convertToSec(getUnpausedMs(range, [...state.manualPauses, ...autoPauses]));
  return advanceSplits({ ...state, splits: [...state.splits, { ...range, sec }] }, liveTrack);
}

/** The time since `startMs` without manual pauses. */
export function getActiveSec({ currentTimeMs, manualPauses }: RunState, startMs: number): number {
  return getUnpausedMs({ startMs, endMs: currentTimeMs }, manualPauses) / 1000;
}

/** The time without any pause. A target time counts it, as the result's share of the plan does. */
export function getMovingSec({ startedAt, currentTimeMs, manualPauses }: RunState, liveTrack: Track): number {
  const pauses = [...manualPauses, ...listValues(liveTrack.autoPauses)];
  return getUnpausedMs({ startMs: startedAt, endMs: currentTimeMs }, pauses) / 1000;
}

/** undefined for a free run and for an interval plan. */
export function getRunTarget({ plan }: RunState): RunTarget | undefined {
  if (plan?.targetMeters) return { unit: 'm', amount: plan.targetMeters };
  const targetSec = plan && getTargetSec(plan);
  return targetSec ? { unit: 'sec', amount: targetSec } : undefined;
}

function hasReachedTarget(state: RunState, liveTrack: Track): boolean {
  const target = getRunTarget(state);
  if (!target) return false;
  return target.unit === 'm'
    ? findCrossingTime(liveTrack, target.amount) !== null
    : getMovingSec(state, liveTrack) >= target.amount;
}

/** Passes the interval, kilometre and target boundaries that the clock and the live distance have reached. */
function advanceBoundaries(state: RunState): RunState {
  const { manualPauses, currentTimeMs } = state;
  const track = flushTrack(state.track);
  const intervalProgress = advanceIntervals(state.intervalProgress, {
    track,
    manualPauses,
    currentTimeMs,
    stoppedAt: findStopTime(state, track),
  });
  return {
    ...state,
    intervalProgress,
    splits: advanceSplits(state, track),
    announcedPhaseIndex: intervalProgress.phases.length > 0 ? intervalProgress.phaseEnds.length : null,
    isTargetReached: state.isTargetReached || hasReachedTarget(state, track),
  };
}

function getTimeLimitMs({ startedAt }: RunState): number {
  return startedAt + LIMITS.sessionSec * 1000;
}

function reduceEvent(previousState: RunState, event: RunEvent): RunState {
  if (event.type === 'steps' || event.type === 'stepHistory') {
    const stepLog = event.type === 'steps' ? previousState.stepLog : EMPTY_STEP_LOG;
    return { ...previousState, stepLog: addStepReadings(stepLog, event.samples, previousState.manualPauses) };
  }
  if (previousState.status === 'finished') return previousState;

  const timeLimitMs = getTimeLimitMs(previousState);
  const currentTimeMs = Math.min(Math.max(previousState.currentTimeMs, event.t), timeLimitMs);
  const state = { ...previousState, currentTimeMs };
  if (event.type === 'finish' || currentTimeMs === timeLimitMs) return advanceBoundaries(finishRun(state));
  if (event.type === 'fix') return advanceBoundaries(addFix(state, event.fix));
  if (event.type === 'pause') return advanceBoundaries(pauseRun(state));
  return advanceBoundaries(event.type === 'resume' ? resumeRun(state) : state);
}

/** Only what is true of `state`: a phase or a kilometre that was passed in between is not announced. */
function listAnnouncements(previousState: RunState, state: RunState): Announcement[] {
  if (state.status === 'finished') {
    const hasReachedLimit =
      previousState.status === 'recording' && state.currentTimeMs === getTimeLimitMs(state);
    return hasReachedLimit ? [{ type: 'timeLimitReached' }] : [];
  }
  if (state.announcedPhaseIndex !== null) {
    const isNewPhase = state.announcedPhaseIndex !== previousState.announcedPhaseIndex;
    return isNewPhase ? [createPhaseAnnouncement(state.intervalProgress)] : [];
  }
  const announcements: Announcement[] = [];
  const newSplit = state.splits.slice(previousState.splits.length).at(-1);
  if (newSplit) announcements.push({ type: 'kilometer', km: state.splits.length, splitSec: newSplit.sec });
  const target = getRunTarget(state);
  if (target && state.isTargetReached && !previousState.isTargetReached)
    announcements.push({ type: 'targetReached', target });
  return announcements;
}

/** The run's next state and what to speak. Pure, and its cost does not grow with the length of the run. */
export function applyRunEvent(previousState: RunState, event: RunEvent): RunTransition {
  const state = reduceEvent(previousState, event);
  return { state, announcements: listAnnouncements(previousState, state) };
}

/** Applies a batch, such as fixes that were delivered late, and announces only its outcome. */
export function applyRunEvents(previousState: RunState, events: readonly RunEvent[]): RunTransition {
  const state = events.reduce((nextState, event) => applyRunEvent(nextState, event).state, previousState);
  return { state, announcements: listAnnouncements(previousState, state) };
}
