import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { useFormatter } from '@/hooks/useFormatter';
import { useIsUploadPending } from '@/hooks/usePendingWrites';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/i18n/describeTask';
import type { Run } from '@/logic/model/run';
import { getRunPath } from '@/logic/paths';
import { computeRunPace } from '@/logic/statistics/runTotals';

import { KindTile } from '../task/KindLabel';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';

interface RunRowProps {
  run: Run;
  currentTimeMs: number;
  /** Replaces the run's title and icon in a list of several players. */
  runnerName?: string;
}

export function RunRow({ run, currentTimeMs, runnerName }: RunRowProps) {
  const { t } = useTranslation();
  const { formatDay, formatDistance, formatDuration } = useFormatter();
  const isUploadPending = useIsUploadPending(getRunPath(run.id));
  const paceSecPerKm = computeRunPace(run);
  return (
    <ListRow
      title={runnerName ?? run.taskTitle ?? t('recorder.freeRun')}
      leading={runnerName ? <Avatar name={runnerName} size={42} /> : <KindTile kind="run" />}
      subtitle={
        <Column gap="xs" align="flex-start">
          <AppText variant="caption" color="textSecondary">
            {joinParts([
              formatDay(run.startedAt, currentTimeMs),
              formatDistance(run.distanceM),
              paceSecPerKm && t('units.pace', { value: formatDuration(paceSecPerKm) }),
            ])}
          </AppText>
          {isUploadPending && <Pill icon={CloudUpload} label={t('common.waitingForUpload')} />}
        </Column>
      }
      onPress={() => router.push(`/runs/${run.id}`)}
    />
  );
}
