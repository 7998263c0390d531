import { Text, type TextProps } from 'react-native';

import { mapValues } from '@/logic/objects';
import { type ColorName, createStyles, type TextVariant, TYPOGRAPHY } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the free space of a row. */
  fill?: boolean;
}

const LARGE_FONT_SIZE = 22;

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...textProps
}: AppTextProps) {
  const styles = useStyles();
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={TYPOGRAPHY[variant].fontSize >= LARGE_FONT_SIZE ? 1.2 : 2}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        colorStyles[color],
        align && styles[align],
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const useStyles = createStyles(() => ({
  ...TYPOGRAPHY,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  fill: { flex: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));

const useColorStyles = createStyles((colors) => mapValues(colors, (color) => ({ color })));
