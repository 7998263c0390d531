import { router } from 'expo-router';

import { useRunSubject } from '@/hooks/run/useRunSubject';
import { useUnsavedRun } from '@/hooks/run/useUnsavedRun';
import { waitForRunCompletion } from '@/hooks/run/waitForRunCompletion';
import { useTranslation } from '@/hooks/useTranslation';
import { MIN_TASK_RUN_METERS, MIN_TASK_RUN_SEC } from '@/logic/run/documents';
import type { LiveRun } from '@/recorder/runJournal';
import { requestConfirmation, showToast } from '@/store/overlays';
import { useIsOffline } from '@/store/syncState';

import { RouteCard } from './RouteCard';
import { RunReport } from './RunReport';
import { ShareSubjectButton } from '../../feed/ShareSubjectButton';
import { Screen } from '../../shell/Screen';
import { EffortFields } from '../../task/EffortFields';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SpeedChartCard } from '../chart/SpeedChartCard';

function returnToTasks(): void {
  router.dismissTo('/');
}

export function UnsavedRunScreen({ liveRun }: { liveRun: LiveRun }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { run, summary, rating, hasLeftTeam, isTooShort, canSave, updateRating, saveRun, discardRun } =
    useUnsavedRun(liveRun);
  const runSubject = useRunSubject(run);

  async function describeSavedRun(): Promise<string> {
    if (isOffline) return t('runSummary.savedOffline');
    if (run.free) return t('runSummary.savedAsFreeRun');
    return t((await waitForRunCompletion(run)) ? 'runSummary.savedToTask' : 'runSummary.saved');
  }

  async function saveAndLeave(): Promise<void> {
    await saveRun();
    returnToTasks();
    showToast({
      message: await describeSavedRun(),
      action: { label: t('runSummary.view'), onPress: () => router.navigate(`/runs/${run.id}`) },
    });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('runSummary.discardConfirmation.title'),
      message: t('runSummary.discardConfirmation.message'),
      confirmLabel: t('runSummary.discardConfirmation.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    returnToTasks();
    await discardRun();
  }

  return (
    <Screen
      title={t('runSummary.title')}
      headerActions={<Button variant="dangerText" label={t('runSummary.discard')} onPress={confirmDiscard} />}
      footer={
        <>
          {runSubject && (
            <ShareSubjectButton
              {...runSubject}
              variant="secondary"
              disabled={!canSave}
              onBeforeShare={saveRun}
              onShared={returnToTasks}
            />
          )}
          <Button fill label={t('common.save')} disabled={!canSave} onPress={saveAndLeave} />
        </>
      }
    >
      {hasLeftTeam && (
        <Notice
          severity="warning"
          title={t('runSummary.leftTeam.title')}
          message={t('runSummary.leftTeam.message')}
        />
      )}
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
        run={run}
        routeCard={<RouteCard route={summary.route} />}
        chartCard={<SpeedChartCard chart={summary.chart} />}
      >
        <EffortFields {...rating} onChange={updateRating} />
      </RunReport>
    </Screen>
  );
}
