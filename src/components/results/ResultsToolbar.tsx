import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ResultsView } from '@/hooks/results/useResultsViewState';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { listAcknowledgeableResults } from '@/logic/results/resultRows';

import { AcknowledgeAllButton } from './AcknowledgeAllButton';
import { IntervalsFullScreenButton } from './grids/IntervalsFullScreen';
import type { TableProps } from './tableView';
import { Chip, SegmentedControl } from '../ui/Chip';
import { Row } from '../ui/Flex';
import { SearchField } from '../ui/SearchField';

const MIN_SEARCHABLE_ROW_COUNT = 26;

interface ResultsToolbarProps {
  views: readonly ResultsView[];
  view: ResultsView;
  tableProps: TableProps;
}

export function ResultsToolbar({ views, view, tableProps }: ResultsToolbarProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const { rows, allRows, viewState } = tableProps;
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
      {view === 'intervals' && (
        <Row justify="flex-end" style={isWide ? styles.wideActions : styles.narrowActions}>
          <IntervalsFullScreenButton {...tableProps} />
        </Row>
      )}
      {view === 'players' && isWide && (
        <Row justify="flex-end" style={styles.wideActions}>
          <AcknowledgeAllButton variant="text" results={listAcknowledgeableResults(rows)} />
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
