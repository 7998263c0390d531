import type { Assignment, Occurrence } from '../model/assignment';

export const EDIT_FIELDS = [
  'playerId',
  'occurrenceId',
  'cancelledAt',
  'excusal',
  'assignedRevision',
  'editRevision',
] as const;
export type AssignmentEdit = Pick<Assignment, (typeof EDIT_FIELDS)[number]>;

export type TaskChangeType = 'created' | 'changed' | 'cancelled' | 'dateCancelled';

export interface TaskChange {
  type: TaskChangeType;
  /** The date that the message names. */
  occurrence: Occurrence;
}

/** The edits of a task after `previousRevision`, up to `revision`. */
interface TaskEdit {
  previousRevision: number;
  revision: number;
  /** By due time, cancelled ones included. */
  upcomingOccurrences: readonly Occurrence[];
}

/**
 * What an edit means for one player, or undefined if it touched no date that they still had to do.
 * `edits` are the player's assignments that changed after `previousRevision`.
 */
export function findTaskChange(
  { previousRevision, revision, upcomingOccurrences }: TaskEdit,
  playerId: string,
  edits: readonly AssignmentEdit[],
): TaskChange | undefined {
  const isOpen = ({ resultsByPlayerId }: Occurrence) => resultsByPlayerId[playerId]?.status === 'open';
  const nextOccurrence = upcomingOccurrences.find(isOpen);
  if (previousRevision === 0) return nextOccurrence && { type: 'created', occurrence: nextOccurrence };

  const editsByOccurrenceId = new Map(edits.map((edit) => [edit.occurrenceId, edit]));
  const getEdit = ({ id }: Occurrence) => editsByOccurrenceId.get(id);
  // A later revision has an event of its own.
  const isInEdit = (editRevision = Infinity) => previousRevision < editRevision && editRevision <= revision;
  const isAdded = (occurrence: Occurrence) => isInEdit(getEdit(occurrence)?.assignedRevision);
  const isEdited = (occurrence: Occurrence) =>
    isAdded(occurrence) || isInEdit(getEdit(occurrence)?.editRevision);

  const assignedOccurrences = upcomingOccurrences.filter(
    ({ resultsByPlayerId }) => playerId in resultsByPlayerId,
  );
  const cancelledOccurrences = upcomingOccurrences.filter((occurrence) => {
    const edit = getEdit(occurrence);
    return edit && edit.cancelledAt !== null && !edit.excusal && isInEdit(edit.editRevision);
  });
  const [cancelledOccurrence] = cancelledOccurrences;

  if (nextOccurrence && assignedOccurrences.filter(isOpen).some(isEdited)) {
    const isNew = !cancelledOccurrence && assignedOccurrences.every(isAdded);
    return { type: isNew ? 'created' : 'changed', occurrence: nextOccurrence };
  }
  if (!cancelledOccurrence) return undefined;
  if (cancelledOccurrences.length === 1 && cancelledOccurrence.repeatDays)
    return { type: 'dateCancelled', occurrence: cancelledOccurrence };
  return nextOccurrence
    ? { type: 'changed', occurrence: nextOccurrence }
    : { type: 'cancelled', occurrence: cancelledOccurrence };
}
