import BellRing from 'lucide-react-native/icons/bell-ring';

import { remindPlayers } from '@/hooks/notifications/remindPlayers';
import { usePendingPlayerCount } from '@/hooks/notifications/usePendingPlayerCount';
import { useTranslation } from '@/hooks/useTranslation';
import type { Occurrence } from '@/logic/model/assignment';

import { Button } from '../ui/Button';

/** Renders nothing when nobody is left to remind. */
export function RemindButton({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const playerCount = usePendingPlayerCount(occurrence);
  if (playerCount === 0) return null;
  return (
    <Button
      variant="secondary"
      isCompact
      icon={BellRing}
      label={t('settings.remind.label', { count: playerCount })}
      onPress={() => remindPlayers(occurrence)}
    />
  );
}
