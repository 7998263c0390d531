import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Play from 'lucide-react-native/icons/play';

import { useGpsPreview } from '@/hooks/run/useGpsPreview';
import { useRunAccess } from '@/hooks/run/useRunAccess';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';
import { expandIntervals } from '@/logic/runPlan';
import { getRunRecorder } from '@/store/liveRun';

import { AccessNotices } from './AccessNotices';
import { GpsPill } from './GpsPill';
import { RunInstructionsCard } from './RunInstructionsCard';
import { Screen } from '../../shell/Screen';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/Flex';

const CENTER_STYLE = { flexGrow: 1 };

/** Asks for the permissions and shows the plan and the signal. `assignment` is null for a free run. */
export function RunStartScreen({ assignment }: { assignment: Assignment | null }) {
  const { t } = useTranslation();
  const { teamId } = useActiveTeam();
  const { access, refreshAccess } = useRunAccess('request');
  const canStart = access?.location === 'granted';
  const gpsQuality = useGpsPreview(useIsFocused() && canStart);
  const plan = assignment?.taskContent.runPlan;
  const hasIntervals = plan ? expandIntervals(plan).length > 0 : false;

  return (
    <Screen
      title={assignment?.taskContent.title ?? t('recorder.freeRun')}
      footer={
        <Column fill gap="sm">
          {canStart && (
            <Row justify="center">
              <GpsPill quality={gpsQuality} />
            </Row>
          )}
          <Button
            icon={Play}
            label={t('recorder.start')}
            disabled={!canStart}
            onPress={() => getRunRecorder().startRun({ runId: randomUUID(), teamId, assignment })}
          />
        </Column>
      }
    >
      {access && <AccessNotices access={access} onSettingsOpened={refreshAccess} />}
      {assignment && <RunInstructionsCard taskContent={assignment.taskContent} />}
      {canStart && (
        <Column justify="center" style={CENTER_STYLE}>
          <EmptyState
            icon={Footprints}
            title={t('recorder.ready.title')}
            message={t(hasIntervals ? 'recorder.ready.intervalHint' : 'recorder.ready.kilometerHint')}
          >
            <AppText variant="caption" color="textSecondary" align="center">
              {t('recorder.ready.signalHint')}
            </AppText>
          </EmptyState>
        </Column>
      )}
    </Screen>
  );
}
