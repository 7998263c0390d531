import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet } from 'react-native';

import { useRunAccess } from '@/hooks/run/useRunAccess';
import { useTranslation } from '@/hooks/useTranslation';
import { computeLiveMetrics } from '@/logic/run/liveMetrics';
import type { LiveRun } from '@/recorder/runJournal';
import { getServices } from '@/services';
import { getRunRecorder } from '@/store/liveRun';
import { requestConfirmation } from '@/store/overlays';
import { SPACING } from '@/theme';

import { LiveMetricsCard } from './LiveMetricsCard';
import { RecorderHeader } from './RecorderHeader';
import { RunDial } from './RunDial';
import { Screen } from '../../shell/Screen';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { LocationNotice } from '../LocationNotice';

export function ActiveRunScreen({ run }: { run: LiveRun }) {
  const { t } = useTranslation();
  const { access, refreshAccess } = useRunAccess('read');
  const metrics = computeLiveMetrics(run.state);
  const isPaused = run.state.status === 'paused';

  async function resumeRun(): Promise<void> {
    // A permission that was granted once has expired by the next launch.
    if (run.isInterrupted) {
      const locationAccess = await getServices().locationSource.checkAccess('request');
      await refreshAccess();
      if (locationAccess !== 'granted') return;
    }
    await getRunRecorder().resumeRun();
  }

  async function finishRun(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('recorder.finishConfirmation.title'),
      message: t('recorder.finishConfirmation.message'),
      confirmLabel: t('recorder.finishConfirmation.confirm'),
      cancelLabel: t('recorder.finishConfirmation.cancel'),
    });
    if (isConfirmed) await getRunRecorder().finishRun();
  }

  return (
    <Screen
      footer={
        <>
          <Button
            icon={isPaused ? Play : Pause}
            label={t(isPaused ? 'recorder.resume' : 'recorder.pause')}
            onPress={isPaused ? resumeRun : () => getRunRecorder().pauseRun()}
            style={styles.control}
          />
          <Button
            variant="secondary"
            icon={Square}
            label={t('recorder.finish')}
            onPress={finishRun}
            style={styles.control}
          />
        </>
      }
    >
      <RecorderHeader run={run} isAutoPaused={metrics.isAutoPaused} />
      {access && access.location !== 'granted' && (
        <LocationNotice access={access.location} onSettingsOpened={refreshAccess} />
      )}
      {run.isInterrupted && <Notice severity="warning" message={t('recorder.interrupted')} />}
      {run.hasStorageError && <Notice severity="error" message={t('recorder.storageFull')} />}
      <RunDial run={run} metrics={metrics} />
      <LiveMetricsCard {...metrics} />
      {access?.background === 'unavailable' && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('recorder.access.backgroundUnavailable')}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, minHeight: 64, paddingHorizontal: SPACING.sm },
});
