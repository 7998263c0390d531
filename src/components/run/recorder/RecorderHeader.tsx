import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pause from 'lucide-react-native/icons/pause';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { getGpsQuality } from '@/logic/run/liveMetrics';
import type { LiveRun } from '@/recorder/runJournal';
import { getServices } from '@/services';
import { getRunRecorder } from '@/store/liveRun';
import { SPACING } from '@/theme';

import { GpsPill } from './GpsPill';
import { navigateBack } from '../../shell/ScreenHeader';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/Flex';
import { Pill } from '../../ui/Pill';

export function RecorderHeader({
  run: { session, state },
  isAutoPaused,
}: {
  run: LiveRun;
  isAutoPaused: boolean;
}) {
  const { t } = useTranslation();
  const isMoving = state.status === 'recording' && !isAutoPaused;

  function toggleMute(): Promise<void> {
    getServices().speechOutput.stopSpeaking();
    return getRunRecorder().setMuted(!session.isMuted);
  }

  return (
    <Row gap="none" style={styles.header}>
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

const styles = StyleSheet.create({ header: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm } });
