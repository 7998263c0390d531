import { View } from 'react-native';

import type { StatusCounts } from '@/logic/completionRate';
import { createStyles, RADIUS, useColors } from '@/theme';

const SEGMENT_STATUSES = ['done', 'late', 'missed'] as const;

/** The share of each status as one bar. Decorative: show the ratio as text beside it. */
export function RatioBar({ counts }: { counts: StatusCounts }) {
  const styles = useStyles();
  const colors = useColors();
  const statuses = SEGMENT_STATUSES.filter((status) => counts[status] > 0);
  return (
    <View aria-hidden style={styles.bar}>
      {statuses.map((status) => (
        <View key={status} style={{ flex: counts[status], backgroundColor: colors[status] }} />
      ))}
      {(counts.open > 0 || statuses.length === 0) && (
        <View style={[styles.remainder, { flex: Math.max(1, counts.open) }]} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 2, height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  remainder: { backgroundColor: colors.border },
}));
