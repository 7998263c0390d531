import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useSeriesNavigation } from '@/hooks/results/useSeriesNavigation';
import { useActiveTeam } from '@/hooks/useActiveTeam';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useTranslation } from '@/hooks/useTranslation';
import { describeRunPlan } from '@/i18n/describeTask';
import type { Occurrence } from '@/logic/model/assignment';
import { LAYOUT, SPACING } from '@/theme';

import { KindLabel } from '../../task/KindLabel';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Flex';
import type { IconComponent } from '../../ui/Icon';

function StepButton({
  occurrenceId,
  ...buttonProps
}: {
  occurrenceId?: string;
  icon: IconComponent;
  label: string;
}) {
  return (
    <IconButton
      {...buttonProps}
      isOutlined={useIsWideLayout()}
      disabled={!occurrenceId}
      onPress={() => router.setParams({ occurrenceId, playerId: undefined })}
    />
  );
}

/** The due time and, on a wide screen, the plan; for a repeat, between buttons that step through its dates. */
export const DateStepper = memo(function DateStepper({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isWide = useIsWideLayout();
  const { timeZone } = useActiveTeam();
  const { previousOccurrenceId, nextOccurrenceId, seriesPosition } = useSeriesNavigation(occurrence);
  const { dueAt, repeatDays, taskContent } = occurrence;
  const { kind, runPlan, exercises } = taskContent;
  const planText = runPlan
    ? describeRunPlan(runPlan, t, formatter)
    : exercises.length > 0 && t('task.exerciseCount', { count: exercises.length });
  return (
    <Row gap={isWide ? 'lg' : 'none'} style={[styles.stepper, !isWide && styles.narrow]}>
      {repeatDays && (
        <StepButton
          icon={ChevronLeft}
          label={t('results.previousDate')}
          occurrenceId={previousOccurrenceId}
        />
      )}
      <Column
        gap="none"
        align={isWide && !repeatDays ? 'flex-start' : 'center'}
        fill={!isWide}
        style={isWide && styles.wideText}
      >
        <AppText variant="bodyBold" align="center">
          {t('results.due', {
            dueAt: `${formatter.formatDate(dueAt)}, ${formatter.formatDueTime(dueAt, timeZone)}`,
          })}
          {seriesPosition && (
            <AppText color="textSecondary">{` · ${t('results.seriesPosition', { ...seriesPosition })}`}</AppText>
          )}
        </AppText>
        {isWide && (
          <Row style={styles.plan}>
            <KindLabel kind={kind} />
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {planText}
            </AppText>
          </Row>
        )}
      </Column>
      {repeatDays && (
        <StepButton icon={ChevronRight} label={t('results.nextDate')} occurrenceId={nextOccurrenceId} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  stepper: { minHeight: LAYOUT.touchTarget, marginTop: -SPACING.sm },
  narrow: { marginHorizontal: -SPACING.md, marginBottom: -SPACING.sm },
  // Keeps the second button under the pointer while the date's text changes.
  wideText: { minWidth: 260, flexShrink: 1 },
  plan: { maxWidth: '100%' },
});
