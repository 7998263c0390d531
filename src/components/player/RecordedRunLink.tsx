import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';

import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';

import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function RecordedRunLink({ assignment: { runId, taskContent } }: { assignment: Assignment }) {
  const { t } = useTranslation();
  if (!runId) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Route} color={taskContent.kind} />}
        title={t('player.run.recordedTitle')}
        subtitle={t('player.run.recordedSubtitle')}
        onPress={() => router.navigate(`/runs/${runId}`)}
      />
    </ListCard>
  );
}
