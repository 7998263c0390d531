import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import type { Run } from '@/logic/model/run';
import { listFinishedWorkIntervals } from '@/logic/run/documents';
import { computeRunPace } from '@/logic/statistics/runTotals';

import { Figure } from '../../ui/Figure';
import { Row } from '../../ui/Flex';

const MIN_WIDTH_FOR_ONE_ROW = 360;

/** Distance, moving time, pace and steps: in one row, or in two on a narrow screen or with large text. */
export function RunTotals({ run }: { run: Run }) {
  const { t } = useTranslation();
  const { formatDuration, formatKilometers, formatNumber } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_ONE_ROW;
  const totals = [
    ['distance', formatKilometers(run.distanceM)],
    ['movingTime', formatDuration(run.movingSec)],
    [
      listFinishedWorkIntervals(run).length > 0 ? 'intervalPace' : 'pace',
      formatDuration(computeRunPace(run)),
    ],
    ['steps', formatNumber(run.steps)],
  ] as const;
  return (
    <Row wrap align="flex-start" justify="space-around">
      {totals.map(([name, value]) => (
        <View key={name} style={isNarrow && styles.halfRow}>
          <Figure
            align="center"
            color={name === 'distance' ? 'accent' : 'text'}
            label={t(`runSummary.figures.${name}`)}
            value={value}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ halfRow: { width: '45%' } });
