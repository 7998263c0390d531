import isEqual from 'fast-deep-equal';

import { SET_FIELD_NAMES, type SetFieldName } from './exerciseResults';
import { computePlannedSessionSec } from './sessionSteps';
import { getExerciseKey } from '../exercises';
import { computePace } from '../metrics';
import type { Assignment } from '../model/assignment';
import type { CompletionReport, ExerciseResult, RunResult } from '../model/completion';
import type { Exercise, TaskContent, TestUnit } from '../model/taskContent';
import { omitNullish } from '../objects';
import { MAX_SPEED_MPS } from '../run/fixFilter';
import { getRunPlanTotals, getTargetSec } from '../runPlan';

interface Reference {
  source: 'plan' | 'previous';
  value: number;
}

export interface ReportedValue {
  /** An exercise, or a metric of the whole task. */
  subject: { exerciseName: string } | 'durationSec' | 'distanceM' | 'paceSecPerKm';
  unit: TestUnit;
  value: number;
  /** The value that the player most likely meant to be near. */
  reference?: Reference;
}

interface Tolerance {
  /** The range of ordinary values. It does not apply on a side where a reference lies outside it too. */
  range: readonly [minimum: number, maximum: number];
  /** A value is near a reference if it is within this factor of it, or within `maxDifference`. */
  maxFactor: number;
  maxDifference: number;
}

interface Candidate extends Omit<ReportedValue, 'reference' | 'value'>, Tolerance {
  value: number | null | undefined;
  references: Reference[];
}

const SET_TOLERANCES: Record<SetFieldName, Tolerance & { unit: TestUnit }> = {
  reps: { unit: 'reps', range: [0, 200], maxFactor: 3, maxDifference: 20 },
  durationSec: { unit: 'sec', range: [0, 3600], maxFactor: 3, maxDifference: 45 },
  weightKg: { unit: 'kg', range: [0, 200], maxFactor: 3, maxDifference: 10 },
};

const TEST_TOLERANCES: Record<TestUnit, Tolerance> = {
  sec: { range: [1, 3600], maxFactor: 2, maxDifference: 0 },
  m: { range: [0.5, 10_000], maxFactor: 2, maxDifference: 0 },
  cm: { range: [4, 900], maxFactor: 2, maxDifference: 5 },
  reps: SET_TOLERANCES.reps,
  kg: SET_TOLERANCES.weightKg,
  level: { range: [1, 25], maxFactor: 2, maxDifference: 3 },
};

/** Hours and minutes typed as "1:30" are read as under 3 minutes. */
const DURATION_TOLERANCE: Tolerance = { range: [180, 4 * 3600], maxFactor: 4, maxDifference: 600 };
const DISTANCE_TOLERANCE: Tolerance = { range: [0, 45_000], maxFactor: 4, maxDifference: 2000 };
const PACE_TOLERANCE: Tolerance = { range: [150, 900], maxFactor: 1, maxDifference: 0 };
const MIN_TIME_TRIAL_SPEED_MPS = 1;

function listReferences(source: Reference['source'], values: (number | null | undefined)[]): Reference[] {
  return values.flatMap((value) => (value ? [{ source, value }] : []));
}

/** The possible times of a time trial whose name has its distance: "30 m sprint" or "Shuttle run 4 × 10 m". */
function getTimeTrialRange({ name, test }: Exercise): Tolerance['range'] | undefined {
  const match = /(?:^|[^\d.,])(?:(\d+)\s*[x×]\s*)?([1-9]\d*)[\s-]*m\b/i.exec(name);
  if (!match || test?.unit !== 'sec' || test.betterDirection !== 'lower') return undefined;
  const distanceM = Number(match[1] ?? 1) * Number(match[2]);
  return [distanceM / MAX_SPEED_MPS, distanceM / MIN_TIME_TRIAL_SPEED_MPS];
}

function listDoneValues(result: ExerciseResult | undefined, fieldName: SetFieldName): (number | undefined)[] {
  return [...new Set(result?.sets.filter((set) => set.done).map((set) => set[fieldName]))];
}

