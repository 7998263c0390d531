import { useFieldArray } from 'react-hook-form';

import type { ExerciseValues } from '@/logic/editor/formValues';
import { LIMITS } from '@/logic/limits';
import { showToast, showUndoToast } from '@/store/overlays';

import { useTranslation } from '../useTranslation';
import { useTaskForm } from './useTaskForm';

export function useExerciseList() {
  const { t } = useTranslation();
  const { control, getValues } = useTaskForm();
  const { fields, insert, remove, move } = useFieldArray({ control, name: 'taskContent.exercises' });

  /** Returns false, with a message to the user, if the list is full. */
  function insertExercise(index: number, exercise: ExerciseValues): boolean {
    const exerciseCount = getValues('taskContent.exercises').length;
    if (exerciseCount >= LIMITS.exercisesPerTask) {
      showToast({
        message: t('editor.exercises.limit', { maximum: LIMITS.exercisesPerTask }),
        isError: true,
      });
      return false;
    }
    insert(Math.min(index, exerciseCount), exercise, { shouldFocus: false });
    return true;
  }

  return {
    /** Each row has a stable `id`, and the values that it was added with. */
    rows: fields,
    moveExercise: move,
    appendExercise: (exercise: ExerciseValues) => insertExercise(fields.length, exercise),
    duplicateExercise: (index: number) =>
      insertExercise(index + 1, getValues(`taskContent.exercises.${index}`)),
    removeExercise(index: number): void {
      const exercise = getValues(`taskContent.exercises.${index}`);
      const name = exercise.name.trim();
      remove(index);
      if (name) showUndoToast(t('editor.exercises.removed', { name }), () => insertExercise(index, exercise));
    },
  };
}
