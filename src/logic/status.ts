import { computeMetrics } from './metrics';
import type { Assignment, DisplayStatus, Occurrence, PlayerResult } from './model/assignment';
import { type Completion, type CompletionReport, EMPTY_REPORT, pickReport } from './model/completion';
import { omitNullish } from './objects';
import { getAssignmentId } from './paths';
import { truncateText } from './text';
import { DAY_MS } from './time';

/** An assignment that is still open this long after `dueAt` is missed. */
export const MISSED_AFTER_MS = DAY_MS;

const NOTE_PREVIEW_LENGTH = 50;

const UNCOMPLETED_FIELDS = {
  ...EMPTY_REPORT,
  completedAt: null,
  completedBy: null,
  uploadedAt: null,
  metrics: {},
};

export function isCompletedStatus(status: DisplayStatus): boolean {
  return status === 'done' || status === 'late';
}

export function getDisplayStatus({ status, excusal }: Pick<Assignment, 'status' | 'excusal'>): DisplayStatus {
  return status === 'open' && excusal ? 'excused' : status;
}

export function createAssignment(
  occurrence: Pick<Occurrence, 'id' | 'teamId' | 'taskId' | 'dueAt' | 'taskContent'>,
  playerId: string,
): Assignment {
  return {
    ...UNCOMPLETED_FIELDS,
    id: getAssignmentId(occurrence.id, playerId),
    teamId: occurrence.teamId,
    taskId: occurrence.taskId,
    occurrenceId: occurrence.id,
    playerId,
    dueAt: occurrence.dueAt,
    taskContent: occurrence.taskContent,
    status: 'open',
    completionRevision: 0,
    cancelReason: null,
    cancelledAt: null,
    excusal: null,
    staffCompletion: null,
    latestReview: null,
  };
}

/**
 * The next revision of a player's completion. A `report` of null undoes it. A correction keeps
 * `completedAt`; otherwise it is `completedAt` (the end of a run) or `currentTimeMs`.
 */
export function createCompletion(
  assignment: Assignment,
  report: CompletionReport | null,
  currentTimeMs: number,
  completedAt = currentTimeMs,
): Completion {
  return {
    ...pickReport(report ?? EMPTY_REPORT),
    id: assignment.id,
    teamId: assignment.teamId,
    playerId: assignment.playerId,
    revision: Math.max(assignment.completionRevision + 1, currentTimeMs),
    completedAt: (assignment.completedBy === 'player' ? assignment.completedAt : null) ?? completedAt,
    undone: report === null,
  };
}

function markCompleted(
  assignment: Assignment,
  completedAt: number,
  completedBy: 'player' | 'staff',
): Assignment {
  const status = completedAt <= assignment.dueAt ? 'done' : 'late';
  return { ...assignment, status, completedAt, completedBy, cancelledAt: null };
}

/**
 * Recomputes an assignment's status, report and metrics. The precedence is the player's completion,
 * `staffCompletion`, cancellation, excusal, missed, open. `receivedAt` is when the server stored
 * `completion`, and caps its `completedAt`.
 */
export function deriveAssignment(
  assignment: Assignment,
  completion: Completion | null,
  currentTimeMs: number,
  receivedAt = currentTimeMs,
): Assignment {
  const baseAssignment = {
    ...assignment,
    ...UNCOMPLETED_FIELDS,
    completionRevision: completion?.revision ?? assignment.completionRevision,
  };
  if (completion && !completion.undone) {
    const uploadedAt = assignment.uploadedAt ?? receivedAt;
    const report = pickReport(completion);
    return markCompleted(
      { ...baseAssignment, ...report, metrics: computeMetrics(report), uploadedAt },
      Math.min(completion.completedAt, uploadedAt),
      'player',
    );
  }
  if (assignment.staffCompletion)
    return markCompleted(baseAssignment, assignment.staffCompletion.completedAt, 'staff');
  if (assignment.cancelReason)
    return { ...baseAssignment, status: 'open', cancelledAt: assignment.cancelledAt ?? currentTimeMs };
  const isMissed = !assignment.excusal && currentTimeMs >= assignment.dueAt + MISSED_AFTER_MS;
  return { ...baseAssignment, status: isMissed ? 'missed' : 'open', cancelledAt: null };
}

/** The assignment's entry in `resultsByPlayerId`, or null if it is cancelled and has none. */
export function createPlayerResult(assignment: Assignment): PlayerResult | null {
  if (assignment.cancelledAt !== null) return null;
  const { completedAt, completedBy, uploadedAt, effort, runId, note, metrics, latestReview } = assignment;
  return {
    status: getDisplayStatus(assignment),
    ...omitNullish({
      completedAt,
      completedBy,
      uploadedAt,
      effort,
      runId,
      notePreview: note ? truncateText(note, NOTE_PREVIEW_LENGTH) : null,
      reviewed: latestReview?.isCurrent,
      metrics: Object.keys(metrics).length > 0 ? metrics : null,
    }),
  };
}
