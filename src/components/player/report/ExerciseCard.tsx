import { bisect, cumsum } from 'd3-array';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { updateSetDone } from '@/hooks/player/setUpdates';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeExerciseResult } from '@/i18n/describeResult';
import { describeExercise, joinParts } from '@/i18n/describeTask';
import { getPlannedExercises, getSetCount } from '@/logic/exercises';
import { KIND_DEFINITIONS } from '@/logic/kinds';
import type { Assignment } from '@/logic/model/assignment';
import type { ExerciseResult } from '@/logic/model/completion';
import type { Exercise, TaskContent, TaskKind } from '@/logic/model/taskContent';
import { getSetFieldNames } from '@/logic/player/exerciseResults';
import { countSets, type ReportValues } from '@/logic/player/reportValues';
import { getWorkSec } from '@/logic/player/sessionSteps';
import { LAYOUT, SPACING } from '@/theme';

import { RoundCheckbox } from './RoundCheckbox';
import { SetFields } from './SetFields';
import { TestValueField } from './TestValueField';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Flex';
import { ExerciseTimerButton } from '../session/ExerciseTimerButton';

function isTrackedAsWhole(exercise: Exercise, kind: TaskKind): boolean {
  return KIND_DEFINITIONS[kind].trackingUnit === 'exercise' && !exercise.test;
}

/** How many cards at most start within `viewportHeight`, going by the least height of a card and of a set. */
export function countVisibleExercises(taskContent: TaskContent, viewportHeight: number): number {
  const cardEnds = cumsum(getPlannedExercises(taskContent), (exercise) => {
    const setRowCount = isTrackedAsWhole(exercise, taskContent.kind) ? 0 : getSetCount(exercise);
    return (1 + setRowCount) * (LAYOUT.touchTarget + SPACING.sm) + 2 * SPACING.md;
  });
  return bisect(cardEnds, viewportHeight) + 1;
}

interface ExerciseCardProps {
  assignment: Assignment;
  exerciseIndex: number;
  previousResult: ExerciseResult | undefined;
  /** Called when a set is checked; `restSec` is 0 after the task's last set. */
  onRestStart(restSec: number): void;
}

export function ExerciseCard({ assignment, exerciseIndex, previousResult, onRestStart }: ExerciseCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { control, getValues, setValue } = useFormContext<ReportValues>();
  const values = useWatch({ control, name: `exerciseResults.${exerciseIndex}` });
  const { planned: exercise, sets } = values;
  const { kind, circuit } = assignment.taskContent;
  const hasOneCheckbox = isTrackedAsWhole(exercise, kind);
  const hasTimer = assignment.completedAt === null && !circuit && getWorkSec(exercise) !== null;
  const { doneCount, totalCount } = countSets([values]);
  const isPartlyDone = doneCount > 0 && doneCount < totalCount;
  const caption = joinParts([
    describeExercise(exercise, t, formatter),
    hasOneCheckbox && isPartlyDone && t('player.doneOf', { done: doneCount, total: totalCount }),
  ]);

  function updateSet(setIndex: number, isDone: boolean): void {
    updateSetDone({ getValues, setValue }, { exerciseIndex, setIndex }, isDone);
  }

  function updateSetAndRest(setIndex: number, isDone: boolean): void {
    updateSet(setIndex, isDone);
    const taskCounts = countSets(getValues('exerciseResults'));
    if (isDone) onRestStart(taskCounts.doneCount < taskCounts.totalCount ? (exercise.restSec ?? 0) : 0);
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Column fill gap="none">
          <AppText variant={hasOneCheckbox ? 'bodyBold' : 'heading'}>{exercise.name}</AppText>
          {caption !== '' && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
          {previousResult && !hasOneCheckbox && (
            <AppText variant="caption" color="accent">
              {t('player.lastTime', { result: describeExerciseResult(previousResult, t, formatter) })}
            </AppText>
          )}
        </Column>
        {hasTimer && <ExerciseTimerButton assignment={assignment} exerciseIndex={exerciseIndex} />}
        {hasOneCheckbox && (
          <RoundCheckbox
            label={exercise.name}
            isChecked={doneCount === totalCount}
            onChange={(isDone) => sets.forEach((_set, setIndex) => updateSet(setIndex, isDone))}
          />
        )}
      </Row>
      {exercise.cue ? <AppText variant="caption">{exercise.cue}</AppText> : null}
      {exercise.test ? (
        <TestValueField exercise={exercise} exerciseIndex={exerciseIndex} unit={exercise.test.unit} />
      ) : (
        !hasOneCheckbox &&
        sets.map((set, setIndex) => (
          <SetFields
            key={setIndex}
            {...{ exercise, exerciseIndex, setIndex }}
            fieldNames={getSetFieldNames(exercise, kind)}
            leading={
              <AppText color="textSecondary" style={styles.setLabel}>
                {t(circuit ? 'player.sets.roundLabel' : 'player.sets.label', { number: setIndex + 1 })}
              </AppText>
            }
            trailing={
              <RoundCheckbox
                label={t('player.sets.name', { name: exercise.name, number: setIndex + 1 })}
                isChecked={set.done}
                onChange={(isDone) => updateSetAndRest(setIndex, isDone)}
              />
            }
          />
        ))
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  setLabel: { flexGrow: 1, flexShrink: 0, minWidth: LAYOUT.touchTarget },
});
