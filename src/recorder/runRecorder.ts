import { createSerialRunner } from '@/logic/async';
import { AppError } from '@/logic/errors';
import type { GpsFix, RunEvent } from '@/logic/run/events';
import { listStepBoundaries } from '@/logic/run/summary';
import type { LocationSource, StepCounter } from '@/services/run';

import { createRunJournal, type RunJournal, type RunObserver } from './runJournal';
import type { RunSession, RunStorage } from './runStorage';

const TICK_INTERVAL_MS = 500;
const STEP_READ_INTERVAL_MS = 2000;
/** A stored run whose last event is older than this is paused at that event. */
const MAX_GAP_AT_LAUNCH_MS = 10_000;
/** Longer, because a runner whose phone is locked would not notice the pause. */
const MAX_GAP_IN_BACKGROUND_MS = 300_000;

interface RunRecorderOptions extends RunObserver {
  storage: RunStorage;
  locationSource: LocationSource;
  stepCounter: StepCounter;
  getNotification(): { title: string; body: string };
}

export type RunRecorder = ReturnType<typeof createRunRecorder>;

/** Records one user's run. It needs no React tree, and no timers as long as fixes arrive. */
export function createRunRecorder(options: RunRecorderOptions) {
  const { storage, locationSource, stepCounter, getNotification, onRunChanged, onError } = options;
  const runSerially = createSerialRunner();
  /** undefined until the storage has been read. */
  let currentJournal: RunJournal | null | undefined;
  let tickTimer: ReturnType<typeof setInterval> | undefined;
  let stepsReadAt = 0;
  let isClosed = false;

  function startPolling(): void {
    stepsReadAt = 0;
    stepCounter.startCounting();
    tickTimer ??= setInterval(() => void handleFixes([]), TICK_INTERVAL_MS);
  }

  async function startSensors(): Promise<void> {
    await locationSource.startUpdates(handleFixes, getNotification());
    startPolling();
  }

  async function stopSensors(): Promise<void> {
    clearInterval(tickTimer);
    tickTimer = undefined;
    stepCounter.stopCounting();
    await locationSource.stopUpdates().catch(onError);
  }

  async function restoreJournal(maxGapMs: number): Promise<RunJournal | null> {
    const storedRun = await storage.readRun();
    const journal = storedRun && createRunJournal(storedRun.session, storedRun.events, storage, options);
    const state = journal?.getRun().state;
    const isStillRecording =
      state?.status === 'recording' &&
      locationSource.getCurrentTimeMs() - state.currentTimeMs <= maxGapMs &&
      (await locationSource.hasStartedUpdates());
    // The task's registration outlives the process, so updates can be running with no run to record.
    if (isStillRecording) startPolling();
    else await stopSensors();
    if (journal && state?.status === 'recording' && !isStillRecording) {
      await journal.recordEvents([{ type: 'pause', t: state.currentTimeMs }]);
      journal.updateRun({ isInterrupted: true });
    }
    onRunChanged(journal?.getRun() ?? null);
    // The app can be closed before the events of the previous run are deleted.
    storage.deleteOrphanedEvents().catch(onError);
    return journal;
  }

  function runWithJournal(
    operation: (journal: RunJournal | null) => Promise<unknown>,
    maxGapMs = MAX_GAP_AT_LAUNCH_MS,
  ): Promise<void> {
    return runSerially(async () => {
      if (isClosed) return;
      if (currentJournal === undefined) currentJournal = await restoreJournal(maxGapMs);
      await operation(currentJournal);
    });
  }

  /** Records `fixes`, the step readings that are due, and then an event of `type` at the current time. */
  async function advanceRun(
    journal: RunJournal | null,
    type: 'tick' | 'pause' | 'resume' | 'finish',
    fixes: readonly GpsFix[] = [],
  ): Promise<void> {
    if (!journal || journal.getRun().state.status === 'finished') return;
    const t = locationSource.getCurrentTimeMs();
    const events = fixes.map((fix): RunEvent => ({ type: 'fix', t, fix }));
    if (type !== 'tick' || t - stepsReadAt >= STEP_READ_INTERVAL_MS) {
      stepsReadAt = t;
      const samples = await stepCounter.readSamples(journal.getRun().state.startedAt, t).catch(onError);
      if (samples?.length) events.push({ type: 'steps', t, samples });
    }
    await journal.recordEvents(fixes.length > 0 ? events : [...events, { type, t }]);

    const { state } = journal.getRun();
    if (state.status !== 'finished') return;
    await stopSensors();
    const history = await stepCounter.readHistory(listStepBoundaries(state));
    if (history) await journal.recordEvents([{ type: 'stepHistory', t, samples: history }]);
  }

  function handleFixes(fixes: GpsFix[]): Promise<void> {
    return runWithJournal((journal) => advanceRun(journal, 'tick', fixes), MAX_GAP_IN_BACKGROUND_MS).catch(
      onError,
    );
  }

  return {
    handleFixes,

    /** Call it in the foreground. A run that is still being recorded gets its foreground service back. */
    restoreRun: () =>
      runWithJournal(async (journal) => {
        if (journal?.getRun().state.status === 'recording') await startSensors().catch(onError);
      }),

    /** Does nothing while another run is active or unsaved. */
    startRun: (fields: Omit<RunSession, 'startedAt' | 'isMuted'>) =>
      runWithJournal(async (journal) => {
        if (journal) return;
        await startSensors();
        const session = { ...fields, startedAt: locationSource.getCurrentTimeMs(), isMuted: false };
        await storage.writeSession(session).catch(async (error: unknown) => {
          await stopSensors();
          throw new AppError('storageFull', 'Failed to insert the run into run_sessions', { cause: error });
        });
        currentJournal = createRunJournal(session, [], storage, options);
        await advanceRun(currentJournal, 'tick');
      }),

    /** Location updates continue, since they could not be started again from the background. */
    pauseRun: () => runWithJournal((journal) => advanceRun(journal, 'pause')),

    resumeRun: () =>
      runWithJournal(async (journal) => {
        if (journal?.getRun().state.status !== 'paused') return;
        if (tickTimer === undefined) await startSensors();
        journal.updateRun({ isInterrupted: false });
        await advanceRun(journal, 'resume');
      }),

    finishRun: () => runWithJournal((journal) => advanceRun(journal, 'finish')),

    setMuted: (isMuted: boolean) =>
      runWithJournal(async (journal) => {
        if (!journal) return;
        journal.updateRun({ session: { ...journal.getRun().session, isMuted } });
        await storage.writeSession(journal.getRun().session).catch(onError);
      }),

    /** Deletes the run from the device, once it is in the upload queue or has been discarded. */
    clearRun: () =>
      runWithJournal(async (journal) => {
        if (!journal) return;
        await stopSensors();
        await storage.deleteSession(journal.getRun().session.runId);
        currentJournal = null;
        onRunChanged(null);
        storage.deleteOrphanedEvents().catch(onError);
      }),

    /** Stops recording and leaves the stored run as it is. */
    closeRecorder(): Promise<void> {
      isClosed = true;
      return runSerially(stopSensors);
    },
  };
}
