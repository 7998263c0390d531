/**
 * `report` holds the form of an open assignment, `correction` that of a completed one, and `undone` the
 * completion that the player undid last.
 */
export function getAssignmentDraftKey(
  assignmentId: string,
  draftType: 'report' | 'correction' | 'session' | 'undone',
): string {
  return `assignment:${assignmentId}:${draftType}`;
}
