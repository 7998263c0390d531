import type { Assignment, Occurrence } from '@/logic/model/assignment';
import { PREVIOUS_OCCURRENCE_COUNT } from '@/logic/results/series';

import { createTeamCollectionQuery } from '../liveQuery';

/** Latest first. A one-off task has no earlier dates of its own, so it is compared with tasks of the same title. */
export function createPreviousOccurrencesQuery({
  id,
  teamId,
  taskId,
  dueAt,
  repeatDays,
  taskContent,
}: Occurrence) {
  return createTeamCollectionQuery<Occurrence>(teamId, 'occurrences', {
    filters: [
      repeatDays ? ['taskId', '==', taskId] : ['taskContent.title', '==', taskContent.title],
      ['cancelledAt', '==', null],
      ['dueAt', '<', dueAt],
    ],
    orderBy: ['dueAt', 'desc'],
    limit: PREVIOUS_OCCURRENCE_COUNT,
    cacheName: `previous:${id}`,
  });
}

export function createNextOccurrenceQuery({ id, teamId, taskId, dueAt }: Occurrence) {
  return createTeamCollectionQuery<Occurrence>(teamId, 'occurrences', {
    filters: [
      ['taskId', '==', taskId],
      ['cancelledAt', '==', null],
      ['dueAt', '>', dueAt],
    ],
    orderBy: ['dueAt', 'asc'],
    limit: 1,
    cacheName: `next:${id}`,
  });
}

/** The occurrences due before `startMs` that have received a completion since then. */
export function createLateUploadOccurrencesQuery(teamId: string, startMs: number) {
  return createTeamCollectionQuery<Occurrence>(teamId, 'occurrences', {
    filters: [
      ['lateUploadAt', '>=', startMs],
      ['dueAt', '<', startMs],
    ],
    orderBy: ['lateUploadAt', 'asc'],
    cacheName: 'lateUploads',
  });
}

/** Every date of a task, earliest first. */
export function createSeriesQuery(teamId: string, taskId: string) {
  return createTeamCollectionQuery<Occurrence>(teamId, 'occurrences', {
    filters: [
      ['taskId', '==', taskId],
      ['cancelledAt', '==', null],
    ],
    orderBy: ['dueAt', 'asc'],
  });
}

/** The assignments of a task that carry a note. */
export function createNotedAssignmentsQuery(teamId: string, taskId: string) {
  return createTeamCollectionQuery<Assignment>(teamId, 'assignments', {
    filters: [
      ['taskId', '==', taskId],
      ['note', '>', ''],
    ],
    orderBy: ['note', 'asc'],
  });
}
