import type { Occurrence } from '@/logic/model/assignment';
import type { Task } from '@/logic/model/task';
import type { Membership } from '@/logic/model/team';

import { createTeamCollectionQuery } from '../liveQuery';
import { createPageQuery } from '../pageQuery';

/** The occurrences due from `startMs` on that are not cancelled, earliest first. */
export function createUpcomingOccurrencesQuery(teamId: string, startMs: number) {
  return createTeamCollectionQuery<Occurrence>(teamId, 'occurrences', {
    filters: [
      ['cancelledAt', '==', null],
      ['dueAt', '>=', startMs],
    ],
    orderBy: ['dueAt', 'asc'],
    cacheName: 'planner:upcoming',
  });
}

/** The last `limit` occurrences due before `endMs` that are not cancelled, latest first. */
export function createPastOccurrencesQuery(teamId: string, endMs: number, limit: number) {
  return createPageQuery(
    createTeamCollectionQuery<Occurrence>(teamId, 'occurrences', {
      filters: [
        ['cancelledAt', '==', null],
        ['dueAt', '<', endMs],
      ],
      orderBy: ['dueAt', 'desc'],
      limit,
      cacheName: 'planner:past',
    }),
  );
}

/** The occurrences due in [`startMs`, `endMs`), cancelled ones included, earliest first. */
export function createWeekOccurrencesQuery(teamId: string, startMs: number, endMs: number) {
  return createTeamCollectionQuery<Occurrence>(teamId, 'occurrences', {
    filters: [
      ['dueAt', '>=', startMs],
      ['dueAt', '<', endMs],
    ],
    orderBy: ['dueAt', 'asc'],
    cacheName: `planner:week:${startMs}`,
  });
}

/** The last `limit` archived tasks, most recently archived first. */
export function createArchivedTasksQuery(teamId: string, limit: number) {
  return createPageQuery(
    createTeamCollectionQuery<Task>(teamId, 'tasks', {
      filters: [['archived', '==', true]],
      orderBy: ['updatedAt', 'desc'],
      limit,
      cacheName: 'planner:archived',
    }),
  );
}

/** At most one occurrence: the task's latest that is not cancelled. */
export function createLatestOccurrenceQuery(teamId: string, taskId: string) {
  return createTeamCollectionQuery<Occurrence>(teamId, 'occurrences', {
    filters: [
      ['taskId', '==', taskId],
      ['cancelledAt', '==', null],
    ],
    orderBy: ['dueAt', 'desc'],
    limit: 1,
  });
}

/** At most one active player, to tell whether the team has any without reading the roster. */
export function createAnyPlayerQuery(teamId: string) {
  return createTeamCollectionQuery<Membership>(teamId, 'memberships', {
    filters: [
      ['role', '==', 'player'],
      ['active', '==', true],
    ],
    limit: 1,
  });
}

/** A few members, former ones included, to name them without reading the roster. */
export function createSelectedMembershipsQuery(teamId: string, userIds: string[]) {
  return createTeamCollectionQuery<Membership>(teamId, 'memberships', {
    filters: [['id', 'in', userIds]],
  });
}
