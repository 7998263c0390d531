import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';
import type { Occurrence } from '@/logic/model/assignment';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoAssigneesState({ occurrence: { taskId, dueAt } }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const needsPlayers = useRoster().data?.players.length === 0;
  const isUpcoming = dueAt > useCurrentTime();
  return (
    <EmptyState icon={Users} title={t('results.noAssigneesTitle')} message={t('results.noAssigneesMessage')}>
      {needsPlayers && (
        <Button label={t('planner.empty.invitePlayers')} onPress={() => router.push('/roster/invite')} />
      )}
      {!needsPlayers && isUpcoming && (
        <Button label={t('results.choosePlayers')} onPress={() => router.push(`/tasks/${taskId}/edit`)} />
      )}
    </EmptyState>
  );
}
