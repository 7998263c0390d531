import { DEFAULT_PAIN_LIMIT, type TaskContent, type TaskKind } from '@/logic/model/taskContent';

import type { ExerciseId } from './exercises';

export interface TemplateDefinition extends Partial<Pick<TaskContent, 'runPlan' | 'circuit' | 'painLimit'>> {
  kind: TaskKind;
  exerciseIds: readonly ExerciseId[];
}

export const TEMPLATE_DEFINITIONS = {
  bodyweightCircuit: {
    kind: 'athletic',
    exerciseIds: ['jumpingJacks', 'squatJump', 'pushUp', 'mountainClimber', 'skaterJump', 'plank'],
    circuit: { rounds: 3, workSec: 30, restSec: 20 },
  },
  speedTests: { kind: 'athletic', exerciseIds: ['sprint30m', 'shuttleRun', 'standingLongJump'] },
  easyRun: { kind: 'run', exerciseIds: [], runPlan: { targetMeters: 5000, intervals: [], repeats: 1 } },
  trackIntervals: {
    kind: 'run',
    exerciseIds: [],
    runPlan: { intervals: [{ workMeters: 400, restSec: 60 }], repeats: 4 },
  },
  shortIntervals: {
    kind: 'run',
    exerciseIds: [],
    runPlan: { intervals: [{ workSec: 30, restSec: 30 }], repeats: 10 },
  },
  afterMatch: {
    kind: 'cooldown',
    exerciseIds: [
      'easyJog',
      'recoveryWalk',
      'quadStretch',
      'hamstringStretch',
      'calfStretch',
      'bellyBreathing',
    ],
  },
  foamRolling: {
    kind: 'cooldown',
    exerciseIds: ['foamRollCalves', 'foamRollQuads', 'foamRollGlutes', 'foamRollUpperBack', 'legsUpWall'],
  },
  legsAndCore: {
    kind: 'strength',
    exerciseIds: ['gobletSquat', 'romanianDeadlift', 'reverseLunge', 'calfRaise', 'sidePlank'],
  },
  upperBody: { kind: 'strength', exerciseIds: ['pushUp', 'dumbbellRow', 'shoulderPress', 'plank'] },
  homeStrength: { kind: 'strength', exerciseIds: ['squat', 'pushUp', 'gluteBridge', 'deadBug'] },
  hipsAndHamstrings: {
    kind: 'stretching',
    exerciseIds: ['hipFlexorStretch', 'hamstringStretch', 'figureFourStretch', 'butterflyStretch'],
  },
  backAndShoulders: {
    kind: 'stretching',
    exerciseIds: ['catCow', 'childPose', 'spinalTwist', 'chestStretch', 'shoulderStretch', 'neckStretch'],
  },
  ankleStability: {
    kind: 'rehab',
    exerciseIds: ['ankleCircles', 'bandAnkleEversion', 'calfRaise', 'singleLegBalance'],
    painLimit: DEFAULT_PAIN_LIMIT,
  },
  kneeBasics: {
    kind: 'rehab',
    exerciseIds: ['quadSet', 'heelSlide', 'straightLegRaise', 'gluteBridge', 'clamshell'],
    painLimit: 3,
  },
  competitionChecklist: {
    kind: 'other',
    exerciseIds: ['packKit', 'fillWaterBottle', 'checkMeetingPoint', 'earlyNight'],
  },
  videoReview: { kind: 'other', exerciseIds: ['watchVideo', 'noteStrengths', 'setGoal'] },
} satisfies Record<string, TemplateDefinition>;

export type TemplateId = keyof typeof TEMPLATE_DEFINITIONS;
export type TemplateTexts = Record<TemplateId, { title: string; description: string }>;
