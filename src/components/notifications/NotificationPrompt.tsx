import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useDraft } from '@/hooks/useDraft';
import { useAppStatus } from '@/store/appStatus';
import { requestNotificationPermission, useNotificationState } from '@/store/notifications';

import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { IconTile } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const MIN_WIDTH_WITH_ICON = 375;

/** Explains what notifications are for before the system asks. Renders nothing once it is answered. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { isStaff } = useActiveTeam();
  const hasRoomForIcon = useWindowDimensions().width >= MIN_WIDTH_WITH_ICON;
  const isUndetermined = useNotificationState((state) => state.permission === 'undetermined');
  const hasPushGateway = useAppStatus((state) => state.hasPushGateway);
  const [isDismissed, setIsDismissed] = useDraft<boolean>('isNotificationPromptDismissed');
  // Staff have no reminders, so without push there is nothing to notify them of.
  if (!isUndetermined || isDismissed || (isStaff && !hasPushGateway)) return null;

  const audience = isStaff ? 'staff' : 'player';
  return (
    <Card isPadded={false}>
      <ListRow
        leading={hasRoomForIcon && <IconTile icon={BellRing} />}
        title={t(`settings.prompt.${audience}Title`)}
        subtitle={t(`settings.prompt.${audience}Message`)}
        action={
          <Row gap="none">
            <Button
              variant="text"
              label={t('settings.prompt.enable')}
              accessibleName={t('settings.notifications.enable')}
              onPress={requestNotificationPermission}
            />
            <IconButton icon={X} label={t('settings.prompt.later')} onPress={() => setIsDismissed(true)} />
          </Row>
        }
      />
    </Card>
  );
}
