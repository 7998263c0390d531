import { z } from 'zod';

import { documentIdSchema } from '../model/common';

/** Who may call. `member`, `staff` and `owner` refer to the team in the input's `teamId`. */
export type AccessLevel = 'public' | 'signedIn' | 'member' | 'staff' | 'owner';

export interface CallableContract {
  access: AccessLevel;
  input: z.ZodType;
  /** Carries the result type only; results are not parsed. */
  output: z.ZodType;
}

export type CallableContracts = Record<string, CallableContract>;

export const teamInputSchema = z.object({ teamId: documentIdSchema });
