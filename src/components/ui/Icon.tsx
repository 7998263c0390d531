import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import { type ColorName, getTint, RADIUS, useColors } from '@/theme';

/** Import icons singly: `import Timer from 'lucide-react-native/icons/timer'`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the name. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'textSecondary', size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});

/** An icon on a rounded square of its own tint. */
export function IconTile({ icon, color = 'accent', size = 42 }: IconProps) {
  const backgroundColor = getTint(useColors()[color]);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: Math.min(RADIUS.md, size * 0.3),
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} color={color} size={Math.round(size * 0.48)} />
    </View>
  );
}
