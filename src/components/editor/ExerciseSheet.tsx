import { useTaskForm } from '@/hooks/editor/useTaskForm';
import { useTranslation } from '@/hooks/useTranslation';
import {
  type ExerciseContext,
  getActiveExerciseFields,
  isCircuitStation,
} from '@/logic/editor/exerciseFields';
import type { ExerciseValues } from '@/logic/editor/formValues';
import { LIMITS } from '@/logic/limits';
import { EXERCISE_SIDES } from '@/logic/model/taskContent';

import { FormNumberField, FormTextField } from './FormFields';
import { TestFields } from './TestFields';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';

const AMOUNT_FIELDS = ['reps', 'durationSec'] as const;
const NUMBER_FIELDS = [
  { field: 'reps', format: 'integer' },
  { field: 'durationSec', format: 'seconds' },
  { field: 'weightKg', format: 'kilograms' },
  { field: 'restSec', format: 'seconds' },
] as const;

interface ExerciseSheetProps {
  index: number;
  values: ExerciseValues;
  context: ExerciseContext;
  onClose(): void;
}

/** Edits the exercise directly in the task's form, so closing the sheet loses nothing. */
export function ExerciseSheet({ index, values, context, onClose }: ExerciseSheetProps) {
  const { t } = useTranslation();
  const { setValue, trigger } = useTaskForm();
  const path = `taskContent.exercises.${index}` as const;
  const activeFields = getActiveExerciseFields(values, context);

  async function closeIfValid(): Promise<void> {
    if (await trigger(path)) onClose();
  }

  return (
    <Sheet
      title={t('editor.exercise.title')}
      onClose={onClose}
      footer={<Button fill label={t('common.done')} onPress={closeIfValid} />}
    >
      <FormTextField name={`${path}.name`} label={t('editor.exercise.name')} autoFocus={values.name === ''} />
      {isCircuitStation(values, context) ? (
        <Notice message={t('editor.circuit.stationHint')} />
      ) : (
        <>
          <Stepper
            label={t('editor.exercise.sets')}
            value={values.sets}
            minimum={1}
            maximum={LIMITS.setsPerExercise}
            onChange={(sets) => setValue(`${path}.sets`, sets)}
          />
          <SegmentedControl
            label={t('editor.exercise.amountField')}
            options={AMOUNT_FIELDS.map((value) => ({
              value,
              label: t(`editor.exercise.amountFields.${value}`),
            }))}
            value={values.amountField}
            onChange={(amountField) => setValue(`${path}.amountField`, amountField)}
          />
          <Row align="flex-start">
            {NUMBER_FIELDS.filter(({ field }) => activeFields.includes(field)).map(({ field, format }) => (
              <FormNumberField
                fill
                key={field}
                name={`${path}.${field}`}
                format={format}
                label={t(`editor.exercise.${field}`)}
              />
            ))}
          </Row>
        </>
      )}
      {activeFields.includes('side') && (
        <Field label={t('editor.exercise.side')}>
          <SegmentedControl
            label={t('editor.exercise.side')}
            options={[null, ...EXERCISE_SIDES].map((value) => ({
              value,
              label: t(`editor.exercise.sides.${value ?? 'none'}`),
            }))}
            value={values.side}
            onChange={(side) => setValue(`${path}.side`, side)}
          />
        </Field>
      )}
      {activeFields.includes('test') && (
        <TestFields test={values.test} onChange={(test) => setValue(`${path}.test`, test)} />
      )}
      <FormTextField
        multiline
        name={`${path}.cue`}
        label={t('editor.exercise.cue')}
        placeholder={t('editor.exercise.cuePlaceholder')}
      />
    </Sheet>
  );
}
