import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type SpacingName } from '@/theme';

interface FlexProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's free space. */
  fill?: boolean;
}

const FILL_STYLE = { flex: 1 };

export function Column({ gap = 'md', align, justify, fill, style, ...viewProps }: FlexProps) {
  return (
    <View
      {...viewProps}
      style={[{ gap: SPACING[gap], alignItems: align, justifyContent: justify }, fill && FILL_STYLE, style]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...flexProps
}: FlexProps & { wrap?: boolean }) {
  return (
    <Column
      {...flexProps}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
