import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useDraft } from '@/hooks/useDraft';
import { useAppStatus } from '@/store/appStatus';
import { requestNotificationPermission, useNotificationState } from '@/store/notifications';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconTile } from '../ui/Icon';

/** Explains what notifications are for before the system asks. Renders nothing once it is answered. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { isStaff } = useActiveTeam();
  const isUndetermined = useNotificationState((state) => state.permission === 'undetermined');
  const hasPushGateway = useAppStatus((state) => state.hasPushGateway);
  const [isDismissed, setIsDismissed] = useDraft<boolean>('isNotificationPromptDismissed');
  // Staff have no reminders, so without push there is nothing to notify them of.
  if (!isUndetermined || isDismissed || (isStaff && !hasPushGateway)) return null;

  const audience = isStaff ? 'staff' : 'player';
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={BellRing} />
        <Column fill gap="none">
          <AppText variant="bodyBold">{t(`settings.prompt.${audience}Title`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`settings.prompt.${audience}Message`)}
          </AppText>
        </Column>
      </Row>
      <Row justify="flex-end" wrap>
        <Button
          variant="subtleText"
          label={t('settings.prompt.later')}
          onPress={() => setIsDismissed(true)}
        />
        <Button
          variant="secondary"
          isCompact
          label={t('settings.notifications.enable')}
          onPress={requestNotificationPermission}
        />
      </Row>
    </Card>
  );
}
