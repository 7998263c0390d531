import { z } from 'zod';

import { LIMITS } from '../limits';
import { createLineSchema } from './common';

export const TASK_KINDS = [
  'athletic',
  'run',
  'cooldown',
  'strength',
  'stretching',
  'rehab',
  'other',
] as const;
export const taskKindSchema = z.enum(TASK_KINDS);
export type TaskKind = z.infer<typeof taskKindSchema>;

export const EXERCISE_SIDES = ['each', 'left', 'right'] as const;
export const TEST_UNITS = ['sec', 'm', 'cm', 'reps', 'kg', 'level'] as const;
export type TestUnit = (typeof TEST_UNITS)[number];

export const DEFAULT_PAIN_LIMIT = 4;

const workSecSchema = z.int().min(1).max(LIMITS.workSec);
const restSecSchema = z.int().min(0).max(LIMITS.restSec);
const setCountSchema = z.int().min(1).max(LIMITS.setsPerExercise);
export const weightKgSchema = z.number().min(0).max(LIMITS.weightKg);
export const zeroToTenSchema = z.int().min(0).max(10);

export const exerciseSchema = z.object({
  name: createLineSchema(1, LIMITS.exerciseNameLength),
  /** Id in the built-in library; identifies the exercise across languages. */
  libraryId: z.string().max(60).optional(),
  cue: createLineSchema(0, LIMITS.exerciseCueLength).optional(),
  sets: setCountSchema.optional(),
  reps: z.int().min(1).max(LIMITS.repsPerSet).optional(),
  durationSec: workSecSchema.optional(),
  restSec: restSecSchema.optional(),
  weightKg: weightKgSchema.optional(),
  side: z.enum(EXERCISE_SIDES).optional(),
  /** Present when the exercise is a measured test. */
  test: z.object({ unit: z.enum(TEST_UNITS), betterDirection: z.enum(['lower', 'higher']) }).optional(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

export const intervalBlockSchema = z
  .object({
    workSec: workSecSchema.optional(),
    workMeters: z.int().min(10).max(LIMITS.distanceM).optional(),
    restSec: restSecSchema,
  })
  .refine(
    (block) => (block.workSec === undefined) !== (block.workMeters === undefined),
    'exactly one of workSec and workMeters must be set',
  );
export type IntervalBlock = z.infer<typeof intervalBlockSchema>;

/** Either a target distance, or a list of blocks that is run `repeats` times. */
export const runPlanSchema = z
  .object({
    targetMeters: z.int().min(50).max(LIMITS.distanceM).optional(),
    intervals: z.array(intervalBlockSchema).max(LIMITS.workIntervalsPerPlan),
    repeats: z.int().min(1).max(LIMITS.workIntervalsPerPlan),
  })
  .refine(
    (plan) => (plan.targetMeters === undefined) !== (plan.intervals.length === 0),
    'exactly one of targetMeters and intervals must be set',
  )
  .refine((plan) => plan.intervals.length * plan.repeats <= LIMITS.workIntervalsPerPlan, {
    path: ['repeats'],
    error: `intervals.length * repeats must be at most ${LIMITS.workIntervalsPerPlan}`,
  });
export type RunPlan = z.infer<typeof runPlanSchema>;

/** Runs the task's exercises, tests excepted, in turn for `rounds` rounds. */
export const circuitSchema = z.object({
  rounds: setCountSchema,
  workSec: workSecSchema,
  restSec: restSecSchema,
});
export type Circuit = z.infer<typeof circuitSchema>;

export const taskTitleSchema = createLineSchema(1, LIMITS.taskTitleLength);

export const taskContentSchema = z.object({
  title: taskTitleSchema,
  kind: taskKindSchema,
  description: z.string().trim().max(LIMITS.taskDescriptionLength),
  exercises: z.array(exerciseSchema).max(LIMITS.exercisesPerTask),
  runPlan: runPlanSchema.nullable(),
  circuit: circuitSchema.nullable(),
  painLimit: zeroToTenSchema.nullable(),
});
export type TaskContent = z.infer<typeof taskContentSchema>;

/** Copies the content fields out of a task, which stores them at its top level. */
export function pickTaskContent(source: TaskContent): TaskContent {
  const { title, kind, description, exercises, runPlan, circuit, painLimit } = source;
  return { title, kind, description, exercises, runPlan, circuit, painLimit };
}
