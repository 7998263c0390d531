import { completionSchema, EMPTY_REPORT } from '@/logic/model/completion';
import { postSchema, reactionSchema } from '@/logic/model/post';
import { reviewSchema } from '@/logic/model/review';
import { runChartSchema, runRouteSchema, runSchema } from '@/logic/model/run';
import { templateSchema } from '@/logic/model/task';
import { createUser } from '@/logic/model/user';
import { buildTaskContent } from '@dev/seed/taskContent';
import { buildTeamDocuments, TEAM_ID } from '@test/support/teamDocuments';

// Each builder returns `{ path, data }` and parses the data with the app's schema, so a schema
// change that the rules do not follow fails these tests.

export { TEAM_ID };
export const TEAM_PATH = `teams/${TEAM_ID}`;
export const OTHER_TEAM_ID = 'u19';
export const SIGNED_OUT = 'signedOut';

export const STAFF = ['assistant', 'coach'];
export const MEMBERS = ['player', 'teammate', ...STAFF];
/** `outsider` is the coach of another team; `removed` was an assistant of this one. */
export const SIGNED_IN = ['outsider', 'removed', ...MEMBERS];
export const ACTORS = [SIGNED_OUT, ...SIGNED_IN];

const TIME_MS = Date.UTC(2026, 0, 5);

export const ACHIEVEMENTS = {
  run: { type: 'run', taskTitle: null, distanceM: 5000, movingSec: 1500, paceSecPerKm: 300 },
  task: { type: 'task', taskTitle: 'Legs and core', kind: 'strength' },
  personalBest: { type: 'personalBest', distanceM: 1000, durationSec: 231.5, previousDurationSec: null },
  streak: { type: 'streak', streakLength: 10 },
};

export function indexByPath(documents) {
  return Object.fromEntries(documents.map(({ path, data }) => [path, data]));
}

export function buildMembership(userId, role, { teamId = TEAM_ID, active = true } = {}) {
  return {
    path: `teams/${teamId}/memberships/${userId}`,
    data: {
      id: userId,
      teamId,
      userId,
      displayName: userId,
      role,
      active,
      joinedAt: TIME_MS,
      removedAt: null,
    },
  };
}

export function buildAssignment(playerId) {
  const id = `task_2026-01-05_${playerId}`;
  return { path: `${TEAM_PATH}/assignments/${id}`, data: { id, teamId: TEAM_ID, playerId, status: 'open' } };
}

export function buildUser(userId) {
  return { path: `users/${userId}`, data: createUser(userId, 'Mia Kern', 'en', TIME_MS) };
}

export function buildCompletion(playerId) {
  const { id } = buildAssignment(playerId).data;
  return {
    path: `${TEAM_PATH}/completions/${id}`,
    data: completionSchema.parse({
      ...EMPTY_REPORT,
      id,
      teamId: TEAM_ID,
      playerId,
      revision: 10,
      completedAt: TIME_MS,
      undone: false,
    }),
  };
}

export function buildReview(authorId) {
  const assignmentId = buildAssignment('player').data.id;
  const id = `${assignmentId}_${authorId}`;
  return {
    path: `${TEAM_PATH}/reviews/${id}`,
    data: reviewSchema.parse({
      id,
      teamId: TEAM_ID,
      assignmentId,
      playerId: 'player',
      authorId,
      text: 'Well done',
      createdAt: TIME_MS,
    }),
  };
}

export function buildTemplate(authorId) {
  const id = `template-${authorId}`;
  return {
    path: `${TEAM_PATH}/templates/${id}`,
    data: templateSchema.parse({
      id,
      teamId: TEAM_ID,
      authorId,
      taskContent: buildTaskContent(),
      createdAt: TIME_MS,
    }),
  };
}

export function buildPost(authorId, achievement = ACHIEVEMENTS.streak, id = `post-${authorId}`) {
  return {
    path: `${TEAM_PATH}/posts/${id}`,
    data: postSchema.parse({
      id,
      teamId: TEAM_ID,
      authorId,
      runId: null,
      assignmentId: null,
      achievement,
      text: '',
      createdAt: TIME_MS,
    }),
  };
}

/** The post that `buildReaction` reacts to. */
export const BASE_POST = buildPost('teammate', ACHIEVEMENTS.run, 'base-post');

export function buildReaction(userId) {
  return {
    path: `${BASE_POST.path}/reactions/${userId}`,
    data: reactionSchema.parse({
      id: userId,
      teamId: TEAM_ID,
      postId: BASE_POST.data.id,
      userId,
      createdAt: TIME_MS,
    }),
  };
}

export function buildRun(userId) {
  const id = `run-${userId}`;
  return {
    path: `runs/${id}`,
    data: runSchema.parse({
      id,
      userId,
      teamId: TEAM_ID,
      assignmentId: null,
      taskTitle: null,
      free: true,
      startedAt: TIME_MS,
      endedAt: TIME_MS + 330_000,
      movingSec: 330,
      pausedSec: 0,
      distanceM: 1100.5,
      steps: 900,
      splitsKm: [{ km: 1, sec: 300, steps: 820 }],
      intervals: [],
      best1KmSec: 298.2,
      best5KmSec: null,
      effort: null,
      note: '',
    }),
  };
}

export function buildRunDetail(userId, id) {
  return {
    path: `${buildRun(userId).path}/details/${id}`,
    data:
      id === 'chart'
        ? runChartSchema.parse({ id, userId, bucketSec: 5, speedsMps: [3.3], steps: [14], pauses: [] })
        : runRouteSchema.parse({ id, userId, points: '_ibE_ibE', times: '?', segmentStartIndexes: [0] }),
  };
}

export function buildFeedback(userId) {
  const id = `feedback-${userId}`;
  return {
    path: `feedback/${id}`,
    data: { id, userId, topic: 'idea', body: 'More templates', appVersion: '1.0.0', createdAt: TIME_MS },
  };
}

/** Every actor has an assignment, so that a denied completion is never due to a missing one. */
export function buildBaseDocuments() {
  return {
    ...buildTeamDocuments(),
    ...indexByPath([
      buildMembership('removed', 'assistant', { active: false }),
      buildMembership('outsider', 'coach', { teamId: OTHER_TEAM_ID }),
      ...ACTORS.map((actor) => buildAssignment(actor)),
      BASE_POST,
    ]),
  };
}
