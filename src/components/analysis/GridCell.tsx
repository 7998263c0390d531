import { StyleSheet, View } from 'react-native';

import { computeCompletionRate, countStatuses, getProgressRatio } from '@/logic/completionRate';
import type { DisplayStatus } from '@/logic/model/assignment';
import type { DatedResult } from '@/logic/results/datedResults';
import type { Period } from '@/logic/statistics/periods';
import { applyOpacity, getTint, RADIUS, useColors } from '@/theme';

import { StatusCell } from '../results/StatusCell';
import { AppText } from '../ui/AppText';

const MAX_HEIGHT = 26;
const MIN_WEEK_TEXT_WIDTH = 36;
export const GRID_STATUSES: readonly DisplayStatus[] = ['done', 'late', 'missed', 'open', 'excused'];
export const GOOD_RATE = 0.8;
export const FAIR_RATE = 0.5;

function getRateColor(rate: number): DisplayStatus {
  if (rate >= GOOD_RATE) return 'done';
  return rate >= FAIR_RATE ? 'late' : 'missed';
}

export type StatusNames = Record<DisplayStatus | 'notAssigned', string>;

interface GridCellProps {
  results: readonly DatedResult[];
  unit: Period['columnUnit'];
  columnName: string;
  /** Translated once by the grid, which has hundreds of cells. */
  statusNames: StatusNames;
  width: number;
  currentTimeMs: number;
}

/**
 * One player's day or week. A day shows its status, or completed over assigned tasks if their statuses
 * differ. A week shows the counts of its completion rate, as a fill level where they do not fit.
 */
export function GridCell({ results, unit, columnName, statusNames, width, currentTimeMs }: GridCellProps) {
  const colors = useColors();
  const height = Math.min(width, MAX_HEIGHT);
  const counts = countStatuses(results);
  const statuses = GRID_STATUSES.filter((status) => counts[status] > 0);
  const description = statuses.map((status) => `${counts[status]} ${statusNames[status]}`).join(', ');
  const accessibleName = `${columnName}: ${description || statusNames.notAssigned}`;
  const { rate, completedCount, totalCount } =
    unit === 'day' ? getProgressRatio(counts) : computeCompletionRate(results, currentTimeMs);
  const hasOneStatus = statuses.filter((status) => status !== 'excused').length === 1;
  if (rate === null || (unit === 'day' && hasOneStatus))
    return <StatusCell status={statuses[0]} size={height} accessibleName={accessibleName} />;

  const hasText = unit === 'day' || width >= MIN_WEEK_TEXT_WIDTH;
  const dayColor = counts.missed > 0 ? 'missed' : counts.open > 0 ? 'open' : 'done';
  const color = unit === 'day' ? dayColor : getRateColor(rate);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibleName}
      style={[
        hasText ? styles.textCell : styles.levelCell,
        { width: unit === 'day' ? height : width, height, backgroundColor: getTint(colors[color]) },
      ]}
    >
      {hasText ? (
        <AppText variant="figureSmall" color={color} numberOfLines={1} allowFontScaling={false}>
          {completedCount}/{totalCount}
        </AppText>
      ) : (
        <View
          style={{ height: Math.max(2, rate * height), backgroundColor: applyOpacity(colors[color], 0.75) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  textCell: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm },
  levelCell: { justifyContent: 'flex-end', borderRadius: RADIUS.sm / 2, overflow: 'hidden' },
});
