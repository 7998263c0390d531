import { z } from 'zod';

import { type CallableContracts, teamInputSchema } from './contract';
import { documentIdSchema, localDateSchema, timeMsSchema } from '../model/common';
import { assigneesSchema, taskScheduleSchema } from '../model/task';
import { taskContentSchema } from '../model/taskContent';

export const MAX_COPIED_WEEKS = 8;

/** Without underscores, which separate the parts of occurrence and assignment ids. */
const taskIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);
const taskInputSchema = teamInputSchema.extend({ taskId: taskIdSchema });
const occurrenceInputSchema = taskInputSchema.extend({ localDate: localDateSchema });
const revisionOutputSchema = z.custom<{ revision: number }>();

export const taskContracts = {
  /** Creates a task (`expectedRevision` 0), or changes all its upcoming dates. */
  saveTask: {
    access: 'staff',
    input: taskInputSchema.extend({
      expectedRevision: z.int().min(0),
      taskContent: taskContentSchema,
      schedule: taskScheduleSchema,
      assignees: assigneesSchema,
    }),
    output: revisionOutputSchema,
  },
  /** Changes or moves one upcoming date. Omitted fields keep their value. */
  saveOccurrence: {
    access: 'staff',
    input: occurrenceInputSchema.extend({
      expectedRevision: z.int().min(1),
      dueAt: timeMsSchema.optional(),
      taskContent: taskContentSchema.optional(),
      assignees: assigneesSchema.optional(),
    }),
    output: revisionOutputSchema,
  },
  setOccurrenceSkipped: {
    access: 'staff',
    input: occurrenceInputSchema.extend({ skipped: z.boolean() }),
    output: revisionOutputSchema,
  },
  setTaskArchived: {
    access: 'staff',
    input: taskInputSchema.extend({ archived: z.boolean() }),
    output: revisionOutputSchema,
  },
  /** Creates the one-off task `newTaskId` for the players who have not completed a past date. */
  rescheduleOccurrence: {
    access: 'staff',
    input: occurrenceInputSchema.extend({ newTaskId: taskIdSchema, dueAt: timeMsSchema }),
    output: z.custom<{ playerCount: number }>(),
  },
  /** Copies a week's one-off tasks to the next `weekCount` weeks. A repeated `requestId` changes nothing. */
  copyWeek: {
    access: 'staff',
    input: teamInputSchema.extend({
      requestId: documentIdSchema,
      weekStart: localDateSchema,
      weekCount: z.int().min(1).max(MAX_COPIED_WEEKS),
      /** The tasks to copy; all of them if omitted. */
      taskIds: z.array(taskIdSchema).optional(),
    }),
    output: z.custom<{ taskCount: number }>(),
  },
} as const satisfies CallableContracts;
