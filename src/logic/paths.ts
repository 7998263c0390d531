import type { LocalDate } from './time';

export type TeamCollection =
  | 'memberships'
  | 'groups'
  | 'absences'
  | 'tasks'
  | 'occurrences'
  | 'assignments'
  | 'completions'
  | 'reviews'
  | 'templates'
  | 'posts'
  | 'postStats';

export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

export function getTeamPath(teamId: string): string {
  return `teams/${teamId}`;
}

export function getTeamCollectionPath(teamId: string, collection: TeamCollection): string {
  return `${getTeamPath(teamId)}/${collection}`;
}

export function getTeamDocumentPath(teamId: string, collection: TeamCollection, documentId: string): string {
  return `${getTeamCollectionPath(teamId, collection)}/${documentId}`;
}

export function getRunPath(runId: string): string {
  return `runs/${runId}`;
}

export function getOccurrenceId(taskId: string, localDate: LocalDate): string {
  return `${taskId}_${localDate}`;
}

export function getAssignmentId(occurrenceId: string, playerId: string): string {
  return `${occurrenceId}_${playerId}`;
}

/** Each staff member has one review per assignment. */
export function getReviewId(assignmentId: string, authorId: string): string {
  return `${assignmentId}_${authorId}`;
}
