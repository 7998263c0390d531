import { StyleSheet, View, type ViewProps } from 'react-native';

import { mapValues } from '@/logic/objects';
import { SPACING, type SpacingName } from '@/theme';

// A browser applies a style sheet's entries as classes, which is faster than inline styles.
const GAP_STYLES = StyleSheet.create(mapValues(SPACING, (gap) => ({ gap })));
const ALIGN_STYLES = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});
const JUSTIFY_STYLES = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  'space-around': { justifyContent: 'space-around' },
  'flex-end': { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});

interface FlexProps extends ViewProps {
  gap?: SpacingName;
  align?: keyof typeof ALIGN_STYLES;
  justify?: keyof typeof JUSTIFY_STYLES;
  /** Takes the parent's free space. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...viewProps }: FlexProps) {
  return (
    <View
      {...viewProps}
      style={[
        GAP_STYLES[gap],
        align && ALIGN_STYLES[align],
        justify && JUSTIFY_STYLES[justify],
        fill && styles.fill,
        style,
      ]}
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
  return <Column {...flexProps} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
