import { applyRunEvents, createRunState, type RunState } from '@/logic/run/engine';
import type { Announcement, RunEvent } from '@/logic/run/events';

import type { RunSession, RunStorage } from './runStorage';

/** Without fixes, a tick is stored this often, so that a crash loses little of the elapsed time. */
const TICK_STORAGE_INTERVAL_MS = 5000;

export interface LiveRun {
  session: RunSession;
  state: RunState;
  /** True while the run is paused because the app had stopped recording. */
  isInterrupted: boolean;
  /** True while some events are only in memory. */
  hasStorageError: boolean;
}

export interface RunObserver {
  onRunChanged(run: LiveRun | null): void;
  /** Must not block: it is called inside the background task. */
  onAnnouncement(announcement: Announcement): void;
  onError(error: unknown): void;
}

export type RunJournal = ReturnType<typeof createRunJournal>;

/** One run's state, rebuilt from `storedEvents` and kept in step with its events in `storage`. */
export function createRunJournal(
  session: RunSession,
  storedEvents: readonly RunEvent[],
  storage: RunStorage,
  observer: RunObserver,
) {
  const initialState = createRunState(session.startedAt, session.assignment?.taskContent.runPlan ?? null);
  const { state: storedState } = applyRunEvents(initialState, storedEvents);
  let run: LiveRun = { session, state: storedState, isInterrupted: false, hasStorageError: false };
  let unstoredEvents: RunEvent[] = [];
  let storedTimeMs = storedState.currentTimeMs;

  function updateRun(changes: Partial<LiveRun>): void {
    run = { ...run, ...changes };
    observer.onRunChanged(run);
  }

  /** Resolves to false on a full disk, which does not stop the run: the events are tried again with the next ones. */
  async function storeEvents(events: readonly RunEvent[], currentTimeMs: number): Promise<boolean> {
    unstoredEvents = unstoredEvents.concat(events);
    try {
      await storage.appendEvents(session.runId, unstoredEvents);
      unstoredEvents = [];
      storedTimeMs = currentTimeMs;
      return true;
    } catch (error) {
      if (!run.hasStorageError) observer.onError(error);
      return false;
    }
  }

  return {
    getRun: () => run,
    updateRun,

    async recordEvents(events: readonly RunEvent[]): Promise<void> {
      const { state, announcements } = applyRunEvents(run.state, events);
      if (!run.session.isMuted)
        announcements.forEach((announcement) => observer.onAnnouncement(announcement));
      // A stored tick keeps a replay from repeating the announcement that it caused.
      const shouldStore =
        announcements.length > 0 ||
        events.some(({ type }) => type !== 'tick') ||
        state.currentTimeMs - storedTimeMs >= TICK_STORAGE_INTERVAL_MS;
      const hasStorageError = shouldStore
        ? !(await storeEvents(events, state.currentTimeMs))
        : run.hasStorageError;
      updateRun({ state, hasStorageError });
    },
  };
}
