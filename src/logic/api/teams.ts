import { z } from 'zod';

import { type CallableContracts, teamInputSchema } from './contract';
import { teamDetailsSchema } from '../model/team';

export const teamContracts = {
  /** The client chooses `teamId`, so a retry creates no second team. */
  createTeam: {
    access: 'signedIn',
    input: teamInputSchema.extend(teamDetailsSchema.shape),
    output: z.void(),
  },
} as const satisfies CallableContracts;
