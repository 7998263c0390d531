import { z } from 'zod';

import { type NumberFormatName, parseNumberField } from '@/i18n/validation';
import { type ExerciseContext, getActiveExerciseFields } from '@/logic/editor/exerciseFields';
import type { ExerciseValues } from '@/logic/editor/formValues';
import {
  circuitSchema,
  type Exercise,
  exerciseSchema,
  type IntervalBlock,
  intervalBlockSchema,
  type RunPlan,
  runPlanSchema,
} from '@/logic/model/taskContent';
import { omitNullish } from '@/logic/objects';

// Each schema here reads a part of the form, with its numbers as text, into the model's type.

/** Empty text gives undefined. */
function createOptionalNumberSchema(format: NumberFormatName, modelSchema: z.ZodType) {
  return z
    .string()
    .default('')
    .transform((text, context) => {
      const { value, error } = parseNumberField(text, format, modelSchema);
      if (error) context.addIssue(error);
      return value;
    });
}

function createRequiredNumberSchema(format: NumberFormatName, modelSchema: z.ZodType) {
  return createOptionalNumberSchema(format, modelSchema).pipe(z.number());
}

function createRestSchema(modelSchema: z.ZodType) {
  return createOptionalNumberSchema('seconds', modelSchema).transform((restSec) => restSec ?? 0);
}

/** The input of `exerciseFieldsSchema`. A renamed exercise is no longer the library's. */
export function pickActiveExerciseValues(exercise: ExerciseValues, context: ExerciseContext): unknown {
  const { name, librarySource } = exercise;
  const values = { ...exercise, libraryId: librarySource?.name === name.trim() ? librarySource.id : null };
  return omitNullish(
    Object.fromEntries(getActiveExerciseFields(exercise, context).map((field) => [field, values[field]])),
  );
}

export const exerciseFieldsSchema = exerciseSchema
  .extend({
    reps: createOptionalNumberSchema('integer', exerciseSchema.shape.reps),
    durationSec: createOptionalNumberSchema('seconds', exerciseSchema.shape.durationSec),
    restSec: createOptionalNumberSchema('seconds', exerciseSchema.shape.restSec),
    weightKg: createOptionalNumberSchema('kilograms', exerciseSchema.shape.weightKg),
  })
  .transform(({ name, cue, sets, ...fields }): Exercise => ({
    name,
    ...omitNullish({ ...fields, cue: cue || null, sets: sets === 1 ? null : sets }),
  }));

const intervalRestSchema = createRestSchema(intervalBlockSchema.shape.restSec);

export const intervalFieldsSchema = z
  .discriminatedUnion('workField', [
    z.object({
      workField: z.literal('workMeters'),
      workMeters: createRequiredNumberSchema('meters', intervalBlockSchema.shape.workMeters),
      restSec: intervalRestSchema,
    }),
    z.object({
      workField: z.literal('workSec'),
      workSec: createRequiredNumberSchema('seconds', intervalBlockSchema.shape.workSec),
      restSec: intervalRestSchema,
    }),
  ])
  .transform(({ workField: _workField, ...block }): IntervalBlock => block);

export const runPlanFieldsSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('distance'),
      targetMeters: createRequiredNumberSchema('kilometers', runPlanSchema.shape.targetMeters),
    }),
    z.object({
      type: z.literal('duration'),
      targetSec: createRequiredNumberSchema('minutes', intervalBlockSchema.shape.workSec),
    }),
    z.object({ type: z.literal('intervals'), intervals: z.array(intervalFieldsSchema), repeats: z.number() }),
  ])
  .transform(({ type: _type, ...plan }): RunPlan =>
    'targetSec' in plan
      ? { intervals: [{ workSec: plan.targetSec, restSec: 0 }], repeats: 1 }
      : { intervals: [], repeats: 1, ...plan },
  )
  .pipe(runPlanSchema);

export const circuitFieldsSchema = circuitSchema.extend({
  workSec: createRequiredNumberSchema('seconds', circuitSchema.shape.workSec),
  restSec: createRestSchema(circuitSchema.shape.restSec),
});
