import { getPlannedExercises, getSetCount } from '@/logic/exercises';
import { KIND_DEFINITIONS } from '@/logic/kinds';
import type { Assignment } from '@/logic/model/assignment';
import type { ExerciseResult } from '@/logic/model/completion';
import type { Review } from '@/logic/model/review';
import type { Exercise } from '@/logic/model/taskContent';
import { omitNullish } from '@/logic/objects';
import { getReviewId } from '@/logic/paths';
import { DAY_MS, HOUR_MS } from '@/logic/time';
import { syncReviews } from '@functions/assignments/syncAssignment';
import type { ServerContext } from '@functions/context';
import { getTeamCollection } from '@functions/documents';

import { saveTestRun } from './runBuilder';
import { INACTIVE_PLAYER, SAMPLE_PLAYERS, type SamplePlayer, TIRED_PLAYER } from './samplePlayers';
import { completeTestAssignment } from './taskBuilder';
import { TEST_USERS } from './testUsers';
import { getUniformNoise } from '../simulation/runner';

const NOTES_WITH_REPLIES = [
  ['Felt strong today.', 'It shows. Keep it up!'],
  ['Legs were heavy after school sport.', 'Thanks for telling me. Take tomorrow easy.'],
  ['Did it with Ada before dinner.', 'Good teamwork.'],
] as const;

/** A test's value at a fitness of 0 and of 1, by library id. */
const TEST_VALUE_RANGES: Record<string, [number, number]> = {
  sprint30m: [5.3, 4.5],
  shuttleRun: [6.1, 5.1],
  standingLongJump: [165, 215],
};

function buildExerciseResult(planned: Exercise, fitness: number, skipsLastSet: boolean): ExerciseResult {
  const { reps, durationSec, weightKg, test, libraryId = '' } = planned;
  const setCount = getSetCount(planned);
  const values = omitNullish({
    reps,
    durationSec,
    weightKg: weightKg && Math.round(weightKg * (0.75 + 0.5 * fitness)),
  });
  const sets = Array.from({ length: setCount }, (_, index) => ({
    ...values,
    done: !skipsLastSet || index === 0 || index < setCount - 1,
  }));
  if (!test) return { planned, sets };
  const [lowValue, highValue] = TEST_VALUE_RANGES[libraryId] ?? [10, 30];
  return { planned, sets, testValue: Number((lowValue + (highValue - lowValue) * fitness).toPrecision(3)) };
}

async function addReview(
  context: ServerContext,
  { id: assignmentId, teamId, playerId }: Assignment,
  text: string,
  createdAt: number,
): Promise<void> {
  const authorId = TEST_USERS.coach.userId;
  const review: Review = {
    id: getReviewId(assignmentId, authorId),
    teamId,
    assignmentId,
    playerId,
    authorId,
    text,
    createdAt,
  };
  await getTeamCollection(context, teamId, 'reviews').doc(review.id).set(review);
  await syncReviews(context, teamId, assignmentId);
}

/** Completes the assignment as `player` would have by now, or leaves it open. */
export async function seedResult(
  context: ServerContext,
  assignment: Assignment,
  player: SamplePlayer,
): Promise<void> {
  const { id: assignmentId, teamId, dueAt, taskContent, excusal } = assignment;
  const ageDays = Math.round((context.currentTimeMs - dueAt) / DAY_MS);
  const seed = 100 * ageDays + SAMPLE_PLAYERS.indexOf(player);
  const getRandom = (channel: number) => getUniformNoise(seed, taskContent.title.length, channel);

  const completedAt = Math.round(
    dueAt +
      (getRandom(0) < 0.08 ? 1 + getRandom(1) : -(getRandom(2) < 0.45 ? 24 : 0) - 4 * getRandom(1)) * HOUR_MS,
  );
  // The test player's latest tasks stay open, so that there is something to complete.
  const isLeftOpen =
    (player.userId === TEST_USERS.player.userId && dueAt > context.currentTimeMs - 20 * HOUR_MS) ||
    (player === INACTIVE_PLAYER && ageDays < 6);
  if (
    excusal ||
    isLeftOpen ||
    completedAt > context.currentTimeMs - HOUR_MS ||
    getRandom(3) > player.completionRate
  )
    return;

  const fitness = player.fitness - 0.005 * ageDays + 0.12 * (getRandom(4) - 0.5);
  const hasIntervals = Boolean(taskContent.runPlan?.intervals.length);
  const stopsEarly = player === TIRED_PLAYER && hasIntervals && ageDays <= 8;
  const [note = '', reply] = stopsEarly
    ? ['Calf felt tight, so I stopped.']
    : (NOTES_WITH_REPLIES[Math.floor(getRandom(5) * 30)] ?? []);
  const { reportFields, trackingUnit } = KIND_DEFINITIONS[taskContent.kind];
  const isHard = taskContent.runPlan !== null || trackingUnit === 'set';
  const effort = stopsEarly ? 10 : Math.round((isHard ? 6 : 2) + 2 * getRandom(6));

  if (taskContent.runPlan) {
    const paceSecPerKm = hasIntervals ? 262 - 55 * fitness : 385 - 85 * fitness;
    const startedAt = completedAt - HOUR_MS / 2;
    await saveTestRun(context, {
      teamId,
      userId: player.userId,
      assignmentId,
      startedAt,
      paceSecPerKm,
      seed,
      effort,
      note,
      ...(stopsEarly && { distanceM: 850 }),
    });
  } else {
    const report = {
      effort,
      note,
      exerciseResults: getPlannedExercises(taskContent).map((exercise, index) =>
        buildExerciseResult(exercise, fitness, getRandom(10 + index) < 0.1),
      ),
      durationSec: 60 * Math.round((isHard ? 22 : 9) + 6 * getRandom(7)),
      pain: reportFields.includes('pain')
        ? ageDays === 1
          ? 6
          : Math.min(4, 2 + Math.floor(ageDays / 2))
        : null,
      soreness: reportFields.includes('soreness') ? Math.round(2 + 4.8 * getRandom(8)) : null,
    };
    await completeTestAssignment(context, teamId, assignmentId, report, completedAt);
  }
  if (reply) await addReview(context, assignment, reply, completedAt + HOUR_MS / 2);
}
