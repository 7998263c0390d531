import type { Assignment, Occurrence } from '@/logic/model/assignment';
import type { Task } from '@/logic/model/task';
import type { Absence, Group, Membership, Team } from '@/logic/model/team';
import { userSchema } from '@/logic/model/user';
import { getTeamPath, getUserPath } from '@/logic/paths';

import {
  createCollectionQuery,
  createDocumentQuery,
  createTeamCollectionQuery,
  createTeamDocumentQuery,
} from '../liveQuery';

export function createUserQuery(userId: string) {
  return createDocumentQuery(getUserPath(userId), { schema: userSchema });
}

export function createOwnMembershipsQuery(userId: string) {
  return createCollectionQuery<Membership>('memberships', {
    isCollectionGroup: true,
    filters: [
      ['userId', '==', userId],
      ['active', '==', true],
    ],
  });
}

export function createTeamQuery(teamId: string) {
  return createDocumentQuery<Team>(getTeamPath(teamId), { teamId });
}

/** Former members included. */
export function createMembershipsQuery(teamId: string) {
  return createTeamCollectionQuery<Membership>(teamId, 'memberships');
}

export function createMembershipQuery(teamId: string, userId: string) {
  return createTeamDocumentQuery<Membership>(teamId, 'memberships', userId);
}

export function createGroupsQuery(teamId: string) {
  return createTeamCollectionQuery<Group>(teamId, 'groups');
}

export function createAbsencesQuery(teamId: string) {
  return createTeamCollectionQuery<Absence>(teamId, 'absences', { orderBy: ['endDate', 'desc'] });
}

export function createTaskQuery(teamId: string, taskId: string) {
  return createTeamDocumentQuery<Task>(teamId, 'tasks', taskId);
}

export function createOccurrenceQuery(teamId: string, occurrenceId: string) {
  return createTeamDocumentQuery<Occurrence>(teamId, 'occurrences', occurrenceId);
}

export function createAssignmentQuery(teamId: string, assignmentId: string) {
  return createTeamDocumentQuery<Assignment>(teamId, 'assignments', assignmentId);
}

/** The occurrences due in [`startMs`, `endMs`) that are not cancelled, earliest first. */
export function createOccurrenceRangeQuery(
  teamId: string,
  startMs: number,
  endMs: number,
  cacheName: string,
) {
  return createTeamCollectionQuery<Occurrence>(teamId, 'occurrences', {
    filters: [
      ['cancelledAt', '==', null],
      ['dueAt', '>=', startMs],
      ['dueAt', '<', endMs],
    ],
    orderBy: ['dueAt', 'asc'],
    cacheName,
  });
}
