import { z } from 'zod';

import { LIMITS } from '../limits';
import { documentIdSchema, timeMsSchema } from './common';
import { effortSchema, noteSchema } from './completion';
import { taskTitleSchema } from './taskContent';

const secondsSchema = z.number().min(0).max(LIMITS.sessionSec);
const metersSchema = z.number().min(0).max(LIMITS.distanceM);
/** null when the pedometer gave no count. */
const stepCountSchema = z.int().min(0).nullable();

/** A saved run without coordinates. The route and chart samples are in `runs/{id}/details`. */
export const runSchema = z.object({
  id: documentIdSchema,
  userId: documentIdSchema,
  teamId: documentIdSchema.nullable(),
  assignmentId: documentIdSchema.nullable(),
  taskTitle: taskTitleSchema.nullable(),
  free: z.boolean(),
  startedAt: timeMsSchema,
  endedAt: timeMsSchema,
  movingSec: secondsSchema,
  pausedSec: secondsSchema,
  distanceM: metersSchema,
  steps: stepCountSchema,
  /** Full kilometres only; `km` starts at 1. */
  splitsKm: z
    .array(z.object({ km: z.int().min(1), sec: secondsSchema, steps: stepCountSchema }))
    .max(LIMITS.distanceM / 1000),
  /** `idx` is the number of the work interval, from 1; its rest has the same `idx`. */
  intervals: z
    .array(
      z.object({
        idx: z.int().min(1),
        kind: z.enum(['work', 'rest']),
        sec: secondsSchema,
        meters: metersSchema,
        steps: stepCountSchema,
        /** False for the interval that Finish cut short. */
        finished: z.boolean(),
      }),
    )
    .max(2 * LIMITS.workIntervalsPerPlan),
  best1KmSec: secondsSchema.nullable(),
  best5KmSec: secondsSchema.nullable(),
  effort: effortSchema.nullable(),
  note: noteSchema,
});
export type Run = z.infer<typeof runSchema>;

export const RUN_DETAIL_IDS = ['chart', 'route', 'staffRoute'] as const;

const MAX_ENCODED_LENGTH = 200_000;
export const MAX_SAMPLE_COUNT = 2000;

/** `runs/{id}/details/route`, and `staffRoute`, which lacks the first and last 200 m. */
export const runRouteSchema = z.object({
  id: z.enum(['route', 'staffRoute']),
  userId: documentIdSchema,
  /** An encoded polyline at 1e-6 precision. */
  points: z.string().max(MAX_ENCODED_LENGTH),
  /** The encoded time of each point. */
  times: z.string().max(MAX_ENCODED_LENGTH),
  segmentStartIndexes: z.array(z.int().min(0)).max(MAX_SAMPLE_COUNT),
});
export type RunRoute = z.infer<typeof runRouteSchema>;

/** `runs/{id}/details/chart`: one speed and step sample per `bucketSec` of elapsed time. */
export const runChartSchema = z.object({
  id: z.literal('chart'),
  userId: documentIdSchema,
  bucketSec: secondsSchema.min(1),
  speedsMps: z.array(z.number().min(0)).max(MAX_SAMPLE_COUNT),
  steps: z.array(stepCountSchema).max(MAX_SAMPLE_COUNT),
  pauses: z.array(z.object({ startSec: secondsSchema, durationSec: secondsSchema })).max(MAX_SAMPLE_COUNT),
});
export type RunChart = z.infer<typeof runChartSchema>;
