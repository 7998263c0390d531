import { isSameSet, type SessionStep, type SetPosition, TRANSITION_SEC } from './sessionSteps';
import { LIMITS } from '../limits';
import { MINUTE_MS, SECOND_MS } from '../time';

/** A longer gap between two events means that the app was suspended: the session pauses and the gap is not counted. */
const MAX_EVENT_GAP_MS = 2 * MINUTE_MS;
/** From this far into a timed work step, `back` restarts it. */
const RESTART_THRESHOLD_MS = 3 * SECOND_MS;
export const COUNTDOWN_CUE_SEC = 5;
const MIN_COUNTDOWN_STEP_SEC = 15;

export interface SessionState {
  /** `ready` lasts until the first tick. */
  status: 'ready' | 'running' | 'paused' | 'finished';
  /** Equal to the number of steps once finished. */
  stepIndex: number;
  stepElapsedMs: number;
  /** Training time, rests included and pauses excluded. */
  activeMs: number;
  updatedAt: number;
}

export type SessionEvent = 'tick' | 'pause' | 'resume' | 'complete' | 'skip' | 'back';
export type SessionCue = 'step' | 'countdown' | 'finished';

export interface SessionUpdate {
  state: SessionState;
  completedSets: SetPosition[];
  /** What to announce. After a gap it covers only the current step. */
  cue: SessionCue | null;
}

type StepPosition = Pick<SessionState, 'stepIndex' | 'stepElapsedMs'>;

/** Infinity for a step that the player ends, and after the last step. */
export function getRemainingMs(
  steps: readonly SessionStep[],
  { stepIndex, stepElapsedMs }: StepPosition,
): number {
  return (steps[stepIndex]?.durationSec ?? Infinity) * SECOND_MS - stepElapsedMs;
}

/** Where a jump to the work step at `workIndex` lands: a timed one gets its transition, but never a full rest. */
function getEntryPosition(steps: readonly SessionStep[], workIndex: number): StepPosition {
  const precedingSec = steps[workIndex - 1]?.durationSec;
  if (!steps[workIndex]?.durationSec || !precedingSec) return { stepIndex: workIndex, stepElapsedMs: 0 };
  return { stepIndex: workIndex - 1, stepElapsedMs: Math.max(0, precedingSec - TRANSITION_SEC) * SECOND_MS };
}

/** The first work step of the set after that of `stepIndex`; `steps.length` in the last set. */
function findNextSetIndex(steps: readonly SessionStep[], stepIndex: number): number {
  const nextIndex = steps.findIndex(
    (step, index) => index > stepIndex && step.type === 'work' && !isSameSet(step, steps[stepIndex]),
  );
  return nextIndex < 0 ? steps.length : nextIndex;
}

/** The work step that comes next: in a rest or transition the one that it leads to, in a set that of the following set. */
export function findNextWorkStep(steps: readonly SessionStep[], stepIndex: number): SessionStep | undefined {
  return steps[steps[stepIndex]?.type === 'work' ? findNextSetIndex(steps, stepIndex) : stepIndex + 1];
}

/** Starts at the first set that is not done, or at the first set if all are. */
export function createSessionState(
  steps: readonly SessionStep[],
  isDone: (position: SetPosition) => boolean,
  activeMs = 0,
): SessionState {
  const workSteps = steps.filter((step) => step.type === 'work');
  const firstStep = workSteps.find((step) => !isDone(step)) ?? workSteps[0];
  if (!firstStep) throw new RangeError('steps must contain at least one work step');
  return { ...getEntryPosition(steps, steps.indexOf(firstStep)), status: 'ready', activeMs, updatedAt: 0 };
}

/** A stored session opens paused, so that the time since it was stored is not counted. */
export function restoreSessionState(state: SessionState): SessionState {
  return state.status === 'running' ? { ...state, status: 'paused' } : state;
}

function moveToPosition(
  steps: readonly SessionStep[],
  update: SessionUpdate,
  position: StepPosition,
): SessionUpdate {
  const state = { ...update.state, ...position };
  return position.stepIndex < steps.length
    ? { ...update, state, cue: 'step' }
    : { ...update, state: { ...state, status: 'finished' }, cue: 'finished' };
}

