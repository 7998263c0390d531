import { router } from 'expo-router';
import { useMemo } from 'react';

import { useDraftReportReader } from '@/hooks/player/useReportForm';
import { saveRecordedRun } from '@/hooks/run/runActions';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDraft } from '@/hooks/useDraft';
import { useTranslation } from '@/hooks/useTranslation';
import { EMPTY_REPORT, noteSchema } from '@/logic/model/completion';
import type { Run } from '@/logic/model/run';
import {
  createRunDocuments,
  meetsTaskMinimum,
  MIN_TASK_RUN_METERS,
  MIN_TASK_RUN_SEC,
} from '@/logic/run/documents';
import { summarizeRun } from '@/logic/run/summary';
import type { LiveRun } from '@/recorder/runJournal';
import { getRunRecorder } from '@/store/liveRun';
import { requestConfirmation, showToast } from '@/store/overlays';
import { useIsOffline } from '@/store/syncState';

import { RouteCard } from './RouteCard';
import { RunReport } from './RunReport';
import { ShareRunButton, useCanShareRun } from './ShareRunButton';
import { Screen } from '../../shell/Screen';
import { EffortFields } from '../../task/EffortFields';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SpeedChartCard } from '../chart/SpeedChartCard';

type RunRating = Pick<Run, 'effort' | 'note'>;

function returnToTasks(): void {
  router.dismissTo('/');
}

export function UnsavedRunScreen({ liveRun: { session, state } }: { liveRun: LiveRun }) {
  const { t } = useTranslation();
  const { id: userId } = useCurrentUser();
  const isOffline = useIsOffline();
  // What the player entered in Task Detail before the run, such as ticked warm-up exercises.
  const baseReport = useDraftReportReader(session.assignment)() ?? session.assignment ?? EMPTY_REPORT;
  const [draftRating, setRating] = useDraft<RunRating>(`run:${session.runId}`);
  const rating = draftRating ?? { effort: baseReport.effort, note: baseReport.note };
  const summary = useMemo(() => summarizeRun(state), [state]);
  const isTooShort = session.assignment !== null && !meetsTaskMinimum(summary.metrics);
  const assignment = isTooShort ? null : session.assignment;
  const parsedNote = noteSchema.safeParse(rating.note);
  const documents = createRunDocuments(summary, {
    id: session.runId,
    userId,
    teamId: session.teamId,
    assignmentId: assignment?.id ?? null,
    taskTitle: assignment?.taskContent.title ?? null,
    effort: rating.effort,
    note: parsedNote.data ?? '',
  });
  const canShare = useCanShareRun(documents.run);

  async function saveRun(): Promise<void> {
    await saveRecordedRun(documents, assignment, baseReport);
    setRating(undefined);
  }

  async function saveAndLeave(): Promise<void> {
    await saveRun();
    returnToTasks();
    showToast({
      message: t(
        isOffline
          ? 'runSummary.savedOffline'
          : assignment
            ? 'runSummary.savedToTask'
            : 'runSummary.savedAsFreeRun',
      ),
      action: { label: t('runSummary.view'), onPress: () => router.navigate(`/runs/${session.runId}`) },
    });
  }

  async function discardRun(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('runSummary.discardConfirmation.title'),
      message: t('runSummary.discardConfirmation.message'),
      confirmLabel: t('runSummary.discardConfirmation.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    returnToTasks();
    await getRunRecorder().clearRun();
    setRating(undefined);
  }

  return (
    <Screen
      title={t('runSummary.title')}
      headerActions={<Button variant="dangerText" label={t('runSummary.discard')} onPress={discardRun} />}
      footer={
        <>
          {canShare && (
            <ShareRunButton
              run={documents.run}
              disabled={!parsedNote.success}
              onBeforeShare={saveRun}
              onShared={returnToTasks}
            />
          )}
          <Button fill label={t('common.save')} disabled={!parsedNote.success} onPress={saveAndLeave} />
        </>
      }
    >
      {isTooShort && (
        <Notice
          severity="warning"
          title={t('runSummary.tooShort.title')}
          message={t('runSummary.tooShort.message', {
            seconds: MIN_TASK_RUN_SEC,
            meters: MIN_TASK_RUN_METERS,
          })}
        />
      )}
      <RunReport
        run={documents.run}
        routeCard={<RouteCard route={summary.route} />}
        chartCard={<SpeedChartCard chart={summary.chart} />}
      >
        <EffortFields {...rating} onChange={(changes) => setRating({ ...rating, ...changes })} />
      </RunReport>
    </Screen>
  );
}