function listExerciseCandidates(
  result: ExerciseResult,
  previousResult: ExerciseResult | undefined,
): Candidate[] {
  const { planned, testValue } = result;
  const subject = { exerciseName: planned.name };
  if (planned.test) {
    const { unit } = planned.test;
    const tolerance = { ...TEST_TOLERANCES[unit], ...omitNullish({ range: getTimeTrialRange(planned) }) };
    const references = listReferences('previous', [previousResult?.testValue]);
    return [{ ...tolerance, subject, unit, value: testValue, references }];
  }
  return SET_FIELD_NAMES.flatMap((fieldName) => {
    const references = [
      ...listReferences('plan', [planned[fieldName]]),
      ...listReferences('previous', listDoneValues(previousResult, fieldName)),
    ];
    return listDoneValues(result, fieldName).map((value) => ({
      ...SET_TOLERANCES[fieldName],
      subject,
      value,
      references,
    }));
  });
}

function listRunCandidates({ planned, distanceM, movingSec }: RunResult): Candidate[] {
  const references = listReferences('plan', [planned && getRunPlanTotals(planned).workMeters]);
  const targetSec = planned && getTargetSec(planned);
  const paceSecPerKm = computePace([{ sec: movingSec, meters: distanceM }]);
  return [
    {
      ...DURATION_TOLERANCE,
      subject: 'durationSec',
      unit: 'sec',
      value: targetSec && movingSec,
      references: listReferences('plan', [targetSec]),
    },
    { ...DISTANCE_TOLERANCE, subject: 'distanceM', unit: 'm', value: distanceM, references },
    { ...PACE_TOLERANCE, subject: 'paceSecPerKm', unit: 'sec', value: paceSecPerKm, references: [] },
  ];
}

function isImplausible({
  value,
  references,
  range,
  maxFactor,
  maxDifference,
}: Candidate & { value: number }): boolean {
  const referenceValues = references.map((reference) => reference.value);
  const [minimum, maximum] = range;
  if (value < minimum && referenceValues.every((other) => other >= minimum)) return true;
  if (value > maximum && referenceValues.every((other) => other <= maximum)) return true;
  const isNear = (other: number) =>
    Math.abs(value - other) <= maxDifference || Math.max(value / other, other / value) <= maxFactor;
  return referenceValues.length > 0 && !referenceValues.some(isNear);
}

function listImplausibleValues(
  { exerciseResults, runResult, runId, durationSec }: CompletionReport,
  taskContent: TaskContent,
  previousResults: ReadonlyMap<string, ExerciseResult>,
): ReportedValue[] {
  const candidates: Candidate[] = [
    ...(runResult && !runId ? listRunCandidates(runResult) : []),
    ...exerciseResults.flatMap((result) =>
      listExerciseCandidates(result, previousResults.get(getExerciseKey(result.planned))),
    ),
    {
      ...DURATION_TOLERANCE,
      subject: 'durationSec',
      unit: 'sec',
      value: durationSec,
      references: listReferences('plan', [computePlannedSessionSec(taskContent)]),
    },
  ];
  return candidates.flatMap((candidate) => {
    const { subject, unit, value, references } = candidate;
    return value && isImplausible({ ...candidate, value })
      ? [{ subject, unit, value, ...omitNullish({ reference: references[0] }) }]
      : [];
  });
}

/**
 * The values of `report` that are probably typing errors: outside the ordinary range, or far from both the
 * plan and the player's previous result. Zero, a recorded run and what `assignment` already holds are exempt.
 * `previousResults` is keyed by `getExerciseKey`.
 */
export function findImplausibleValues(
  report: CompletionReport,
  assignment: Assignment,
  previousResults: ReadonlyMap<string, ExerciseResult>,
): ReportedValue[] {
  const savedValues = listImplausibleValues(assignment, assignment.taskContent, previousResults);
  return listImplausibleValues(report, assignment.taskContent, previousResults).filter(
    (value) => !savedValues.some((savedValue) => isEqual(savedValue, value)),
  );
}
