import { Fragment } from 'react';
import { View } from 'react-native';

import type { RunPlan } from '@/logic/model/taskContent';
import { estimateWorkSec, expandIntervals } from '@/logic/runPlan';
import { createStyles, SPACING } from '@/theme';

const DENSE_INTERVAL_COUNT = 12;

/** Work and rest intervals to scale; nothing for a continuous run. Decorative: show `describeRunPlan` beside it. */
export function RunPlanBar({ plan }: { plan: RunPlan }) {
  const styles = useStyles();
  const blocks = expandIntervals(plan);
  // A single block would look like a full progress bar.
  if (blocks.length < 2) return null;
  return (
    <View aria-hidden style={[styles.bar, { gap: blocks.length > DENSE_INTERVAL_COUNT ? 1 : 3 }]}>
      {blocks.map((block, index) => (
        <Fragment key={index}>
          <View style={[styles.work, { flex: estimateWorkSec(block) }]} />
          {block.restSec > 0 && <View style={[styles.rest, { flex: block.restSec }]} />}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-end' },
  work: { height: SPACING.xl, borderRadius: SPACING.xs, backgroundColor: colors.run },
  rest: { height: SPACING.sm, borderRadius: SPACING.xs, backgroundColor: colors.border },
}));
