import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint, RADIUS, SPACING, useColors } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

/** A small label on its own tint. Not a control. */
export function Pill({
  label,
  color = 'accent',
  icon,
}: {
  label: string;
  color?: ColorName;
  icon?: IconComponent;
}) {
  const backgroundColor = getTint(useColors()[color]);
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <AppText variant="captionBold" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
