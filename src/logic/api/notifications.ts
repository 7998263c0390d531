import { z } from 'zod';

import { type CallableContracts, teamInputSchema } from './contract';
import { documentIdSchema } from '../model/common';

export const notificationContracts = {
  /** Sends a push message to the players who have not completed an occurrence, at most once an hour. */
  remindPlayers: {
    access: 'staff',
    input: teamInputSchema.extend({ occurrenceId: documentIdSchema }),
    output: z.custom<{ playerCount: number; reachedCount: number }>(),
  },
} as const satisfies CallableContracts;
