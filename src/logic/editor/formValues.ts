import { z } from 'zod';

import { localDateSchema } from '../model/common';
import { EXERCISE_SIDES, exerciseSchema, taskKindSchema } from '../model/taskContent';
import type { TaskDefinition } from '../planning/taskEdits';

// These schemas check only the shape of the Task Editor's state, which can hold invalid text.
// The state has the fields of every kind and option, so that switching between them loses nothing.

const exerciseValuesSchema = z.object({
  name: z.string(),
  /** The library entry that the exercise was added from, with its name at that time. */
  librarySource: z.object({ id: z.string(), name: z.string() }).nullable(),
  cue: z.string(),
  sets: z.number(),
  amountField: z.enum(['reps', 'durationSec']),
  reps: z.string(),
  durationSec: z.string(),
  restSec: z.string(),
  weightKg: z.string(),
  side: z.enum(EXERCISE_SIDES).nullable(),
  test: exerciseSchema.shape.test.unwrap().nullable(),
});
export type ExerciseValues = z.infer<typeof exerciseValuesSchema>;

const intervalValuesSchema = z.object({
  workField: z.enum(['workMeters', 'workSec']),
  workMeters: z.string(),
  workSec: z.string(),
  restSec: z.string(),
});
export type IntervalValues = z.infer<typeof intervalValuesSchema>;

export const RUN_PLAN_TYPES = ['distance', 'duration', 'intervals'] as const;
export const DEFAULT_TARGET_MINUTES = 30;

const runPlanValuesSchema = z.object({
  type: z.enum(RUN_PLAN_TYPES),
  targetMeters: z.string(),
  targetSec: z.string(),
  intervals: z.array(intervalValuesSchema),
  repeats: z.number(),
});
export type RunPlanValues = z.infer<typeof runPlanValuesSchema>;

/** The text around the run plan in a title such as "Easy 5 km". */
const titlePatternSchema = z.object({ prefix: z.string(), suffix: z.string(), hasIntervals: z.boolean() });
export type TitlePattern = z.infer<typeof titlePatternSchema>;

export const contentValuesSchema = z.object({
  kind: taskKindSchema,
  /** null while the suggested title applies. */
  title: z.string().nullable(),
  titlePattern: titlePatternSchema.nullable(),
  description: z.string(),
  exercises: z.array(exerciseValuesSchema),
  runPlan: runPlanValuesSchema,
  circuit: z.object({ isEnabled: z.boolean(), rounds: z.number(), workSec: z.string(), restSec: z.string() }),
  painLimit: z.number(),
});
export type ContentValues = z.infer<typeof contentValuesSchema>;

const scheduleValuesSchema = z.object({
  dueAt: z.number(),
  isRepeating: z.boolean(),
  /** null while the weekday follows the date of `dueAt`. */
  repeatDays: z.array(z.number()).nullable(),
  /** The length of the series while `repeatUntil` is null. */
  weekCount: z.number(),
  repeatUntil: localDateSchema.nullable(),
});
export type ScheduleValues = z.infer<typeof scheduleValuesSchema>;

export const ASSIGNEE_TYPES = ['team', 'groups', 'players'] as const;

const assigneeValuesSchema = z.object({
  /** null while the kind's default applies. */
  type: z.enum(ASSIGNEE_TYPES).nullable(),
  groupIds: z.array(z.string()),
  playerIds: z.array(z.string()),
});
export type AssigneeValues = z.infer<typeof assigneeValuesSchema>;

const taskFormValuesSchema = z.object({
  taskContent: contentValuesSchema,
  schedule: scheduleValuesSchema,
  assignees: assigneeValuesSchema,
});
export type TaskFormValues = z.infer<typeof taskFormValuesSchema>;

/** With defaults for the fields that the drafts of earlier app versions lack. */
const storedContentSchema = contentValuesSchema.extend({
  titlePattern: titlePatternSchema.nullable().default(null),
  runPlan: runPlanValuesSchema.extend({ targetSec: z.string().default(String(DEFAULT_TARGET_MINUTES)) }),
});

export const taskDraftSchema = z.object({
  /** Stored so that a retry after a restart cannot create the task twice. */
  taskId: z.string(),
  /** The revision that the draft is based on; 0 for a new task. */
  expectedRevision: z.int(),
  /** The task at `expectedRevision`, for merging. Absent for a new task and in drafts of earlier app versions. */
  baseDefinition: z.custom<TaskDefinition>().optional(),
  /** The date that the editor was opened for. */
  requestedDate: localDateSchema.nullable(),
  values: taskFormValuesSchema.extend({ taskContent: storedContentSchema }),
});
export type TaskDraft = z.infer<typeof taskDraftSchema>;
