import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ResultsView } from '@/hooks/results/useResultsViewState';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { canAcknowledge, type ResultRow } from '@/logic/results/resultRows';

import { AcknowledgeAllButton } from './AcknowledgeAllButton';
import { IntervalsFullScreenButton } from './grids/IntervalsFullScreen';
import { SortButton } from './players/SortButton';
import type { TableProps } from './tableView';
import { Chip, SegmentedControl } from '../ui/Chip';
import { Row } from '../ui/Flex';
import { SearchField } from '../ui/SearchField';

const MIN_SEARCHABLE_ROW_COUNT = 26;

interface ResultsToolbarProps {
  views: readonly ResultsView[];
  view: ResultsView;
  /** Before filtering. */
  allRows: readonly ResultRow[];
  tableProps: TableProps;
}

export function ResultsToolbar({ views, view, allRows, tableProps }: ResultsToolbarProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { summary, rows, sortOrder, viewState } = tableProps;
  const { filter, updateState } = viewState;
  const setSearchText = useCallback((searchText: string) => updateState({ searchText }), [updateState]);
  // The field holds its own text, which is lost when another date has to be loaded.
  useEffect(() => () => setSearchText(''), [setSearchText]);
  const filterLabel =
    filter &&
    t('results.filtered', {
      filter: filter === 'attention' ? t('results.alerts.title') : t(`common.statuses.${filter}`),
      shown: rows.length,
      total: allRows.length,
    });
  return (
    <Row wrap>
      {views.length > 1 && (
        <View style={isWide ? styles.wideTabs : styles.fullLine}>
          <SegmentedControl
            label={t('results.views.label')}
            options={views.map((value) => ({ value, label: t(`results.views.${value}`) }))}
            value={view}
            onChange={(nextView) => updateState({ view: nextView })}
          />
        </View>
      )}
      {(allRows.length >= MIN_SEARCHABLE_ROW_COUNT || viewState.searchText !== '') && (
        <View style={isWide ? styles.wideSearch : styles.fullLine}>
          <SearchField label={t('results.searchPlayers')} onSearch={setSearchText} />
        </View>
      )}
      {filterLabel && view !== 'series' && (
        <Chip
          role="button"
          isSelected
          icon={X}
          label={filterLabel}
          accessibleName={`${filterLabel}, ${t('results.showAll')}`}
          onPress={() => updateState({ filter: null })}
        />
      )}
      {view !== 'series' && (
        <Row
          justify={isWide ? 'flex-end' : 'space-between'}
          wrap
          style={isWide ? styles.wideActions : styles.narrowActions}
        >
          <SortButton
            summary={summary}
            sortOrder={sortOrder}
            onSort={(nextOrder) => updateState({ sortOrder: nextOrder })}
          />
          {view === 'intervals' ? (
            <IntervalsFullScreenButton {...tableProps} />
          ) : (
            <AcknowledgeAllButton
              variant="text"
              results={rows.filter(canAcknowledge).map(({ result }) => result)}
            />
          )}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fullLine: { width: '100%' },
  wideTabs: { minWidth: 320 },
  wideSearch: { width: 220 },
  wideActions: { flexGrow: 1 },
  narrowActions: { width: '100%', marginVertical: -6 },
});
