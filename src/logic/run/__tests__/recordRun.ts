import { STARTED_AT } from '@test/support/runFixes';

import { applyRunEvent, createRunState } from '../engine';
import { summarizeRun } from '../summary';

export function buildEvent(type, second, fields = {}) {
  return { type, t: STARTED_AT + second * 1000, ...fields };
}

/** Applies `inputs`, each an event or a fix that arrives on time, and finishes the run at the last of them. */
export function recordRun(inputs, plan = null) {
  let state = createRunState(STARTED_AT, plan);
  const announcements = [];
  for (const input of inputs) {
    const transition = applyRunEvent(state, input.type ? input : { type: 'fix', t: input.t, fix: input });
    state = transition.state;
    const second = (input.t - STARTED_AT) / 1000;
    announcements.push(...transition.announcements.map((announcement) => ({ second, ...announcement })));
  }
  const finishedState = applyRunEvent(state, { type: 'finish', t: state.currentTimeMs }).state;
  return { state, announcements, ...summarizeRun(finishedState) };
}
