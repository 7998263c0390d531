import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ResultsView, ResultsViewState } from '@/hooks/results/useResultsViewState';
import { useTaskResults } from '@/hooks/results/useTaskResults';
import { useTranslation } from '@/hooks/useTranslation';
import type { Occurrence } from '@/logic/model/assignment';
import { filterResultRows } from '@/logic/results/resultRows';
import { resolveSortOrder, sortResultRows } from '@/logic/results/resultSorting';

import { useIntervalsTable } from './grids/useIntervalsTable';
import { useSeriesTable } from './grids/useSeriesTable';
import { NoAssigneesState } from './NoAssigneesState';
import { ResultsOverview } from './overview/ResultsOverview';
import { usePlayersTable } from './players/usePlayersTable';
import { ResultsHeaderActions } from './ResultsHeaderActions';
import { ResultsToolbar } from './ResultsToolbar';
import { useTableWidth } from './tableView';
import { ListScreen } from '../shell/ListScreen';
import { AppText } from '../ui/AppText';
import { QueryFallback } from '../ui/QueryBoundary';

/** A row that is scrolled to ends up this far down the viewport, with room below it for its details. */
const SCROLL_VIEW_POSITION = 0.25;
/** Estimates for a title on two lines of the screen header. One that does not fit is shown below the header. */
const HEADER_BUTTONS_WIDTH = 176;
const TITLE_WIDTH_PER_CHARACTER = 5.5;

export function OccurrenceResults({
  occurrence,
  viewState,
}: {
  occurrence: Occurrence;
  viewState: ResultsViewState;
}) {
  const { t } = useTranslation();
  const { title } = occurrence.taskContent;
  const isTitleInHeader =
    title.length * TITLE_WIDTH_PER_CHARACTER <= useWindowDimensions().width - HEADER_BUTTONS_WIDTH;
  const { filter, searchText, scrollTarget, updateState } = viewState;
  const { summary, rowsResult, localReviews } = useTaskResults(occurrence);
  const sortOrder = useMemo(
    () => resolveSortOrder(viewState.sortOrder, summary),
    [viewState.sortOrder, summary],
  );
  const sortedRows = useMemo(
    () => sortResultRows(rowsResult.data ?? [], sortOrder, summary),
    [rowsResult.data, sortOrder, summary],
  );
  const rows = useMemo(
    () => filterResultRows(sortedRows, filter, searchText),
    [sortedRows, filter, searchText],
  );

  const views: ResultsView[] = ['players'];
  if (summary.intervalBlocks.length > 0) views.push('intervals');
  if (occurrence.repeatDays) views.push('series');
  const view = views.includes(viewState.view) ? viewState.view : 'players';

  const tableProps = {
    summary,
    rows,
    allRows: sortedRows,
    sortOrder,
    viewState,
    tableWidth: useTableWidth(),
  };
  const table = {
    players: usePlayersTable(tableProps, localReviews),
    intervals: useIntervalsTable(tableProps),
    series: useSeriesTable(tableProps, view === 'series'),
  }[view];

  // Keyed by position, not by player: FlashList moves keyed rows visually only, which would leave the focus order unsorted.
  const rowIndexes = useMemo(() => table.playerIds.map((_playerId, index) => index), [table.playerIds]);
  const listRef = useRef<FlashListRef<number>>(null);
  const scrollIndex =
    scrollTarget?.occurrenceId === occurrence.id ? table.playerIds.indexOf(scrollTarget.playerId) : -1;
  useEffect(() => {
    if (scrollIndex === -1) return;
    const frameId = requestAnimationFrame(() => {
      void listRef.current?.scrollToIndex({ index: scrollIndex, viewPosition: SCROLL_VIEW_POSITION });
      updateState({ scrollTarget: null });
    });
    return () => cancelAnimationFrame(frameId);
  }, [scrollIndex, updateState]);

  return (
    <ListScreen
      title={isTitleInHeader ? title : t('results.title')}
      isFullWidth
      headerActions={<ResultsHeaderActions {...tableProps} />}
      listRef={listRef}
      items={rowIndexes}
      getItemKey={(rowIndex) => `${view}:${rowIndex}`}
      getItemType={() => view}
      renderItem={table.renderRow}
      listHeader={
        <>
          {!isTitleInHeader && (
            <AppText role="heading" aria-level={2} variant="heading" align="center">
              {title}
            </AppText>
          )}
          <ResultsOverview
            summary={summary}
            rows={rowsResult.data}
            sortedRows={sortedRows}
            sortOrder={sortOrder}
            viewState={viewState}
          />
          {!rowsResult.data && <QueryFallback result={rowsResult} />}
          {rowsResult.data?.length === 0 && <NoAssigneesState occurrence={occurrence} />}
          {sortedRows.length > 0 && (
            <>
              <ResultsToolbar views={views} view={view} tableProps={tableProps} />
              {table.header}
            </>
          )}
        </>
      }
      listFooter={rowsResult.data && table.footer}
    />
  );
}
