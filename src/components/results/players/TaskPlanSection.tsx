import { memo } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeExercise, describeRunPlan } from '@/i18n/describeTask';
import { getPlannedExercises } from '@/logic/exercises';
import type { TaskContent } from '@/logic/model/taskContent';

import { RunPlanBar } from '../../task/RunPlanBar';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';

/** What the players were given on this date. */
export const TaskPlanSection = memo(function TaskPlanSection({ taskContent }: { taskContent: TaskContent }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { kind, description, runPlan } = taskContent;
  const exercises = getPlannedExercises(taskContent);
  if (!description && !runPlan && exercises.length === 0) return null;
  return (
    <Section title={t('results.taskPlan')}>
      <Card stripColor={kind}>
        {description ? <AppText color="textSecondary">{description}</AppText> : null}
        {runPlan && (
          <>
            <AppText variant="bodyBold">{describeRunPlan(runPlan, t, formatter)}</AppText>
            {runPlan.intervals.length > 0 && <RunPlanBar plan={runPlan} />}
          </>
        )}
        {exercises.map((exercise, index) => (
          <View key={index}>
            <AppText variant="bodyBold">{exercise.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {describeExercise(exercise, t, formatter)}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
});
