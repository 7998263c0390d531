import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';

import { useTranslation } from '@/hooks/useTranslation';

import { IconLine } from './IconLine';
import { RowIcon } from './RowIcon';
import { Screen } from '../shell/Screen';
import { navigateBack } from '../shell/ScreenHeader';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';

const AUDIENCES = [
  { name: 'teammates', icon: Users },
  { name: 'staff', icon: ClipboardList },
  { name: 'lockScreen', icon: Smartphone },
  { name: 'makers', icon: Server },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')} onBack={() => navigateBack('/settings')}>
      <AppText color="textSecondary">{t('settings.privacy.introduction')}</AppText>
      {AUDIENCES.map(({ name, icon }) => (
        <Card key={name}>
          <Row gap="md">
            <RowIcon icon={icon} />
            <AppText role="heading" aria-level={2} variant="heading" fill>
              {t(`settings.privacy.${name}.title`)}
            </AppText>
          </Row>
          <IconLine icon={Eye} color="accent" text={t(`settings.privacy.${name}.visible`)} />
          <IconLine icon={EyeOff} color="done" text={t(`settings.privacy.${name}.hidden`)} />
        </Card>
      ))}
      <AppText color="textSecondary">{t('settings.privacy.afterLeaving')}</AppText>
    </Screen>
  );
}
