import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useTranslation } from '@/hooks/useTranslation';
import { createStyles, LAYOUT, SPACING } from '@/theme';

import { LogoMark } from './LogoMark';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function TeamHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const { team } = useActiveTeam();
  return (
    <Row
      justify="space-between"
      style={[styles.header, { paddingTop: topInset, height: LAYOUT.headerHeight + topInset }]}
    >
      <Touchable
        aria-label={t('shell.switchTeam', { teamName: team.name })}
        onPress={() => router.navigate('/teams')}
        style={styles.switcher}
      >
        <LogoMark size={40} />
        <AppText variant="titleSmall" numberOfLines={1}>
          {team.name}
        </AppText>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <IconButton icon={Settings} label={t('common.settings')} onPress={() => router.navigate('/settings')} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  switcher: {
    minHeight: LAYOUT.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
}));
