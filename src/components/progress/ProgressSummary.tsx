import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import type { Assignment } from '@/logic/model/assignment';
import type { Period } from '@/logic/statistics/periods';
import { summarizeRate } from '@/logic/statistics/rates';
import { computeStreakLength } from '@/logic/statistics/streak';

import { STREAK_APPEARANCE } from '../feed/achievementAppearance';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Column, Row } from '../ui/Flex';

/** Holds "100 %" in the large figure font. */
const MIN_RATE_WIDTH = 140;

export function ProgressSummary({
  assignments,
  period,
}: {
  assignments: readonly Assignment[];
  period: Period;
}) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const streakLength = computeStreakLength(assignments);
  const { rate, completedCount, totalCount } = summarizeRate(assignments, period, useCurrentTime());
  return (
    <Card>
      <Row gap="lg" align="flex-start">
        <Figure
          fill
          isLarge
          color={STREAK_APPEARANCE.color}
          value={formatNumber(streakLength)}
          label={t('progress.streakCaption', { count: streakLength })}
        />
        <Column fill style={{ minWidth: MIN_RATE_WIDTH }}>
          <Figure
            isLarge
            color="accent"
            value={formatPercent(rate)}
            label={t(rate === null ? 'progress.noRateCaption' : 'progress.rateCaption', {
              completedCount,
              totalCount,
            })}
          />
        </Column>
      </Row>
    </Card>
  );
}
