import { useMemo } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOwnAssignments } from '@/hooks/useOwnAssignments';
import { describeExerciseList } from '@/i18n/describeWorkload';
import { getExerciseKey } from '@/logic/exercises';
import type { Assignment } from '@/logic/model/assignment';
import { indexPreviousResults } from '@/logic/player/exerciseResults';
import type { ReportValues } from '@/logic/player/reportValues';

import { ExerciseCard } from './ExerciseCard';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Section';

interface ExerciseListProps {
  assignment: Assignment;
  onRestStart(restSec: number): void;
}

export function ExerciseList({ assignment, onRestStart }: ExerciseListProps) {
  const { t } = useTranslation();
  const exercises = useFormContext<ReportValues>().getValues('exerciseResults');
  const { data: assignments } = useOwnAssignments();
  const previousResults = useMemo(
    () => indexPreviousResults(assignment, assignments ?? []),
    [assignment, assignments],
  );
  const { taskContent } = assignment;
  if (exercises.length === 0) return null;
  return (
    <Section
      title={
        taskContent.circuit ? t('player.circuit', { count: taskContent.circuit.rounds }) : t('player.plan')
      }
      accessory={
        <AppText variant="caption" color="textSecondary">
          {describeExerciseList(taskContent, t)}
        </AppText>
      }
    >
      {exercises.map(({ planned }, exerciseIndex) => (
        <ExerciseCard
          key={exerciseIndex}
          {...{ assignment, exerciseIndex, onRestStart }}
          previousResult={previousResults.get(getExerciseKey(planned))}
        />
      ))}
    </Section>
  );
}
