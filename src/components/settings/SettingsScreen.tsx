import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';

import { useSignOut } from '@/hooks/settings/useSignOut';
import { updateCurrentUser, useCurrentUser } from '@/hooks/useCurrentUser';
import { useTranslation } from '@/hooks/useTranslation';
import { getServices } from '@/services';

import { AppearanceSection } from './AppearanceSection';
import { DownloadDataRow } from './DownloadDataRow';
import { NotificationSection } from './NotificationSection';
import { ProfileCard } from './ProfileCard';
import { RowIcon } from './RowIcon';
import { LogoMark } from '../shell/LogoMark';
import { Screen } from '../shell/Screen';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Row } from '../ui/Flex';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { routesVisibleToStaff } = useCurrentUser();
  const signOut = useSignOut();
  return (
    <Screen title={t('common.settings')}>
      <ProfileCard />
      <NotificationSection />
      <AppearanceSection />

      <Section title={t('settings.privacy.section')}>
        <ListCard>
          <SwitchRow
            leading={<RowIcon icon={Route} />}
            title={t('settings.privacy.routes')}
            subtitle={t(
              routesVisibleToStaff ? 'settings.privacy.routesVisible' : 'settings.privacy.routesHidden',
            )}
            isChecked={routesVisibleToStaff}
            onChange={(isChecked) => updateCurrentUser({ routesVisibleToStaff: isChecked })}
          />
          <ListRow
            leading={<RowIcon icon={ShieldCheck} />}
            title={t('settings.privacy.title')}
            onPress={() => router.navigate('/settings/privacy')}
          />
          <DownloadDataRow />
        </ListCard>
      </Section>

      <Section title={t('settings.feedback.section')}>
        <ListCard>
          <ListRow
            leading={<RowIcon icon={MessageSquare} />}
            title={t('settings.feedback.open')}
            subtitle={t('settings.feedback.openHint')}
            onPress={() => router.navigate('/settings/feedback')}
          />
        </ListCard>
      </Section>

      <Section title={t('settings.account')}>
        <Button variant="secondary" icon={LogOut} label={t('settings.signOut.label')} onPress={signOut} />
        <Button
          variant="danger"
          icon={UserX}
          label={t('settings.deletion.title')}
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </Section>

      <Row justify="center">
        <LogoMark size={20} />
        <AppText variant="caption" color="textSecondary">
          {t('settings.version', { version: getServices().installedApp.version })}
        </AppText>
      </Row>
    </Screen>
  );
}
