import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';

import { useRoster } from '@/hooks/useRoster';
import { useTranslation } from '@/hooks/useTranslation';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoAssigneesState() {
  const { t } = useTranslation();
  const needsPlayers = useRoster().data?.players.length === 0;
  return (
    <EmptyState icon={Users} title={t('results.noAssigneesTitle')} message={t('results.noAssigneesMessage')}>
      {needsPlayers && (
        <Button label={t('planner.empty.invitePlayers')} onPress={() => router.push('/roster/invite')} />
      )}
    </EmptyState>
  );
}
