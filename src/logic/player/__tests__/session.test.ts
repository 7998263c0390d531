import fc from 'fast-check';

import type { Circuit, Exercise } from '../../model/taskContent';
import {
  applySessionEvent,
  createSessionState,
  getRemainingMs,
  restoreSessionState,
  type SessionEvent,
} from '../sessionState';
import { buildSessionSteps, computePlannedSessionSec, type SessionStep } from '../sessionSteps';

const HOLD: Exercise = { name: 'hold', durationSec: 30, side: 'each' };
const SQUAT: Exercise = { name: 'squat', sets: 2, reps: 10, restSec: 60 };
const SPRINT: Exercise = { name: 'sprint', test: { unit: 'sec', betterDirection: 'lower' } };

function buildSteps(exercises: Exercise[], circuit: Circuit | null = null) {
  return buildSessionSteps({ exercises, circuit });
}

function formatStep({ type, exercise, setIndex, side, durationSec }: SessionStep): string {
  return [type, exercise.name, setIndex + 1, side, durationSec && `${durationSec}s`]
    .filter(Boolean)
    .join(' ');
}

/** Starts a session at time 0 and applies each `[timeSec, event]`. */
function replayEvents(steps: SessionStep[], events: [number, SessionEvent][]) {
  let { state } = applySessionEvent(
    steps,
    createSessionState(steps, () => false),
    'tick',
    0,
  );
  const updates = events.map(([timeSec, event]) => {
    const update = applySessionEvent(steps, state, event, timeSec * 1000);
    state = update.state;
    return update;
  });
  const step = steps[state.stepIndex];
  return {
    state,
    step: step && formatStep(step),
    remainingMs: getRemainingMs(steps, state),
    cues: updates.flatMap(({ cue }) => cue ?? []),
    completedSets: updates.flatMap(({ completedSets }) => completedSets),
  };
}

describe('buildSessionSteps', () => {
  test('rests between sets and changes sides within a hold', () => {
    expect(buildSteps([SQUAT, HOLD]).map(formatStep)).toEqual([
      'work squat 1',
      'rest squat 2 60s',
      'work squat 2',
      'rest hold 1 left 60s',
      'work hold 1 left 30s',
      'sideChange hold 1 right 5s',
      'work hold 1 right 30s',
    ]);
  });

  test('runs a circuit round by round and keeps a test out of it', () => {
    const exercises = [{ name: 'jump', reps: 8 }, SPRINT, { name: 'plank' }];
    expect(buildSteps(exercises, { rounds: 2, workSec: 20, restSec: 10 }).map(formatStep)).toEqual([
      'prepare jump 1 5s',
      'work jump 1 20s',
      'rest plank 1 10s',
      'work plank 1 20s',
      'rest jump 2 10s',
      'work jump 2 20s',
      'rest plank 2 10s',
      'work plank 2 20s',
      'rest sprint 1 10s',
      'work sprint 1',
    ]);
  });

  test('keeps the index of a single selected exercise', () => {
    const steps = buildSessionSteps({ exercises: [SQUAT, HOLD], circuit: null }, 1);
    expect(steps.map(({ exerciseIndex }) => exerciseIndex)).toEqual([1, 1, 1, 1]);
  });

  test('has a planned length only if every step is timed', () => {
    expect(computePlannedSessionSec({ exercises: [HOLD], circuit: null })).toBe(70);
    expect(computePlannedSessionSec({ exercises: [HOLD, SQUAT], circuit: null })).toBeNull();
    expect(computePlannedSessionSec({ exercises: [], circuit: null })).toBeNull();
  });
});

