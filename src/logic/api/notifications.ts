import { z } from 'zod';

import { type CallableContracts, teamInputSchema } from './contract';
import { documentIdSchema } from '../model/common';
import { userSchema } from '../model/user';

export const notificationContracts = {
  /** Makes the caller the only user whose messages go to `token`. */
  claimPushToken: {
    access: 'signedIn',
    input: z.object({ token: userSchema.shape.pushToken.unwrap().min(1) }),
    output: z.void(),
  },
  /** Sends a push message to the players who have not completed an occurrence, at most once an hour. */
  remindPlayers: {
    access: 'staff',
    input: teamInputSchema.extend({ occurrenceId: documentIdSchema }),
    output: z.custom<{ playerCount: number; reachedCount: number }>(),
  },
} as const satisfies CallableContracts;
