import type { MetricKey } from './metrics';
import type { Exercise, TaskKind } from './model/taskContent';

/** Everything that differs between task kinds. Screens read this table and never branch on a kind. */
export interface KindDefinition {
  /** Exercise fields that the editor offers beyond name, sets, reps and duration. */
  extraExerciseFields: readonly ('weightKg' | 'restSec' | 'side' | 'test')[];
  /** Values of a newly added free-text exercise. */
  defaultExercise: Omit<Exercise, 'name'>;
  /** The kind-specific field of the task content; the other two are null. */
  planField: 'circuit' | 'runPlan' | 'painLimit' | null;
  defaultAssigneeType: 'team' | 'players';
  /** Whether a player ticks each set with its values, or each exercise as a whole. */
  trackingUnit: 'set' | 'exercise';
  /** Report fields that the player is asked for beyond effort and note. */
  reportFields: readonly ('runResult' | 'pain' | 'soreness')[];
  /** Columns of Task Results; the first is the key metric. */
  metricKeys: readonly [MetricKey, ...MetricKey[]];
  /** Medical tasks stay active in an absence, cannot be posted, and hide their title in notifications. */
  isMedical: boolean;
}

const DEFAULTS = {
  planField: null,
  defaultAssigneeType: 'team',
  trackingUnit: 'exercise',
  reportFields: [],
  isMedical: false,
} as const satisfies Partial<KindDefinition>;

export const KIND_DEFINITIONS: Record<TaskKind, KindDefinition> = {
  athletic: {
    ...DEFAULTS,
    extraExerciseFields: ['restSec', 'side', 'test'],
    defaultExercise: { sets: 3, reps: 8 },
    planField: 'circuit',
    trackingUnit: 'set',
    metricKeys: ['setsDone'],
  },
  run: {
    ...DEFAULTS,
    extraExerciseFields: ['side'],
    defaultExercise: { durationSec: 30 },
    planField: 'runPlan',
    reportFields: ['runResult'],
    metricKeys: ['paceSecPerKm', 'distanceM', 'planRatio'],
  },
  cooldown: {
    ...DEFAULTS,
    extraExerciseFields: ['side'],
    defaultExercise: { durationSec: 60 },
    reportFields: ['soreness'],
    metricKeys: ['soreness', 'durationSec'],
  },
  strength: {
    ...DEFAULTS,
    extraExerciseFields: ['weightKg', 'restSec', 'side'],
    defaultExercise: { sets: 3, reps: 10, restSec: 60 },
    trackingUnit: 'set',
    metricKeys: ['volumeKg', 'setsDone'],
  },
  stretching: {
    ...DEFAULTS,
    extraExerciseFields: ['side'],
    defaultExercise: { durationSec: 30 },
    metricKeys: ['durationSec', 'exercisesDone'],
  },
  rehab: {
    extraExerciseFields: ['restSec', 'side'],
    defaultExercise: { sets: 2, reps: 12 },
    planField: 'painLimit',
    defaultAssigneeType: 'players',
    trackingUnit: 'set',
    reportFields: ['pain'],
    metricKeys: ['pain', 'setsDone'],
    isMedical: true,
  },
  other: {
    ...DEFAULTS,
    extraExerciseFields: [],
    defaultExercise: {},
    metricKeys: ['exercisesDone'],
  },
};