describe('applySessionEvent', () => {
  const holdSteps = buildSteps([HOLD]);
  const mixedSteps = buildSteps([SQUAT, HOLD]);

  test('catches up across steps after suspended timers and announces once', () => {
    expect(replayEvents(holdSteps, [[52, 'tick']])).toMatchObject({
      step: 'work hold 1 right 30s',
      remainingMs: 18_000,
      cues: ['step'],
      completedSets: [],
    });
  });

  test('completes a set after both sides and counts no time past the end', () => {
    expect(replayEvents(holdSteps, [[100, 'tick']])).toMatchObject({
      state: { status: 'finished', activeMs: 70_000 },
      cues: ['finished'],
      completedSets: [{ exerciseIndex: 0, setIndex: 0 }],
    });
  });

  test('announces the last five seconds once', () => {
    const events = [6, 29, 30, 31].map((timeSec): [number, SessionEvent] => [timeSec, 'tick']);
    expect(replayEvents(holdSteps, events).cues).toEqual(['step', 'countdown']);
  });

  test('does not count a pause', () => {
    expect(
      replayEvents(holdSteps, [
        [15, 'pause'],
        [600, 'resume'],
        [604, 'tick'],
      ]),
    ).toMatchObject({
      state: { status: 'running', activeMs: 19_000 },
      remainingMs: 16_000,
    });
  });

  test('pauses at the last tick after a long suspension', () => {
    expect(
      replayEvents(holdSteps, [
        [15, 'tick'],
        [3600, 'tick'],
      ]),
    ).toMatchObject({
      state: { status: 'paused', activeMs: 15_000 },
      remainingMs: 20_000,
      completedSets: [],
    });
  });

  test('does not count even a short time with the app closed', () => {
    const restoredState = restoreSessionState(replayEvents(holdSteps, [[15, 'tick']]).state);
    expect(applySessionEvent(holdSteps, restoredState, 'resume', 45_000).state).toMatchObject({
      status: 'running',
      activeMs: 15_000,
      stepElapsedMs: 10_000,
    });
  });

  test('ignores a clock that is set back', () => {
    expect(
      replayEvents(holdSteps, [
        [15, 'tick'],
        [2, 'tick'],
        [3, 'tick'],
      ]).state.activeMs,
    ).toBe(16_000);
  });

  test('waits in an untimed set until it is completed', () => {
    expect(replayEvents(mixedSteps, [[100, 'tick']]).step).toBe('work squat 1');
    expect(replayEvents(mixedSteps, [[40, 'complete']])).toMatchObject({
      step: 'rest squat 2 60s',
      completedSets: [{ exerciseIndex: 0, setIndex: 0 }],
    });
  });

  test('skips a set without completing it and shortens the rest after it', () => {
    expect(
      replayEvents(mixedSteps, [
        [1, 'skip'],
        [2, 'skip'],
      ]),
    ).toMatchObject({
      step: 'rest hold 1 left 60s',
      remainingMs: 5000,
      completedSets: [],
    });
    expect(
      replayEvents(holdSteps, [
        [10, 'tick'],
        [11, 'skip'],
      ]),
    ).toMatchObject({
      state: { status: 'finished' },
      completedSets: [],
    });
  });

  test('does not skip the hold when the transition ends just before the tap', () => {
    expect(replayEvents(holdSteps, [[5.1, 'skip']]).step).toBe('work hold 1 left 30s');
  });

  test('goes back to the previous set, or restarts a hold that is under way', () => {
    expect(
      replayEvents(mixedSteps, [
        [40, 'complete'],
        [45, 'back'],
        [46, 'back'],
      ]).step,
    ).toBe('work squat 1');
    expect(
      replayEvents(holdSteps, [
        [50, 'tick'],
        [50, 'back'],
      ]).step,
    ).toBe('sideChange hold 1 right 5s');
    expect(
      replayEvents(holdSteps, [
        [41, 'tick'],
        [41, 'back'],
      ]).step,
    ).toBe('prepare hold 1 left 5s');
  });

  test('starts at the first set that is not done', () => {
    const state = createSessionState(
      mixedSteps,
      ({ exerciseIndex, setIndex }) => exerciseIndex + setIndex === 0,
    );
    expect(formatStep(mixedSteps[state.stepIndex]!)).toBe('work squat 2');
    expect(createSessionState(mixedSteps, () => true).stepIndex).toBe(0);
  });

  test('never counts more than the elapsed time, for any sequence of events', () => {
    const eventArbitrary = fc.constantFrom<SessionEvent>(
      'tick',
      'pause',
      'resume',
      'complete',
      'skip',
      'back',
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(200), eventArbitrary), { maxLength: 40 }), (gaps) => {
        let timeSec = 0;
        const { state, remainingMs } = replayEvents(
          mixedSteps,
          gaps.map(([gapSec, event]) => [(timeSec += gapSec), event]),
        );
        expect(state.activeMs).toBeLessThanOrEqual(timeSec * 1000);
        expect(remainingMs).toBeGreaterThan(0);
        expect(state.status === 'finished').toBe(state.stepIndex === mixedSteps.length);
      }),
      { seed: 1 },
    );
  });
});
