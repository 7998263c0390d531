import type { LocalDate } from '../time';
import type { CompletionReport } from './completion';
import type { Review } from './review';
import type { Assignees } from './task';
import type { Exercise, TaskContent } from './taskContent';

export type AssignmentStatus = 'open' | 'done' | 'late' | 'missed';
/** An excused assignment is stored as `open` and shown as `excused`. */
export type DisplayStatus = AssignmentStatus | 'excused';

/** Values computed from a report by `computeMetrics`. An unknown value is absent. */
export interface Metrics {
  distanceM?: number;
  /** For a recorded interval run, the pace of its work intervals. */
  paceSecPerKm?: number;
  /** Actual over planned distance, intervals or sets. */
  planRatio?: number;
  durationSec?: number;
  setsDone?: number;
  setsPlanned?: number;
  volumeKg?: number;
  exercisesDone?: number;
  exercisesPlanned?: number;
  pain?: number;
  soreness?: number;
  /** Keyed by `getExerciseKey`. */
  testValues?: Record<string, number>;
  /** Seconds per km of each finished work interval; null for one without distance. */
  intervalPaces?: (number | null)[];
}

export interface Assignment extends CompletionReport {
  id: string;
  teamId: string;
  taskId: string;
  occurrenceId: string;
  playerId: string;
  dueAt: number;
  taskContent: TaskContent;
  status: AssignmentStatus;
  completedAt: number | null;
  completedBy: 'player' | 'staff' | null;
  /** When the server first received the player's current completion. */
  uploadedAt: number | null;
  /** Revision of the last completion applied, undone ones included; 0 if there is none. */
  completionRevision: number;
  metrics: Metrics;
  /** Why the player is no longer asked to do it. It stays set while a completion reinstates the assignment. */
  cancelReason: 'archived' | 'unassigned' | null;
  /** Set while there is a `cancelReason` and no completion. The assignment then appears in no list or metric. */
  cancelledAt: number | null;
  /** `absenceId` is null when staff excused this assignment alone, or replaced it by rescheduling. */
  excusal: { absenceId: string | null; excusedAt: number; isRescheduled?: boolean } | null;
  staffCompletion: { completedAt: number } | null;
  /** `isCurrent` is false when the server stored the completion's last change after the review. */
  latestReview: (Pick<Review, 'authorId' | 'text' | 'createdAt'> & { isCurrent: boolean }) | null;
  /** The task's revision at the last edit that added, changed or cancelled this assignment. */
  editRevision?: number;
  /** The task's revision at the last edit that added or reinstated this assignment. */
  assignedRevision?: number;
}

/** One player's entry in an occurrence, at most 1 KiB. See `createPlayerResult`. */
export interface PlayerResult {
  status: DisplayStatus;
  completedAt?: number;
  completedBy?: 'player' | 'staff';
  uploadedAt?: number;
  effort?: number;
  runId?: string;
  /** The start of the note; the assignment holds all of it. */
  notePreview?: string;
  /** True when a review exists that is not older than the completion's last change. */
  reviewed?: boolean;
  metrics?: Metrics;
}

export interface Occurrence {
  /** See `getOccurrenceId`. */
  id: string;
  teamId: string;
  taskId: string;
  /** The date in the id. It stays when the occurrence moves, so display `dueAt`. */
  localDate: LocalDate;
  dueAt: number;
  taskContent: TaskContent;
  assignees: Assignees;
  /** The task's `repeatDays`; null for a one-off task. */
  repeatDays: number[] | null;
  /** Why a date was withdrawn before it was due. It is also set while the date holds early completions. */
  cancelReason: 'archived' | 'skipped' | 'removed' | null;
  /** Set when the date was skipped, removed or archived and holds no result. */
  cancelledAt: number | null;
  /** The task's `rescheduledFromId`. */
  rescheduledFromId?: string;
  /** The id of the occurrence that the latest reschedule of this one created. */
  rescheduledToId?: string;
  /** One entry per assignment that is not cancelled. */
  resultsByPlayerId: Record<string, PlayerResult>;
  /** When the server last received a completion after `dueAt`. */
  lateUploadAt?: number;
  /** Measured tests that an edit renamed or removed. Results from before that edit still have values for them. */
  replacedTests?: Exercise[];
}
