import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { describeMetricName } from '@/i18n/describeMetric';
import { describeShortHeading } from '@/i18n/describeResult';
import { getInitialDirection } from '@/logic/results/resultSorting';
import type { ResultSummary } from '@/logic/results/resultSummary';
import type { SortOrder } from '@/logic/results/sortOrder';
import { SPACING } from '@/theme';

import { COLUMN_WIDTHS, type MetricColumn, type PlayerColumns } from './playerColumns';
import { SortButton } from './SortButton';
import { RepetitionHeader } from '../grids/RepetitionCell';
import { SortableHeader } from '../SortableHeader';

interface PlayersHeaderProps {
  columns: PlayerColumns;
  summary: ResultSummary;
  sortOrder: SortOrder;
  onSort(sortOrder: SortOrder): void;
}

export function PlayersHeader({ columns, summary, ...sortProps }: PlayersHeaderProps) {
  const { t } = useTranslation();
  const { isWide, nameWidth, secondaryColumns, keyColumn, hasRepetitions, hasRunLinks } = columns;
  const repetitionCount = summary.intervalBlocks.length;

  // The effort label is wider than its values. It is the first metric, so it can extend to the left.
  const renderMetricHeader = ({ metric, width }: MetricColumn) => (
    <SortableHeader
      key={metric.id}
      {...sortProps}
      columnId={metric.id}
      label={describeShortHeading(metric, t)}
      columnName={describeMetricName(metric, t)}
      initialDirection={getInitialDirection(metric)}
      align="right"
      style={{
        paddingLeft: metric.key === 'test' ? SPACING.sm : 0,
        width: metric.key === 'effort' && metric !== keyColumn.metric && !isWide ? width + SPACING.lg : width,
      }}
    />
  );

  return (
    <View style={[styles.header, { paddingRight: hasRunLinks ? COLUMN_WIDTHS.runLink : SPACING.md }]}>
      <View style={styles.sortButton}>
        <SortButton {...sortProps} summary={summary} />
      </View>
      <SortableHeader
        {...sortProps}
        columnId="name"
        label={t('results.columns.name')}
        style={isWide ? { width: nameWidth - COLUMN_WIDTHS.avatar } : styles.fill}
      />
      {isWide && (
        <>
          <SortableHeader
            {...sortProps}
            columnId="status"
            label={t('results.columns.status')}
            style={styles.fill}
          />
          <SortableHeader
            {...sortProps}
            columnId="completedAt"
            label={t('results.columns.completedAt')}
            style={styles.completedAt}
          />
        </>
      )}
      {secondaryColumns.map(renderMetricHeader)}
      {hasRepetitions && (
        <View style={[styles.repetitions, { width: repetitionCount * COLUMN_WIDTHS.repetition }]}>
          {range(repetitionCount).map((index) => (
            <RepetitionHeader key={index} {...sortProps} index={index} />
          ))}
        </View>
      )}
      {renderMetricHeader(keyColumn)}
      {isWide && (
        <SortableHeader
          {...sortProps}
          columnId="change"
          label={t('results.columns.change')}
          initialDirection={getInitialDirection(keyColumn.metric)}
          align="right"
          style={styles.change}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  sortButton: { width: COLUMN_WIDTHS.avatar, alignItems: 'center' },
  fill: { flex: 1 },
  completedAt: { width: COLUMN_WIDTHS.completedAt },
  repetitions: { flexDirection: 'row', marginLeft: SPACING.md },
  change: { width: COLUMN_WIDTHS.change },
});
