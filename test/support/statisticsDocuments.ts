import { randomUUID } from 'node:crypto';

import type { Post, Reaction } from '@/logic/model/post';
import type { Run } from '@/logic/model/run';

/** A free run of 5 km in 25:00 with exact totals and no details. */
export function buildRunDocument(fields: Partial<Run> = {}): Run {
  const { endedAt = Date.now(), movingSec = 1500, assignmentId = null } = fields;
  return {
    id: randomUUID(),
    userId: 'player',
    teamId: 'u17',
    assignmentId,
    taskTitle: null,
    free: assignmentId === null,
    startedAt: endedAt - movingSec * 1000,
    endedAt,
    movingSec,
    pausedSec: 0,
    distanceM: 5000,
    steps: null,
    splitsKm: [],
    intervals: [],
    best1KmSec: null,
    best5KmSec: null,
    effort: null,
    note: '',
    ...fields,
  };
}

export function buildPostDocument(fields: Partial<Post> = {}): Post {
  return {
    id: randomUUID(),
    teamId: 'u17',
    authorId: 'player',
    runId: null,
    assignmentId: null,
    achievement: { type: 'streak', streakLength: 5 },
    text: '',
    createdAt: Date.now(),
    ...fields,
  };
}

export function buildReactionDocument({ id: postId, teamId, createdAt }: Post, userId: string): Reaction {
  return { id: userId, teamId, postId, userId, createdAt };
}
