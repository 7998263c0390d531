/** `report` holds the form of an open assignment, `correction` that of a completed one. */
export function getAssignmentDraftKey(
  assignmentId: string,
  draftType: 'report' | 'correction' | 'session',
): string {
  return `assignment:${assignmentId}:${draftType}`;
}
