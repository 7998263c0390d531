import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';

import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';

/** A screen footer that opens the Task Editor with one player selected. */
export function AssignTaskButton({ playerId }: { playerId: string }) {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  return (
    <Row fill justify="flex-end">
      <Button
        fill={!isWideLayout}
        icon={Plus}
        label={t('analysis.player.assignTask')}
        onPress={() => router.push(`/tasks/new?playerId=${playerId}`)}
      />
    </Row>
  );
}
