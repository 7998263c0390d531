import ArrowDown from 'lucide-react-native/icons/arrow-down';

import { useTranslation } from '@/hooks/useTranslation';

import { PillButton } from '../ui/PillButton';

export function OverduePill({ count, onPress }: { count: number; onPress(): void }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <PillButton
      color="missed"
      icon={ArrowDown}
      label={t('player.overdueCount', { count })}
      onPress={onPress}
    />
  );
}
