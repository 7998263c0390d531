import { create } from 'zustand';

import { getFormatter, getLanguage, i18n } from '@/i18n';
import { describeAnnouncement } from '@/i18n/describeAnnouncement';
import type { LiveRun } from '@/recorder/runJournal';
import { createRunRecorder, type RunRecorder } from '@/recorder/runRecorder';
import { createRunStorage } from '@/recorder/runStorage';
import { getServices } from '@/services';
import { getDatabase } from '@/sync/database';

import { getSession, useSessionState } from './session';

/** Mirrors the recorder. `run` is undefined until the storage has been read, and null if it holds no run. */
export const useLiveRunState = create<{ run: LiveRun | null | undefined }>(() => ({ run: undefined }));

let recorder: RunRecorder | null = null;

useSessionState.subscribe(({ session }, { session: previousSession }) => {
  if (session === previousSession) return;
  void recorder?.closeRecorder();
  recorder = null;
  useLiveRunState.setState({ run: undefined });
});

/** The signed-in user's recorder. */
export function getRunRecorder(): RunRecorder {
  const session = getSession();
  const { locationSource, stepCounter, speechOutput, crashReporter } = getServices();
  return (recorder ??= createRunRecorder({
    storage: createRunStorage(session.userId, getDatabase),
    locationSource,
    stepCounter,
    getNotification: () => ({
      title: i18n.t('recorder.notification.title'),
      body: i18n.t('recorder.notification.body'),
    }),
    onRunChanged(run) {
      if (useSessionState.getState().session === session) useLiveRunState.setState({ run });
    },
    onAnnouncement: (announcement) =>
      speechOutput.speakText(describeAnnouncement(announcement, i18n.t, getFormatter()), getLanguage()),
    onError: crashReporter.reportError,
  }));
}

/** Call it from the entry file: when the system starts the app to deliver fixes, no route is mounted. */
export function defineLocationTask(): void {
  const { locationSource } = getServices();
  locationSource.defineBackgroundTask((fixes) =>
    useSessionState.getState().session ? getRunRecorder().handleFixes(fixes) : locationSource.stopUpdates(),
  );
}

/** True from the start of a run until it is saved or discarded. */
export function useHasActiveRun(): boolean {
  return useLiveRunState((state) => Boolean(state.run));
}

/** The id of the assignment's run while that is finished but neither saved nor discarded. */
export function useUnsavedRunId(assignmentId: string): string | null {
  return useLiveRunState(({ run }) =>
    run?.state.status === 'finished' && run.session.assignment?.id === assignmentId
      ? run.session.runId
      : null,
  );
}
