import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { joinParts } from '@/i18n/describeTask';
import { groupByRange, type Period } from '@/logic/statistics/periods';
import type { PlayerAnalysis } from '@/logic/statistics/teamAnalysis';
import { getFirstName } from '@/logic/text';
import { LAYOUT, SPACING } from '@/theme';

import { GridCell, type StatusNames } from './GridCell';
import type { GridLayout } from './gridLayout';
import { GridRow } from './GridRow';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';

interface PlayerGridRowProps {
  player: PlayerAnalysis;
  period: Period;
  layout: GridLayout;
  labels: { columnNames: string[]; statusNames: StatusNames };
  currentTimeMs: number;
}

export const PlayerGridRow = memo(function PlayerGridRow({
  player,
  period,
  layout,
  labels,
  currentTimeMs,
}: PlayerGridRowProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { playerId, displayName, isFormerPlayer, loadSpike, results } = player;
  const { rate, completedCount, totalCount } = player.ratio;
  const name = displayName ?? t('common.formerPlayer');
  const firstName = getFirstName(name);
  const flag = loadSpike
    ? t('analysis.loadSpike.flag')
    : isFormerPlayer && displayName !== null && t('common.formerPlayer');
  const cells = groupByRange(results, period.columns, ({ dueAt }) => dueAt).map(({ items }, index) => (
    <GridCell
      key={index}
      results={items}
      unit={period.columnUnit}
      columnName={labels.columnNames[index]!}
      statusNames={labels.statusNames}
      width={layout.cellWidth}
      currentTimeMs={currentTimeMs}
    />
  ));
  return (
    <Touchable
      aria-label={joinParts([
        name,
        formatPercent(rate),
        t('analysis.taskRatio', { completedCount, count: totalCount }),
        flag,
      ])}
      onPress={() => router.push(`/players/${playerId}?days=${period.dayCount}`)}
    >
      <GridRow
        layout={layout}
        cells={cells}
        name={
          <Column gap="none" justify="center" style={styles.text}>
            {/* A word that is wider than the column is truncated; one text would break inside it. */}
            <View style={styles.name}>
              {[firstName, name.slice(firstName.length + 1)].filter(Boolean).map((namePart, index) => (
                <AppText key={index} variant="bodyBold" numberOfLines={1}>
                  {namePart}
                </AppText>
              ))}
            </View>
            {flag && (
              <AppText variant="caption" color={loadSpike ? 'late' : 'textSecondary'}>
                {flag}
              </AppText>
            )}
          </Column>
        }
        rate={
          <Column gap="none" justify="center" align="flex-end" style={styles.text}>
            <AppText variant="figure">{formatPercent(rate)}</AppText>
            <AppText variant="figureSmall" color="textSecondary">
              {completedCount}/{totalCount}
            </AppText>
          </Column>
        }
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  name: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  text: { minHeight: LAYOUT.inputHeight, paddingVertical: SPACING.xs },
});
