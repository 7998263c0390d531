import { z } from 'zod';

import { LIMITS } from '../limits';
import type { LocalDate } from '../time';
import { documentIdSchema, localDateSchema, timeMsSchema } from './common';
import { type TaskContent, taskContentSchema } from './taskContent';

export const taskScheduleSchema = z
  .object({
    /** The due time of a one-off task; for a repeat, its first possible date and its wall-clock time. */
    dueAt: timeMsSchema,
    /** ISO weekdays (Monday is 1), or null for a one-off task. */
    repeatDays: z.array(z.int().min(1).max(7)).min(1).max(7).nullable(),
    /** Last possible date of a repeat, inclusive. */
    repeatUntil: localDateSchema.nullable(),
  })
  .refine(
    (schedule) => (schedule.repeatDays === null) === (schedule.repeatUntil === null),
    'repeatDays and repeatUntil must both be set or both be null',
  );
export type TaskSchedule = z.infer<typeof taskScheduleSchema>;

export const assigneesSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('team') }),
  z.object({
    type: z.literal('groups'),
    groupIds: z.array(documentIdSchema).min(1).max(LIMITS.groupsPerTeam),
  }),
  z.object({
    type: z.literal('players'),
    playerIds: z.array(documentIdSchema).min(1).max(LIMITS.playersPerTeam),
  }),
]);
export type Assignees = z.infer<typeof assigneesSchema>;

/** What differs from the series on one date. */
export interface OccurrenceOverride {
  skipped?: boolean;
  dueAt?: number;
  taskContent?: TaskContent;
  assignees?: Assignees;
}

export interface Task extends TaskContent, TaskSchedule {
  id: string;
  teamId: string;
  /** null once the creator's account is deleted. */
  createdBy: string | null;
  createdAt: number;
  updatedAt: number;
  assignees: Assignees;
  archived: boolean;
  /** Starts at 1 and increases with every change by staff. */
  revision: number;
  /** Keyed by the occurrence's `localDate`. */
  overridesByLocalDate: Record<LocalDate, OccurrenceOverride>;
  /** A permutation from scheduled dates to the dates in occurrence ids, so that a moved date keeps its id. */
  localDatesByScheduledDate: Record<LocalDate, LocalDate>;
  /** The last revision whose assignments are all written; 0 before the first. */
  reconciledRevision: number;
  /** When the reconciliation job must next look at the task; null if never. */
  reconcileAt: number | null;
  /** No occurrence of the task is due after this time. */
  endsAt: number;
  /** Shared by the tasks that one `copyWeek` call created. */
  copyRequestId: string | null;
  /** For a task that `rescheduleOccurrence` created, the id of the original occurrence. */
  rescheduledFromId?: string;
}

export const templateSchema = z.object({
  id: documentIdSchema,
  teamId: documentIdSchema,
  authorId: documentIdSchema,
  taskContent: taskContentSchema,
  createdAt: timeMsSchema,
});
export type Template = z.infer<typeof templateSchema>;
