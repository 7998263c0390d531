import type { ColorName } from '@/theme';

import { AppText } from './AppText';
import { Column } from './Flex';

interface FigureProps {
  value: string;
  label: string;
  color?: ColorName;
  isLarge?: boolean;
  /** Large, with digits of equal width, for a value that changes while it is shown. */
  isCounter?: boolean;
  align?: 'left' | 'center';
  fill?: boolean;
}

/** A number over its caption. */
export function Figure({ value, label, color, isLarge, isCounter, align, fill }: FigureProps) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} gap="none" fill={fill}>
      <AppText
        variant={isCounter ? 'counter' : isLarge ? 'figureLarge' : 'figureMedium'}
        color={color}
        align={align}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" align={align}>
        {label}
      </AppText>
    </Column>
  );
}
