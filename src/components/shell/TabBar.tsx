import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { createStyles, LAYOUT, SPACING } from '@/theme';

import { TABS } from './tabs';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      aria-label={t('shell.navigation')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon icon={icon} color={color} size={22} />
            <AppText
              variant={isSelected ? 'captionBold' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`shell.tabs.${labelKey}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: LAYOUT.headerHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  indicator: { position: 'absolute', top: 0, width: '72%', height: 2, backgroundColor: colors.accent },
}));
