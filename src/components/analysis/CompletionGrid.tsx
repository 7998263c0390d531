import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTranslation } from '@/hooks/useTranslation';
import type { SortOrder } from '@/logic/results/sortOrder';
import { sortByValue } from '@/logic/sorting';
import type { Period } from '@/logic/statistics/periods';
import type { TeamAnalysis } from '@/logic/statistics/teamAnalysis';
import { matchesSearchText } from '@/logic/text';
import { LAYOUT, SPACING } from '@/theme';

import { computeGridLayout, type GridLayout } from './gridLayout';
import { GridLegend } from './GridLegend';
import { GridRow } from './GridRow';
import { PlayerGridRow } from './PlayerGridRow';
import { estimateLabelWidth } from '../charts/barChartLayout';
import { ChartLabel } from '../charts/ChartLabel';
import { SortableHeader } from '../results/SortableHeader';
import { EmptyCard } from '../ui/EmptyCard';
import { PagedList } from '../ui/PagedList';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';

const INITIAL_ROW_COUNT = 20;

type GridSortOrder = SortOrder<'name' | 'rate'>;

interface GridHeaderProps {
  period: Period;
  layout: GridLayout;
  sortOrder: GridSortOrder;
  onSort(sortOrder: GridSortOrder): void;
}

function GridHeader({ period: { columns, columnUnit }, layout, ...sortProps }: GridHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const labels = columns.map(({ startDate }) =>
    columnUnit === 'day' ? formatDate(startDate, 'weekday').slice(0, 2) : formatDate(startDate, 'dayMonth'),
  );
  const labelWidth = estimateLabelWidth(labels);
  const labelStep = Math.ceil(labelWidth / layout.columnWidth);
  return (
    <GridRow
      layout={layout}
      name={<SortableHeader {...sortProps} columnId="name" label={t('common.roles.player')} />}
      rate={<SortableHeader {...sortProps} columnId="rate" label={t('analysis.grid.rate')} align="right" />}
      cells={labels.map(
        (label, index) =>
          index % labelStep === Math.floor(labelStep / 2) && (
            <ChartLabel key={label} text={label} width={labelWidth} color="textSecondary" />
          ),
      )}
    />
  );
}

function useCellLabels({ columns, columnUnit }: Period) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return useMemo(
    () => ({
      columnNames: columns
        .map(({ startDate }) => formatDate(startDate))
        .map((date) => (columnUnit === 'day' ? date : t('progress.weekOf', { date }))),
      statusNames: {
        ...t('common.statuses', { returnObjects: true }),
        notAssigned: t('results.notAssigned'),
      },
    }),
    [columns, columnUnit, t, formatDate],
  );
}

/** Each player's completion rate and its days or weeks, lowest rate first. */
export function CompletionGrid({ analysis: { players, period, currentTimeMs } }: { analysis: TeamAnalysis }) {
  const { t } = useTranslation();
  const { size, handleLayout } = useLayoutSize();
  const estimatedWidth = Math.min(useWindowDimensions().width, LAYOUT.columnWidth) - 2 * SPACING.lg;
  const width = size?.width ?? estimatedWidth;
  const layout = useMemo(() => computeGridLayout(width, period), [width, period]);
  const labels = useCellLabels(period);
  const [sortOrder, setSortOrder] = useState<GridSortOrder>({ columnId: 'rate', direction: 'ascending' });
  const [searchText, setSearchText] = useState('');
  const rows = sortByValue(
    players.filter(({ displayName }) => matchesSearchText(displayName ?? '', searchText)),
    (player) => (sortOrder.columnId === 'name' ? player.displayName : player.ratio.rate),
    sortOrder.direction,
  );
  return (
    <Section title={t('analysis.grid.title')}>
      {(players.length > INITIAL_ROW_COUNT || searchText !== '') && (
        <SearchField label={t('analysis.grid.search')} onSearch={setSearchText} />
      )}
      <View onLayout={handleLayout}>
        {rows.length === 0 ? (
          <EmptyCard icon={SearchX} message={t('analysis.grid.noMatches')} />
        ) : (
          <PagedList
            items={rows}
            initialCount={INITIAL_ROW_COUNT}
            header={
              <GridHeader period={period} layout={layout} sortOrder={sortOrder} onSort={setSortOrder} />
            }
            renderItem={(player) => (
              <PlayerGridRow key={player.playerId} {...{ player, period, layout, labels, currentTimeMs }} />
            )}
          />
        )}
      </View>
      <GridLegend unit={period.columnUnit} />
    </Section>
  );
}
