import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeTrend } from '@/i18n/describeResult';
import type { Occurrence } from '@/logic/model/assignment';
import type { ResultMetric } from '@/logic/results/resultMetrics';
import type { SeriesRow } from '@/logic/results/series';

import { GridLine, GridPlayerLink } from './GridLine';
import type { GridLayout } from './useGridLayout';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';
import { getChangeColor } from '../resultColors';
import { StatusCell } from '../StatusCell';
import { CELL_FONT_SCALE } from '../tableView';

export const TREND_WIDTH = 124;
export const RATE_WIDTH = 52;

interface SeriesGridRowProps {
  row: SeriesRow;
  /** The dates of the current page. */
  occurrences: readonly Occurrence[];
  trendMetric: ResultMetric;
  layout: GridLayout;
  /** Otherwise the trend stands under the name. */
  hasTrendColumn: boolean;
  onOpenResult(occurrenceId: string, playerId: string): void;
}

export function SeriesGridRow({
  row,
  occurrences,
  trendMetric,
  layout,
  hasTrendColumn,
  onOpenResult,
}: SeriesGridRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const textProps = { align: 'right', maxFontSizeMultiplier: CELL_FONT_SCALE } as const;
  const trendText = (
    <AppText variant="figureSmall" color={row.trend?.trend === 'worse' ? 'late' : getChangeColor(row.trend)}>
      {describeTrend(row, trendMetric, formatter)}
    </AppText>
  );
  return (
    <GridLine
      layout={layout}
      name={
        <GridPlayerLink player={row}>
          {!hasTrendColumn && row.latestValue !== undefined && trendText}
        </GridPlayerLink>
      }
      summary={
        <>
          {hasTrendColumn && <View style={styles.trend}>{trendText}</View>}
          <View style={styles.rate}>
            <AppText {...textProps} variant="figure">
              {formatter.formatPercent(row.ratio.rate)}
            </AppText>
            {row.ratio.totalCount > 0 && (
              <AppText {...textProps} variant="figureSmall" color="textSecondary">
                {t('results.series.rateCounts', { ...row.ratio })}
              </AppText>
            )}
          </View>
        </>
      }
    >
      {occurrences.map(({ id, dueAt, resultsByPlayerId }, offset) => {
        const status = resultsByPlayerId[row.playerId]?.status;
        return status ? (
          <Touchable
            key={offset}
            aria-label={`${row.name}, ${formatter.formatDate(dueAt)}: ${t(`common.statuses.${status}`)}`}
            onPress={() => onOpenResult(id, row.playerId)}
            style={styles.cell}
          >
            <StatusCell status={status} />
          </Touchable>
        ) : (
          <View key={offset} style={styles.cell}>
            <StatusCell status={undefined} />
          </View>
        );
      })}
    </GridLine>
  );
}

const styles = StyleSheet.create({
  trend: { width: TREND_WIDTH, alignItems: 'center' },
  rate: { width: RATE_WIDTH },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
