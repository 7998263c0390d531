import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import type { TeamAnalysis } from '@/logic/statistics/teamAnalysis';

import { BarChartCard, type ChartBar } from '../charts/BarChartCard';
import { Section } from '../ui/Section';

const PERCENT_TICKS = [0, 50, 100];

export function RateTrendSection({ weeklyRates }: Pick<TeamAnalysis, 'weeklyRates'>) {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatter();
  const bars = weeklyRates.map(({ startDate, rate }): ChartBar => {
    const label = formatDate(startDate, 'dayMonth');
    return {
      label,
      value: rate === null ? null : 100 * rate,
      description: `${t('progress.weekOf', { date: label })}: ${formatPercent(rate)}`,
      color: 'done',
    };
  });
  return (
    <Section title={t('analysis.trend.title')}>
      <BarChartCard
        caption={t('analysis.trend.chartCaption')}
        bars={bars.some(({ value }) => value !== null) ? bars : []}
        axisTicks={PERCENT_TICKS}
        emptyMessage={t('analysis.noRate')}
      />
    </Section>
  );
}
