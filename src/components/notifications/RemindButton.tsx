import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { remindPlayers } from '@/hooks/notifications/remindPlayers';
import type { Occurrence } from '@/logic/model/assignment';
import { listPendingPlayerIds } from '@/logic/notifications/reminders';

import { Button, IconButton } from '../ui/Button';

/** Renders nothing when nobody is left to remind. */
export function RemindButton({ occurrence, isIconOnly }: { occurrence: Occurrence; isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const playerCount = listPendingPlayerIds(occurrence).length;
  if (playerCount === 0) return null;
  const controlProps = {
    icon: BellRing,
    label: t('settings.remind.label', { count: playerCount }),
    onPress: () => remindPlayers(occurrence),
  };
  return isIconOnly ? (
    <IconButton {...controlProps} isOutlined color="accent" />
  ) : (
    <Button {...controlProps} variant="secondary" isCompact />
  );
}
