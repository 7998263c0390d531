import type { TFunction } from 'i18next';

import { getSetCount } from '@/logic/exercises';
import type { Exercise } from '@/logic/model/taskContent';
import {
  COUNTDOWN_CUE_SEC,
  getRemainingMs,
  type SessionCue,
  type SessionState,
} from '@/logic/player/sessionState';
import { type SessionStep, TRANSITION_SEC } from '@/logic/player/sessionSteps';
import { SECOND_MS } from '@/logic/time';

import { spellDuration } from './describeAnnouncement';

/** "Set 2 of 3" or "Round 2 of 3"; empty for an exercise with one set. */
export function describeSetNumber(
  { exercise, setIndex, isCircuitStation }: SessionStep,
  t: TFunction,
): string {
  const total = getSetCount(exercise);
  if (total === 1) return '';
  return t(isCircuitStation ? 'player.session.roundOf' : 'player.session.setOf', {
    number: setIndex + 1,
    total,
  });
}

function describeSpokenExercise({ name }: Exercise, details: (string | 0 | undefined)[]): string {
  return [name, ...details].filter(Boolean).join(', ');
}

/** The text to speak for `cue`. */
export function describeCue(
  cue: SessionCue,
  steps: SessionStep[],
  state: SessionState,
  t: TFunction,
): string {
  const step = steps[state.stepIndex];
  if (!step) return t('player.cues.finished');
  if (cue === 'countdown') return spellDuration(COUNTDOWN_CUE_SEC, t);
  if (step.type === 'sideChange') return t('player.session.phases.sideChange');

  const exercise = describeSpokenExercise(step.exercise, [
    describeSetNumber(step, t),
    step.exercise.reps && t('player.cues.reps', { count: step.exercise.reps }),
    step.side && t(`task.sides.${step.side}`),
  ]);
  if (step.durationSec === null) return exercise;
  const remainingSec = Math.ceil(getRemainingMs(steps, state) / SECOND_MS);
  const duration = spellDuration(remainingSec, t);
  if (step.type === 'work') return t('player.cues.work', { duration });
  return remainingSec > TRANSITION_SEC
    ? t('player.cues.rest', { duration, exercise })
    : t('player.cues.prepare', { exercise });
}
