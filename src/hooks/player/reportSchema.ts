import { z } from 'zod';

import { i18n } from '@/i18n';
import { formatNumberField, type NumberFormatName, parseNumberField } from '@/i18n/validation';
import { getPlannedExercises } from '@/logic/exercises';
import type { Assignment } from '@/logic/model/assignment';
import {
  type CompletionReport,
  completionReportSchema,
  type ExerciseResult,
  exerciseResultSchema,
  runResultSchema,
  setResultSchema,
} from '@/logic/model/completion';
import type { Exercise, TestUnit } from '@/logic/model/taskContent';
import { omitNullish } from '@/logic/objects';
import { createPlannedResult, type SetFieldName } from '@/logic/player/exerciseResults';
import type { ReportValues } from '@/logic/player/reportValues';
import { MIN_TASK_RUN_METERS, MIN_TASK_RUN_SEC } from '@/logic/run/documents';
import { MAX_SPEED_MPS } from '@/logic/run/fixFilter';

export const FORMAT_BY_SET_FIELD = {
  reps: 'integer',
  durationSec: 'seconds',
  weightKg: 'kilograms',
} as const satisfies Record<SetFieldName, NumberFormatName>;

const FORMAT_BY_TEST_UNIT = {
  sec: 'decimalSeconds',
  m: 'decimalMeters',
  cm: 'centimeters',
  kg: 'kilograms',
  reps: 'decimal',
  level: 'decimal',
} as const satisfies Record<TestUnit, NumberFormatName>;

export function getTestFormat({ test }: Exercise): NumberFormatName {
  return test ? FORMAT_BY_TEST_UNIT[test.unit] : 'decimal';
}

/** Reads text as a number that satisfies `schema`; empty text gives undefined. */
function createNumberTextSchema(format: NumberFormatName, schema: z.ZodType) {
  return z.string().transform((text, context) => {
    const { value, error } = parseNumberField(text, format, schema);
    if (error) context.addIssue({ code: 'custom', message: error });
    return value;
  });
}

function createSetFieldSchema(fieldName: SetFieldName) {
  return createNumberTextSchema(FORMAT_BY_SET_FIELD[fieldName], setResultSchema.shape[fieldName]);
}

const exerciseValuesSchema = exerciseResultSchema
  .extend({
    sets: z.array(
      setResultSchema.extend({
        reps: createSetFieldSchema('reps'),
        durationSec: createSetFieldSchema('durationSec'),
        weightKg: createSetFieldSchema('weightKg'),
      }),
    ),
    testValue: z.string(),
  })
  .transform(({ planned, sets, testValue: testText }, context): ExerciseResult => {
    const { value: testValue, error } = parseNumberField(
      testText,
      getTestFormat(planned),
      exerciseResultSchema.shape.testValue,
    );
    if (error) context.addIssue({ code: 'custom', path: ['testValue'], message: error });
    return {
      planned,
      sets: sets.map((set) => ({
        ...omitNullish(set),
        done: planned.test ? testValue !== undefined : set.done,
      })),
      ...omitNullish({ testValue }),
    };
  });

/** A self-reported run: both totals or neither, at a speed that a person can run. */
export const runTotalsSchema = z
  .object({
    distanceM: createNumberTextSchema('kilometers', runResultSchema.shape.distanceM.min(MIN_TASK_RUN_METERS)),
    movingSec: createNumberTextSchema('runMinutes', runResultSchema.shape.movingSec.min(MIN_TASK_RUN_SEC)),
  })
  .transform(({ distanceM, movingSec }, context) => {
    if (distanceM === undefined && movingSec === undefined) return null;
    if (distanceM === undefined || movingSec === undefined) {
      const path = [distanceM === undefined ? 'distanceM' : 'movingSec'];
      context.addIssue({ code: 'custom', path, message: i18n.t('validation.required') });
      return z.NEVER;
    }
    if (distanceM / movingSec > MAX_SPEED_MPS)
      context.addIssue({ code: 'custom', path: ['movingSec'], message: i18n.t('player.run.tooFast') });
    return { distanceM, movingSec };
  });

export const durationTextSchema = createNumberTextSchema('minutes', completionReportSchema.shape.durationSec);

/** Turns form values into the report for `assignment`, which keeps its recorded run. */
export function createReportSchema({ taskContent, runId, runResult }: Assignment) {
  return completionReportSchema
    .pick({ effort: true, note: true, pain: true, soreness: true })
    .extend({
      durationSec: durationTextSchema,
      exerciseResults: z.array(exerciseValuesSchema),
      runResult: runTotalsSchema,
    })
    .transform(({ durationSec, exerciseResults, runResult: totals, ...ratings }): CompletionReport => {
      const hasDoneSet = exerciseResults.some(({ sets }) => sets.some((set) => set.done));
      const planned = runResult ? runResult.planned : taskContent.runPlan;
      return {
        ...ratings,
        durationSec: durationSec || null,
        // A plain "Mark done" must not read as 0% of the plan.
        exerciseResults: hasDoneSet ? exerciseResults : [],
        runResult: runId ? runResult : totals && { ...totals, planned, workIntervals: [] },
        runId,
      };
    });
}

/** The form values of the assignment's report; for exercises without a result, those of the plan. */
export function createReportValues(assignment: Assignment): ReportValues {
  const { effort, note, pain, soreness, durationSec, exerciseResults, taskContent } = assignment;
  const selfReportedRun = assignment.runId ? null : assignment.runResult;
  const results =
    exerciseResults.length > 0 ? exerciseResults : getPlannedExercises(taskContent).map(createPlannedResult);
  return {
    effort,
    note,
    pain,
    soreness,
    durationSec: formatNumberField(durationSec, 'minutes'),
    exerciseResults: results.map(({ planned, sets, testValue }) => ({
      planned,
      sets: sets.map((set) => ({
        done: set.done,
        reps: formatNumberField(set.reps, FORMAT_BY_SET_FIELD.reps),
        durationSec: formatNumberField(set.durationSec, FORMAT_BY_SET_FIELD.durationSec),
        weightKg: formatNumberField(set.weightKg, FORMAT_BY_SET_FIELD.weightKg),
      })),
      testValue: formatNumberField(testValue, getTestFormat(planned)),
    })),
    runResult: {
      distanceM: formatNumberField(selfReportedRun?.distanceM, 'kilometers'),
      movingSec: formatNumberField(selfReportedRun?.movingSec, 'runMinutes'),
    },
  };
}
