import { z } from 'zod';

import { LIMITS } from '../limits';
import { documentIdSchema, timeMsSchema } from './common';
import { exerciseSchema, runPlanSchema, weightKgSchema, zeroToTenSchema } from './taskContent';

export const effortSchema = z.int().min(1).max(10);
export const noteSchema = z.string().trim().max(LIMITS.noteLength);
const sessionSecSchema = z.number().min(0).max(LIMITS.sessionSec);
const distanceMSchema = z.number().min(0).max(LIMITS.distanceM);

export const setResultSchema = z.object({
  done: z.boolean(),
  reps: z.int().min(0).max(LIMITS.repsPerSet).optional(),
  weightKg: weightKgSchema.optional(),
  durationSec: sessionSecSchema.optional(),
});
export type SetResult = z.infer<typeof setResultSchema>;

export const exerciseResultSchema = z.object({
  /** The exercise as the player saw it (see `getPlannedExercises`). */
  planned: exerciseSchema,
  sets: z.array(setResultSchema).max(LIMITS.setsPerExercise),
  testValue: z.number().min(0).max(LIMITS.testValue).optional(),
});
export type ExerciseResult = z.infer<typeof exerciseResultSchema>;

export const runResultSchema = z.object({
  /** The plan as the player saw it. */
  planned: runPlanSchema.nullable(),
  distanceM: distanceMSchema,
  movingSec: sessionSecSchema,
  /** The work intervals that were run to their end, in order. Empty for a self-reported run. */
  workIntervals: z
    .array(z.object({ sec: sessionSecSchema, meters: distanceMSchema }))
    .max(LIMITS.workIntervalsPerPlan),
});
export type RunResult = z.infer<typeof runResultSchema>;

/** What a player reports. A plain "Mark done" is `EMPTY_REPORT`. */
export const completionReportSchema = z.object({
  effort: effortSchema.nullable(),
  note: noteSchema,
  pain: zeroToTenSchema.nullable(),
  soreness: zeroToTenSchema.nullable(),
  /** Measured or typed length of the session. */
  durationSec: sessionSecSchema.nullable(),
  exerciseResults: z.array(exerciseResultSchema).max(LIMITS.exercisesPerTask),
  runResult: runResultSchema.nullable(),
  /** The recorded run. A `runResult` without it is self-reported. */
  runId: documentIdSchema.nullable(),
});
export type CompletionReport = z.infer<typeof completionReportSchema>;

export const EMPTY_REPORT: CompletionReport = {
  effort: null,
  note: '',
  pain: null,
  soreness: null,
  durationSec: null,
  exerciseResults: [],
  runResult: null,
  runId: null,
};

export const completionSchema = completionReportSchema.extend({
  /** Equal to the assignment's id. */
  id: documentIdSchema,
  teamId: documentIdSchema,
  playerId: documentIdSchema,
  /** The device time in epoch ms, or the previous revision plus 1 if that is higher. */
  revision: z.int().min(1),
  completedAt: timeMsSchema,
  undone: z.boolean(),
});
export type Completion = z.infer<typeof completionSchema>;

/** Copies the report fields out of a completion or an assignment. */
export function pickReport(source: CompletionReport): CompletionReport {
  const { effort, note, pain, soreness, durationSec, exerciseResults, runResult, runId } = source;
  return { effort, note, pain, soreness, durationSec, exerciseResults, runResult, runId };
}
