import type { Occurrence, PlayerResult } from '../model/assignment';
import type { TaskContent, TaskKind } from '../model/taskContent';
import { getAssignmentId } from '../paths';

/** A player's entry in an occurrence, with the occurrence fields that analysis needs. */
export interface DatedResult extends PlayerResult {
  assignmentId: string;
  occurrenceId: string;
  playerId: string;
  dueAt: number;
  kind: TaskKind;
  taskContent: TaskContent;
}

// An unchanged document keeps its identity between snapshots, so a live update flattens one occurrence only.
const resultsByOccurrence = new WeakMap<Occurrence, DatedResult[]>();

export function flattenOccurrence(occurrence: Occurrence): readonly DatedResult[] {
  const { id: occurrenceId, dueAt, taskContent } = occurrence;
  const results =
    resultsByOccurrence.get(occurrence) ??
    Object.entries(occurrence.resultsByPlayerId).map(([playerId, result]) => ({
      ...result,
      assignmentId: getAssignmentId(occurrenceId, playerId),
      occurrenceId,
      playerId,
      dueAt,
      kind: taskContent.kind,
      taskContent,
    }));
  resultsByOccurrence.set(occurrence, results);
  return results;
}

/** One result per assignment, in the order of `occurrences`. */
export function flattenOccurrences(occurrences: readonly Occurrence[]): DatedResult[] {
  return occurrences.flatMap(flattenOccurrence);
}
