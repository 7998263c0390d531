import { z } from 'zod';

import { LIMITS } from '../limits';
import { type CallableContracts, teamInputSchema } from './contract';
import { createLineSchema, documentIdSchema, localDateSchema } from '../model/common';

const groupNameSchema = createLineSchema(1, LIMITS.groupNameLength);

const assignmentInputSchema = teamInputSchema.extend({ assignmentId: documentIdSchema });
const groupInputSchema = teamInputSchema.extend({ groupId: documentIdSchema });
const absenceInputSchema = teamInputSchema.extend({ absenceId: documentIdSchema });

export const assignmentContracts = {
  setAssignmentExcused: {
    access: 'staff',
    input: assignmentInputSchema.extend({ excused: z.boolean() }),
    output: z.void(),
  },
  /** With `onTime`, a completion entered after the due time is dated at the due time. */
  setStaffCompletion: {
    access: 'staff',
    input: assignmentInputSchema.extend({ completed: z.boolean(), onTime: z.boolean().default(false) }),
    output: z.void(),
  },
  saveGroup: {
    access: 'staff',
    input: groupInputSchema.extend({
      name: groupNameSchema,
      playerIds: z.array(documentIdSchema).max(LIMITS.playersPerTeam),
    }),
    output: z.void(),
  },
  deleteGroup: { access: 'staff', input: groupInputSchema, output: z.void() },
  saveAbsence: {
    access: 'staff',
    input: absenceInputSchema
      .extend({ playerId: documentIdSchema, startDate: localDateSchema, endDate: localDateSchema })
      .refine((input) => input.startDate <= input.endDate, 'startDate must not be after endDate'),
    output: z.void(),
  },
  deleteAbsence: { access: 'staff', input: absenceInputSchema, output: z.void() },
} as const satisfies CallableContracts;
