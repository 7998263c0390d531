import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { remindPlayers } from '@/hooks/notifications/remindPlayers';
import type { Occurrence } from '@/logic/model/assignment';
import { listPendingPlayerIds } from '@/logic/notifications/reminders';

import { Button } from '../ui/Button';

/** Renders nothing when nobody is left to remind. */
export function RemindButton({ occurrence, fill }: { occurrence: Occurrence; fill?: boolean }) {
  const { t } = useTranslation();
  const playerCount = listPendingPlayerIds(occurrence).length;
  if (playerCount === 0) return null;
  return (
    <Button
      variant="secondary"
      isCompact
      fill={fill}
      icon={BellRing}
      label={t('settings.remind.label', { count: playerCount })}
      onPress={() => remindPlayers(occurrence)}
    />
  );
}
