import { sum } from 'd3-array';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';
import type { RateTrend } from '@/logic/statistics/rates';
import type { TeamAnalysis } from '@/logic/statistics/teamAnalysis';
import { getKilometerFractionDigits } from '@/logic/statistics/volume';
import { SPACING } from '@/theme';

import { RatioBar } from '../task/RatioBar';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';

const APPEARANCE_BY_DIRECTION = {
  up: { icon: TrendingUp, color: 'done' },
  down: { icon: TrendingDown, color: 'missed' },
  unchanged: { icon: MoveRight, color: 'textSecondary' },
} as const;

function TrendLine({ trend: { pointChange, dayCount } }: { trend: RateTrend }) {
  const { t } = useTranslation();
  const direction = pointChange === 0 ? 'unchanged' : pointChange > 0 ? 'up' : 'down';
  return (
    <Row wrap>
      <Pill
        {...APPEARANCE_BY_DIRECTION[direction]}
        label={t(`analysis.trend.${direction}`, { count: Math.abs(pointChange) })}
      />
      <AppText variant="caption" color="textSecondary">
        {t('analysis.trend.caption', { dayCount })}
      </AppText>
    </Row>
  );
}

export function TeamSummary({ analysis, hasVolume }: { analysis: TeamAnalysis; hasVolume: boolean }) {
  const { ratio, trend, volume, players } = analysis;
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const isWide = useIsWideLayout();
  const freeRunCount = sum(players, ({ freeRuns }) => freeRuns.length);
  const kilometers = formatNumber(volume.distanceM / 1000, getKilometerFractionDigits([volume]));
  return (
    <Card style={styles.card}>
      <Row wrap gap="md" align="flex-end">
        <View style={styles.rate}>
          <Figure
            isLarge
            color="accent"
            value={formatPercent(ratio.rate)}
            label={t('analysis.taskRatio', { completedCount: ratio.completedCount, count: ratio.totalCount })}
          />
        </View>
        {hasVolume && (
          <Row wrap gap="lg" justify="space-between" style={styles.totals}>
            <Figure value={t('units.km', { value: kilometers })} label={t('analysis.summary.distance')} />
            {isWide && (
              <Figure
                value={formatNumber(volume.sessionCount)}
                label={t('analysis.summary.sessions', { count: volume.sessionCount })}
              />
            )}
            <Figure
              value={formatNumber(freeRunCount)}
              label={t('analysis.summary.freeRuns', { count: freeRunCount })}
            />
          </Row>
        )}
      </Row>
      <RatioBar counts={ratio.counts} />
      {trend && <TrendLine trend={trend} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  rate: { flexGrow: 1 },
  totals: { flexGrow: 2 },
});
