import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { useReschedule } from '@/hooks/planner/useReschedule';
import type { ResultsViewState } from '@/hooks/results/useResultsViewState';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { needsAttention, type ResultRow, type RowFilter } from '@/logic/results/resultRows';
import type { ResultSummary } from '@/logic/results/resultSummary';
import type { SortOrder } from '@/logic/results/sortOrder';

import { ComparisonChart } from './ComparisonChart';
import { DateStepper } from './DateStepper';
import { OccurrenceAlertsCard } from './OccurrenceAlertsCard';
import { SummaryCard } from './SummaryCard';
import { Column } from '../../ui/Flex';
import { Notice } from '../../ui/Notice';

interface ResultsOverviewProps {
  summary: ResultSummary;
  /** Undefined until the roster has loaded. Unlike `sortedRows`, sorting does not change it. */
  rows: readonly ResultRow[] | undefined;
  sortedRows: readonly ResultRow[];
  sortOrder: SortOrder;
  viewState: ResultsViewState;
}

/** When it was due, how many completed it, how the team did and who needs attention. */
export function ResultsOverview({ summary, rows, sortedRows, sortOrder, viewState }: ResultsOverviewProps) {
  const isWide = useIsWideLayout();
  const { view, filter, expandedPlayerId, updateState } = viewState;
  const { occurrence } = summary;
  const reschedule = useReschedule(occurrence);
  const hasAssignees = Object.keys(occurrence.resultsByPlayerId).length > 0;

  const setFilter = useCallback(
    (nextFilter: RowFilter) =>
      updateState({ filter: nextFilter, view: view === 'series' ? 'players' : view }),
    [updateState, view],
  );

  function toggleAttentionFilter(): void {
    const playerId = sortedRows.find(needsAttention)?.playerId;
    if (filter === 'attention' || !playerId) return setFilter(null);
    updateState({
      filter: 'attention',
      view: 'players',
      scrollTarget: { occurrenceId: occurrence.id, playerId },
    });
  }

  return (
    <>
      <DateStepper occurrence={occurrence} />
      {reschedule && <Notice message={reschedule.label} />}
      {hasAssignees && (
        <Column style={isWide && styles.sideBySide}>
          <SummaryCard summary={summary} filter={filter} onFilter={setFilter} />
          <Column fill={isWide}>
            {rows && (
              <OccurrenceAlertsCard
                rows={rows}
                isHighlighted={filter === 'attention'}
                onPress={toggleAttentionFilter}
              />
            )}
            {isWide && rows && (
              <ComparisonChart
                summary={summary}
                rows={rows}
                sortedColumnId={sortOrder.columnId}
                highlightedPlayerId={expandedPlayerId}
              />
            )}
          </Column>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });
