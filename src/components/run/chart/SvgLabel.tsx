import { Text, type TextAnchor } from 'react-native-svg';

import { type ColorName, TYPOGRAPHY, useColors } from '@/theme';

interface SvgLabelProps {
  x: number;
  /** The baseline. */
  y: number;
  textAnchor?: TextAnchor;
  color?: ColorName;
  children: string;
}

export function SvgLabel({ color = 'textSecondary', textAnchor = 'middle', ...textProps }: SvgLabelProps) {
  const { fontFamily, fontSize } = TYPOGRAPHY.figureSmall;
  return <Text {...textProps} {...{ textAnchor, fontFamily, fontSize }} fill={useColors()[color]} />;
}
