import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { formatNumberField } from '@/i18n/validation';
import type { Assignment } from '@/logic/model/assignment';
import { hasRunResult, isSetDone } from '@/logic/player/reportValues';
import {
  applySessionEvent,
  createSessionState,
  restoreSessionState,
  type SessionCue,
  type SessionEvent,
  type SessionState,
  type SessionUpdate,
} from '@/logic/player/sessionState';
import type { SessionStep } from '@/logic/player/sessionSteps';
import { SECOND_MS } from '@/logic/time';

import { durationTextSchema } from './reportSchema';
import { updateSetDone } from './setUpdates';
import type { ReportForm } from './useReportForm';
import { useSessionDraft } from './useSessionDraft';

const TICK_INTERVAL_MS = 200;

interface GuidedSessionOptions {
  assignment: Assignment;
  form: ReportForm;
  steps: SessionStep[];
  /** Set when `steps` cover one exercise. Its time is then not reported as that of the task. */
  exerciseIndex: number | undefined;
  onCue(cue: SessionCue, state: SessionState): void;
}

function createStateFromForm(steps: SessionStep[], form: ReportForm): SessionState {
  const { exerciseResults, durationSec } = form.getValues();
  return createSessionState(
    steps,
    ({ exerciseIndex, setIndex }) => isSetDone(exerciseResults[exerciseIndex]!, setIndex),
    (durationTextSchema.safeParse(durationSec).data ?? 0) * SECOND_MS,
  );
}

function getActiveSec({ activeMs }: SessionState): number {
  return Math.round(activeMs / SECOND_MS);
}

/** Runs the session's clock, stores its state every second, and fills `form` with the sets done and the duration. */
export function useGuidedSession({ assignment, form, steps, exerciseIndex, onCue }: GuidedSessionOptions) {
  // A browser can refuse the wake lock, and releasing it then rejects.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const isFocused = useIsFocused();
  const { storedState, storeState } = useSessionDraft(assignment, exerciseIndex);
  const [state, setState] = useState(() =>
    storedState ? restoreSessionState(storedState) : createStateFromForm(steps, form),
  );
  // Two events can arrive before the next render.
  const stateRef = useRef(state);

  function updateReport(update: SessionUpdate): void {
    for (const position of update.completedSets) updateSetDone(form, position, true);
    if (exerciseIndex === undefined && !hasRunResult(assignment.taskContent.kind)) {
      const activeSec = getActiveSec(update.state);
      form.setValue('durationSec', formatNumberField(activeSec, 'minutes'));
      form.setValue('measuredDurationSec', activeSec);
    }
  }

  function dispatchEvent(event: SessionEvent): void {
    const previousState = stateRef.current;
    if (previousState.status === 'finished') return;
    const update = applySessionEvent(steps, previousState, event, Date.now());
    stateRef.current = update.state;
    setState(update.state);
    if (update.completedSets.length > 0) updateReport(update);
    if (event !== 'tick' || update.cue || getActiveSec(update.state) !== getActiveSec(previousState))
      storeState(update.state);
    if (update.cue) onCue(update.cue, update.state);
  }

  const handleTick = useEffectEvent(() => dispatchEvent(isFocused ? 'tick' : 'pause'));
  const isTicking = state.status === 'ready' || state.status === 'running';
  useEffect(() => {
    if (!isTicking) return;
    const timer = setInterval(() => handleTick(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isTicking]);

  return { state, dispatchEvent };
}