function completeStep(steps: readonly SessionStep[], update: SessionUpdate): SessionUpdate {
  const { stepIndex } = update.state;
  const step = steps[stepIndex];
  const completedSets =
    step && !isSameSet(step, steps[stepIndex + 1])
      ? [...update.completedSets, { exerciseIndex: step.exerciseIndex, setIndex: step.setIndex }]
      : update.completedSets;
  return moveToPosition(steps, { ...update, completedSets }, { stepIndex: stepIndex + 1, stepElapsedMs: 0 });
}

function addElapsedTime(
  steps: readonly SessionStep[],
  update: SessionUpdate,
  elapsedMs: number,
): SessionUpdate {
  const { status, stepIndex, stepElapsedMs, activeMs } = update.state;
  if (status === 'finished') return update;
  const remainingMs = getRemainingMs(steps, update.state);
  const addedMs = Math.min(elapsedMs, remainingMs);
  const state = {
    ...update.state,
    stepElapsedMs: stepElapsedMs + addedMs,
    activeMs: Math.min(activeMs + addedMs, LIMITS.sessionSec * SECOND_MS),
  };
  if (addedMs === remainingMs)
    return addElapsedTime(steps, completeStep(steps, { ...update, state }), elapsedMs - addedMs);

  const cueMs = COUNTDOWN_CUE_SEC * SECOND_MS;
  const hasCountdown = (steps[stepIndex]?.durationSec ?? 0) >= MIN_COUNTDOWN_STEP_SEC;
  const isCountdownDue = hasCountdown && remainingMs > cueMs && remainingMs - addedMs <= cueMs;
  return { ...update, state, cue: update.cue ?? (isCountdownDue ? 'countdown' : null) };
}

function advanceClock(
  steps: readonly SessionStep[],
  previousState: SessionState,
  currentTimeMs: number,
): SessionUpdate {
  const state = { ...previousState, updatedAt: currentTimeMs };
  const update: SessionUpdate = { state, completedSets: [], cue: null };
  if (state.status === 'ready') return { ...update, state: { ...state, status: 'running' }, cue: 'step' };
  if (state.status !== 'running') return update;
  const gapMs = Math.max(0, currentTimeMs - previousState.updatedAt);
  return gapMs > MAX_EVENT_GAP_MS
    ? { ...update, state: { ...state, status: 'paused' } }
    : addElapsedTime(steps, update, gapMs);
}

function findBackIndex(steps: readonly SessionStep[], { stepIndex, stepElapsedMs }: StepPosition): number {
  const step = steps[stepIndex];
  if (step?.type === 'work' && step.durationSec && stepElapsedMs >= RESTART_THRESHOLD_MS) return stepIndex;
  const stepTypes = steps.map(({ type }) => type);
  return Math.max(stepTypes.slice(0, stepIndex).lastIndexOf('work'), stepTypes.indexOf('work'));
}

/** Advances the session to `currentTimeMs`, then applies `event`. Skipping a work step skips its whole set. */
export function applySessionEvent(
  steps: readonly SessionStep[],
  previousState: SessionState,
  event: SessionEvent,
  currentTimeMs: number,
): SessionUpdate {
  const update = advanceClock(steps, previousState, currentTimeMs);
  const { state } = update;
  if (event === 'tick' || state.status === 'finished') return update;
  if (event === 'pause' || event === 'resume')
    return { ...update, state: { ...state, status: event === 'pause' ? 'paused' : 'running' } };
  if (event === 'back')
    return moveToPosition(steps, update, getEntryPosition(steps, findBackIndex(steps, previousState)));
  // `complete` and `skip` refer to the step on screen, which may have ended since the last tick.
  if (state.stepIndex !== previousState.stepIndex) return update;
  return event === 'skip' && steps[state.stepIndex]?.type === 'work'
    ? moveToPosition(steps, update, getEntryPosition(steps, findNextSetIndex(steps, state.stepIndex)))
    : completeStep(steps, update);
}
