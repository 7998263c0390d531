import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeExerciseResult, describeRunResult } from '@/i18n/describeResult';
import { describeExercise, describeRunPlan, joinParts } from '@/i18n/describeTask';
import { getSetCount } from '@/logic/exercises';
import { countDoneSets } from '@/logic/metrics';
import type { Assignment } from '@/logic/model/assignment';
import { createStyles, SPACING } from '@/theme';

import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Flex';

interface ComparisonLineProps {
  name: string;
  plannedText: string;
  actualText: string;
  actualCaption?: string;
  isShort?: boolean;
}

function ComparisonLine({ name, plannedText, actualText, actualCaption, isShort }: ComparisonLineProps) {
  return (
    <Row role="group" aria-label={name} gap="md" style={useStyles().line}>
      <Column gap="none" fill>
        <AppText variant="bodyBold">{name}</AppText>
        {plannedText ? (
          <AppText variant="caption" color="textSecondary">
            {plannedText}
          </AppText>
        ) : null}
      </Column>
      <Column gap="none" fill>
        <AppText align="right" color={isShort ? 'late' : 'text'}>
          {actualText}
        </AppText>
        {actualCaption ? (
          <AppText variant="caption" color="textSecondary" align="right">
            {actualCaption}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}

/** Planned against actual for the run and each exercise, with the plan as the player saw it. */
export function PlanComparison({
  assignment: { runResult, runId, exerciseResults },
}: {
  assignment: Assignment;
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  if (!runResult && exerciseResults.length === 0) return null;
  return (
    <View>
      <Row justify="space-between" style={styles.header}>
        <AppText variant="label" color="textSecondary">
          {t('results.details.planned')}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t('results.details.actual')}
        </AppText>
      </Row>
      {runResult && (
        <ComparisonLine
          name={t('task.kinds.run')}
          plannedText={runResult.planned ? describeRunPlan(runResult.planned, t, formatter) : ''}
          actualText={describeRunResult(runResult, t, formatter)}
          actualCaption={joinParts([
            runResult.workIntervals.length > 0 &&
              t('results.details.intervalCount', { count: runResult.workIntervals.length }),
            t(runId ? 'results.sources.recorded' : 'results.sources.selfReported'),
          ])}
        />
      )}
      {exerciseResults.map((exerciseResult, index) => (
        <ComparisonLine
          key={index}
          name={exerciseResult.planned.name}
          plannedText={describeExercise({ ...exerciseResult.planned, restSec: undefined }, t, formatter)}
          actualText={describeExerciseResult(exerciseResult, t, formatter)}
          isShort={countDoneSets(exerciseResult) < getSetCount(exerciseResult.planned)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingBottom: SPACING.xs },
  line: { paddingVertical: SPACING.sm, borderTopWidth: 1, borderColor: colors.border },
}));
