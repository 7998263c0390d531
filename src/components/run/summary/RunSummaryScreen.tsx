import { Redirect } from 'expo-router';

import { useRunDetails, useRunnerName, useSavedRun } from '@/hooks/run/useSavedRun';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useTranslation } from '@/hooks/useTranslation';
import type { Run } from '@/logic/model/run';
import { useLiveRunState } from '@/store/liveRun';

import { OwnRunScreen } from './OwnRunScreen';
import { SavedRunReport } from './SavedRunReport';
import { UnsavedRunScreen } from './UnsavedRunScreen';
import { Screen } from '../../shell/Screen';
import { RECORDER_PATH } from '../navigation';
import { RunFallbackScreen } from '../RunFallbackScreen';

function StaffRunScreen({ run }: { run: Run }) {
  const { t } = useTranslation();
  return (
    <Screen title={useRunnerName(run) ?? t('task.kinds.run')}>
      <SavedRunReport run={run} {...useRunDetails(run)} />
    </Screen>
  );
}

function SavedRunScreen({ runId }: { runId: string }) {
  const { id: userId } = useCurrentUser();
  const result = useSavedRun(runId);
  const run = result.data;
  if (run) return run.userId === userId ? <OwnRunScreen run={run} /> : <StaffRunScreen run={run} />;
  return <RunFallbackScreen result={result} />;
}

export function RunSummaryScreen({ runId }: { runId: string }) {
  const liveRun = useLiveRunState(({ run }) => run && (run.session.runId === runId ? run : null));
  if (liveRun === null) return <SavedRunScreen runId={runId} />;
  if (liveRun?.state.status === 'finished') return <UnsavedRunScreen liveRun={liveRun} />;
  if (liveRun) return <Redirect href={RECORDER_PATH} />;
  return <RunFallbackScreen />;
}
