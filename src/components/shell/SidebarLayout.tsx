import { router, usePathname } from 'expo-router';
import { createContext, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { ActiveTeamContext } from '@/hooks/useActiveTeam';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { createStyles, getTint, LAYOUT, RADIUS, SPACING } from '@/theme';

import { TABS } from './tabs';
import { TeamHeader } from './TeamHeader';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const HasSidebarContext = createContext(false);

export function useHasSidebar(): boolean {
  return useContext(HasSidebarContext);
}

function Sidebar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const pathname = usePathname();
  const isTabRoute = TABS.some(({ href }) => href === pathname);
  return (
    <View role="tablist" aria-label={t('shell.navigation')} style={styles.sidebar}>
      {TABS.map(({ href, labelKey, icon, segments }) => {
        const isSelected = segments.some((segment) => segment === pathname.split('/')[1]);
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={href}
            role="tab"
            aria-selected={isSelected}
            onPress={() => (isTabRoute ? router.navigate(href) : router.dismissTo(href))}
            style={[styles.item, isSelected && styles.selectedItem]}
          >
            <Icon icon={icon} color={color} />
            <AppText variant={isSelected ? 'bodyBold' : 'body'} color={color}>
              {t(`shell.tabs.${labelKey}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** From 1024 px, keeps the team header and the sidebar around every screen. */
export function SidebarLayout({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const hasTeam = useContext(ActiveTeamContext) !== null;
  const hasSidebar = useIsWideLayout() && hasTeam;
  return (
    <HasSidebarContext value={hasSidebar}>
      {hasSidebar && <TeamHeader />}
      <View style={styles.body}>
        {hasSidebar && <Sidebar />}
        <View style={styles.content}>{children}</View>
      </View>
    </HasSidebarContext>
  );
}

const useStyles = createStyles((colors) => ({
  body: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
  sidebar: {
    width: LAYOUT.sidebarWidth,
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.md,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedItem: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
}));
