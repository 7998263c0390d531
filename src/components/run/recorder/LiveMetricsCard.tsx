import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import type { LiveMetrics } from '@/logic/run/liveMetrics';
import { SPACING } from '@/theme';

import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Row } from '../../ui/Flex';

/** The window width at which a large "1:00:00" or "10,000" fits into half of the card. */
const MIN_WIDTH_FOR_LONG_VALUES = 375;

export function LiveMetricsCard({ elapsedSec, distanceM, paceSecPerKm, steps }: LiveMetrics) {
  const { t } = useTranslation();
  const { formatDuration, formatKilometers, formatNumber } = useFormatter();
  const hasLongValue = elapsedSec >= 3600 || (steps ?? 0) >= 10_000;
  const isLarge = useWindowDimensions().width >= MIN_WIDTH_FOR_LONG_VALUES || !hasLongValue;
  const figureProps = { fill: true, isCounter: isLarge, align: 'center' } as const;
  return (
    <Card style={styles.card}>
      <Row gap="none">
        <Figure {...figureProps} label={t('recorder.figures.time')} value={formatDuration(elapsedSec)} />
        <Figure {...figureProps} label={t('recorder.figures.distance')} value={formatKilometers(distanceM)} />
      </Row>
      <Row gap="none">
        <Figure
          {...figureProps}
          color="accent"
          label={t('recorder.figures.pace')}
          value={formatDuration(paceSecPerKm)}
        />
        <Figure {...figureProps} label={t('recorder.figures.steps')} value={formatNumber(steps)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: SPACING.xs } });
