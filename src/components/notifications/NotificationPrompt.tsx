import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useDraft } from '@/hooks/useDraft';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppStatus } from '@/store/appStatus';
import { requestNotificationPermission, useNotificationState } from '@/store/notifications';

import { PromptCard } from '../ui/PromptCard';

/** Explains what notifications are for before the system asks. Once it is answered, it renders `nextPrompt`. */
export function NotificationPrompt({ nextPrompt }: { nextPrompt?: ReactNode }) {
  const { t } = useTranslation();
  const { isStaff } = useActiveTeam();
  const isUndetermined = useNotificationState((state) => state.permission === 'undetermined');
  const hasPushGateway = useAppStatus((state) => state.hasPushGateway);
  const [isDismissed, setIsDismissed] = useDraft<boolean>('isNotificationPromptDismissed');
  // Staff have no reminders, so without push there is nothing to notify them of.
  if (!isUndetermined || isDismissed || (isStaff && !hasPushGateway)) return nextPrompt;

  const audience = isStaff ? 'staff' : 'player';
  return (
    <PromptCard
      icon={BellRing}
      title={t(`settings.prompt.${audience}Title`)}
      message={t(`settings.prompt.${audience}Message`)}
      action={{
        label: t('settings.prompt.enable'),
        accessibleName: t('settings.notifications.enable'),
        onPress: requestNotificationPermission,
      }}
      dismissLabel={t('settings.prompt.later')}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
