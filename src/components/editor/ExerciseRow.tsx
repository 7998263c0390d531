import {
  circuitFieldsSchema,
  exerciseFieldsSchema,
  pickActiveExerciseValues,
} from '@/hooks/editor/fieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { describeExercise } from '@/i18n/describeTask';
import { type ExerciseContext, hasCircuit } from '@/logic/editor/exerciseFields';
import type { ExerciseValues } from '@/logic/editor/formValues';
import { getPlannedExercises } from '@/logic/exercises';

import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { MenuButton, type MenuItem } from '../ui/MenuSheet';

interface ExerciseRowProps {
  values: ExerciseValues;
  context: ExerciseContext;
  menuItems: readonly (MenuItem | false)[];
  onPress(): void;
}

export function ExerciseRow({ values, context, menuItems, onPress }: ExerciseRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const name = values.name.trim() || t('editor.exercises.unnamed');
  const exercise = exerciseFieldsSchema.safeParse(pickActiveExerciseValues(values, context)).data;
  const circuit = hasCircuit(context) ? circuitFieldsSchema.safeParse(context.circuit).data : undefined;
  const [plannedExercise] = getPlannedExercises({
    exercises: exercise ? [exercise] : [],
    circuit: circuit ?? null,
  });
  return (
    <ListRow
      title={name}
      subtitle={
        plannedExercise ? (
          describeExercise(plannedExercise, t, formatter)
        ) : (
          <AppText variant="caption" color="danger">
            {t('validation.invalid')}
          </AppText>
        )
      }
      onPress={onPress}
      action={<MenuButton title={name} items={menuItems} />}
    />
  );
}
