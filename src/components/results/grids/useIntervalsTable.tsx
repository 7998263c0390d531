import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeWork } from '@/i18n/describeTask';
import { FADE_THRESHOLD } from '@/logic/results/intervals';
import type { SortOrder } from '@/logic/results/sortOrder';

import { GridLine, GridPager } from './GridLine';
import { IntervalsRow } from './IntervalsRow';
import { RepetitionHeader } from './RepetitionCell';
import { useGridLayout } from './useGridLayout';
import { AppText } from '../../ui/AppText';
import { SortableHeader } from '../SortableHeader';
import { TableHead, type TableProps, TableRow, type TableView } from '../tableView';

const MIN_CELL_WIDTH = 46;
const SUMMARY_WIDTH = 66;

/** Players × repetitions, for those who recorded the run. `onNavigate` is called before a run opens. */
export function useIntervalsTable(
  { summary: { intervalBlocks }, rows, sortOrder, viewState: { updateState }, tableWidth }: TableProps,
  onNavigate?: () => void,
): TableView {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const layout = useGridLayout({
    tableWidth,
    columnCount: intervalBlocks.length,
    minCellWidth: MIN_CELL_WIDTH,
    summaryWidth: SUMMARY_WIDTH,
    canStack: true,
  });
  const recordedRows = useMemo(() => rows.filter(({ result }) => result.metrics?.intervalPaces), [rows]);
  const sortProps = { sortOrder, onSort: (nextOrder: SortOrder) => updateState({ sortOrder: nextOrder }) };
  const workLabels = intervalBlocks.map((block) => describeWork(block, formatter));
  const hasMixedBlocks = new Set(workLabels).size > 1;

  function openRun(runId: string): void {
    onNavigate?.();
    router.push(`/runs/${runId}`);
  }

  return {
    playerIds: useMemo(() => recordedRows.map(({ playerId }) => playerId), [recordedRows]),
    header: (
      <TableHead emptyMessage={recordedRows.length === 0 && t('results.intervals.empty')}>
        <GridPager layout={layout} subject="intervals" />
        <GridLine
          layout={layout}
          name={<SortableHeader {...sortProps} columnId="name" label={t('results.columns.name')} />}
          summary={
            <SortableHeader
              {...sortProps}
              columnId="fade"
              label={t('results.columns.fade')}
              initialDirection="descending"
              align="right"
              style={styles.fill}
            />
          }
        >
          {workLabels.slice(layout.startIndex, layout.endIndex).map((label, offset) => (
            <RepetitionHeader
              key={offset}
              {...sortProps}
              index={layout.startIndex + offset}
              label={hasMixedBlocks ? label : undefined}
            />
          ))}
        </GridLine>
      </TableHead>
    ),
    renderRow(index) {
      const row = recordedRows[index];
      return (
        row && (
          <TableRow name={row.name} isLast={index === recordedRows.length - 1}>
            <IntervalsRow row={row} layout={layout} onOpenRun={openRun} />
          </TableRow>
        )
      );
    },
    footer: (
      <AppText variant="caption" color="textSecondary">
        {intervalBlocks.some(({ workSec }) => workSec) && `${t('results.intervals.timedLegend')} `}
        {t('results.intervals.legend', { percent: formatter.formatPercent(FADE_THRESHOLD) })}
      </AppText>
    ),
  };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
