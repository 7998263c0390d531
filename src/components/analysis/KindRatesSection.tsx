import ListChecks from 'lucide-react-native/icons/list-checks';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';
import type { Period } from '@/logic/statistics/periods';
import { summarizeRatesByKind } from '@/logic/statistics/rates';

import { KindLabel } from '../task/KindLabel';
import { RatioBar } from '../task/RatioBar';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EmptyCard } from '../ui/EmptyCard';
import { Column, Row } from '../ui/Flex';
import { Section } from '../ui/Section';

export function KindRatesSection({
  assignments,
  period,
}: {
  assignments: readonly Assignment[];
  period: Period;
}) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const kindRates = summarizeRatesByKind(assignments, period, useCurrentTime());
  return (
    <Section title={t('analysis.player.rateByKind')}>
      {kindRates.length === 0 ? (
        <EmptyCard icon={ListChecks} message={t('analysis.noRate')} />
      ) : (
        <Card>
          <Column gap="lg">
            {kindRates.map(({ kind, rate, completedCount, totalCount, counts }) => (
              <Column key={kind} role="group" aria-label={t(`task.kinds.${kind}`)} gap="xs">
                <Row>
                  <KindLabel kind={kind} />
                  <AppText variant="figureSmall" color="textSecondary" align="right" fill>
                    {completedCount}/{totalCount}
                  </AppText>
                  <AppText variant="figure">{formatPercent(rate)}</AppText>
                </Row>
                <RatioBar counts={counts} />
              </Column>
            ))}
          </Column>
        </Card>
      )}
    </Section>
  );
}
