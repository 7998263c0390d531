import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useRunAccess } from '@/hooks/run/useRunAccess';
import { useFormatter } from '@/hooks/useFormatter';
import { computeLiveMetrics, getGpsQuality, type LiveMetrics } from '@/logic/run/liveMetrics';
import type { LiveRun } from '@/recorder/runJournal';
import { getServices } from '@/services';
import { getRunRecorder } from '@/store/liveRun';
import { requestConfirmation } from '@/store/overlays';
import { SPACING } from '@/theme';

import { GpsPill } from './GpsPill';
import { RunDial } from './RunDial';
import { Screen } from '../../shell/Screen';
import { navigateBack } from '../../shell/ScreenHeader';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Row } from '../../ui/Flex';
import { Notice } from '../../ui/Notice';
import { Pill } from '../../ui/Pill';
import { LocationNotice } from '../LocationNotice';

/** The window width at which a large time with hours fits into half of the card. */
const MIN_WIDTH_FOR_HOURS = 375;

function StatusRow({ run: { session, state }, isAutoPaused }: { run: LiveRun; isAutoPaused: boolean }) {
  const { t } = useTranslation();
  const isMoving = state.status === 'recording' && !isAutoPaused;

  function toggleMute(): Promise<void> {
    getServices().speechOutput.stopSpeaking();
    return getRunRecorder().setMuted(!session.isMuted);
  }

  return (
    <Row gap="none" style={styles.statusRow}>
      <IconButton icon={ChevronDown} color="accent" label={t('recorder.minimize')} onPress={navigateBack} />
      <Row fill wrap gap="xs" justify="space-between">
        {isMoving ? (
          <Pill icon={CircleDot} color="danger" label={t('recorder.statuses.recording')} />
        ) : (
          <Pill
            icon={Pause}
            label={t(isAutoPaused ? 'recorder.statuses.autoPaused' : 'recorder.statuses.paused')}
          />
        )}
        <GpsPill quality={getGpsQuality(state.lastFix, state.currentTimeMs)} />
      </Row>
      <IconButton
        icon={session.isMuted ? VolumeX : Volume2}
        label={t(session.isMuted ? 'recorder.unmute' : 'recorder.mute')}
        onPress={toggleMute}
      />
    </Row>
  );
}

function LiveFigures({ elapsedSec, distanceM, paceSecPerKm, steps }: LiveMetrics) {
  const { t } = useTranslation();
  const { formatDuration, formatKilometers, formatNumber } = useFormatter();
  const isLarge = useWindowDimensions().width >= MIN_WIDTH_FOR_HOURS || elapsedSec < 3600;
  const figureProps = { fill: true, isLarge, align: 'center' } as const;
  return (
    <Card style={styles.figures}>
      <Row gap="none">
        <Figure {...figureProps} label={t('recorder.figures.time')} value={formatDuration(elapsedSec)} />
        <Figure {...figureProps} label={t('recorder.figures.distance')} value={formatKilometers(distanceM)} />
      </Row>
      <Row gap="none">
        <Figure
          {...figureProps}
          color="accent"
          label={t('recorder.figures.pace')}
          value={formatDuration(paceSecPerKm)}
        />
        <Figure {...figureProps} label={t('recorder.figures.steps')} value={formatNumber(steps)} />
      </Row>
    </Card>
  );
}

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
      <StatusRow run={run} isAutoPaused={metrics.isAutoPaused} />
      {access && access.location !== 'granted' && (
        <LocationNotice access={access.location} onSettingsOpened={refreshAccess} />
      )}
      {run.isInterrupted && <Notice severity="warning" message={t('recorder.interrupted')} />}
      {run.hasStorageError && <Notice severity="error" message={t('recorder.storageFull')} />}
      <RunDial run={run} metrics={metrics} />
      <LiveFigures {...metrics} />
      {access?.background === 'unavailable' && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('recorder.access.backgroundUnavailable')}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusRow: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm },
  figures: { paddingHorizontal: SPACING.xs },
  control: { flex: 1, minHeight: 64 },
});
