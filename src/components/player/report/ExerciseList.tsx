import { useFormContext } from 'react-hook-form';

import { usePreviousResults } from '@/hooks/player/usePreviousResults';
import { useTranslation } from '@/hooks/useTranslation';
import { describeExerciseList } from '@/i18n/describeWorkload';
import { getExerciseKey } from '@/logic/exercises';
import type { Assignment } from '@/logic/model/assignment';
import type { ReportValues } from '@/logic/player/reportValues';

import { ExerciseCard } from './ExerciseCard';
import { AppText } from '../../ui/AppText';
import { DeferredContent } from '../../ui/DeferredContent';
import { Section } from '../../ui/Section';

interface ExerciseListProps {
  assignment: Assignment;
  /** The exercises from this index on are mounted after the first frame. */
  firstDeferredIndex: number;
  onRestStart(restSec: number): void;
}

export function ExerciseList({ assignment, firstDeferredIndex, onRestStart }: ExerciseListProps) {
  const { t } = useTranslation();
  const exercises = useFormContext<ReportValues>().getValues('exerciseResults');
  const previousResults = usePreviousResults(assignment);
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
        <DeferredContent key={exerciseIndex} isDeferred={exerciseIndex >= firstDeferredIndex}>
          <ExerciseCard
            {...{ assignment, exerciseIndex, onRestStart }}
            previousResult={previousResults.get(getExerciseKey(planned))}
          />
        </DeferredContent>
      ))}
    </Section>
  );
}
