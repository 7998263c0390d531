import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSeriesGrid } from '@/hooks/results/useSeriesGrid';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeMetricName } from '@/i18n/describeMetric';
import { STATUS_ORDER } from '@/logic/results/resultRows';
import { type SeriesSortOrder, sortSeriesRows } from '@/logic/results/series';
import { matchesSearchText } from '@/logic/text';
import { LAYOUT } from '@/theme';

import { GridLine, GridPager } from './GridLine';
import { RATE_WIDTH, SeriesGridRow, TREND_WIDTH } from './SeriesGridRow';
import { isNarrowGrid, useGridLayout } from './useGridLayout';
import { StatusPill } from '../../task/StatusPill';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Flex';
import { QueryFallback } from '../../ui/QueryBoundary';
import { SortableHeader } from '../SortableHeader';
import { CELL_FONT_SCALE, TableHead, type TableProps, TableRow, type TableView } from '../tableView';

/** Players × dates, with each player's trend and rate. */
export function useSeriesTable(
  { summary: { occurrence }, viewState: { searchText, openResult }, tableWidth }: TableProps,
  isVisible: boolean,
): TableView {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [sortOrder, setSortOrder] = useState<SeriesSortOrder>({ columnId: 'name', direction: 'ascending' });
  const gridResult = useSeriesGrid(occurrence, isVisible);
  const grid = gridResult.data;
  const hasTrendColumn = !isNarrowGrid(tableWidth);
  const layout = useGridLayout({
    tableWidth,
    columnCount: grid?.occurrences.length ?? 0,
    minCellWidth: LAYOUT.touchTarget,
    summaryWidth: (hasTrendColumn ? TREND_WIDTH : 0) + RATE_WIDTH,
    initialLastIndex: grid?.occurrences.findIndex(({ id }) => id === occurrence.id),
  });
  const rows = useMemo(
    () =>
      sortSeriesRows(grid?.rows.filter(({ name }) => matchesSearchText(name, searchText)) ?? [], sortOrder),
    [grid, searchText, sortOrder],
  );
  const playerIds = useMemo(() => rows.map(({ playerId }) => playerId), [rows]);
  if (!grid)
    return { playerIds, header: <QueryFallback result={gridResult} />, renderRow: () => null, footer: null };

  const pageOccurrences = grid.occurrences.slice(layout.startIndex, layout.endIndex);
  const sortProps = { sortOrder, onSort: setSortOrder };
  const trendHeader = (
    <SortableHeader
      {...sortProps}
      columnId="trend"
      label={t('results.columns.trend')}
      align="center"
      style={hasTrendColumn && styles.trend}
    />
  );
  return {
    playerIds,
    header: (
      <TableHead emptyMessage={rows.length === 0 && t('results.noMatches')}>
        <GridPager layout={layout} subject="series" />
        <GridLine
          layout={layout}
          name={
            <Row gap="none" justify="space-between" wrap>
              <SortableHeader {...sortProps} columnId="name" label={t('results.columns.name')} />
              {!hasTrendColumn && trendHeader}
            </Row>
          }
          summary={
            <>
              {hasTrendColumn && trendHeader}
              <SortableHeader
                {...sortProps}
                columnId="rate"
                label={t('results.columns.rate')}
                align="right"
                style={styles.rate}
              />
            </>
          }
        >
          {pageOccurrences.map(({ id, dueAt }) => (
            <AppText
              key={id}
              variant={id === occurrence.id ? 'captionBold' : 'caption'}
              color={id === occurrence.id ? 'accent' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={CELL_FONT_SCALE}
              style={styles.date}
            >
              {formatter.formatDate(dueAt, 'dayMonth').replace(' ', '\n')}
            </AppText>
          ))}
        </GridLine>
      </TableHead>
    ),
    renderRow(index) {
      const row = rows[index];
      return (
        row && (
          <TableRow name={row.name} isLast={index === rows.length - 1}>
            <SeriesGridRow
              row={row}
              occurrences={pageOccurrences}
              trendMetric={grid.trendMetric}
              layout={layout}
              hasTrendColumn={hasTrendColumn}
              onOpenResult={openResult}
            />
          </TableRow>
        )
      );
    },
    footer: (
      <>
        <Row wrap>
          {STATUS_ORDER.map((status) => (
            <StatusPill key={status} status={status} />
          ))}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {t('results.series.legend', { metric: describeMetricName(grid.trendMetric, t) })}
        </AppText>
      </>
    ),
  };
}

const styles = StyleSheet.create({
  trend: { width: TREND_WIDTH },
  rate: { width: RATE_WIDTH },
  date: { flex: 1, alignSelf: 'center' },
});
