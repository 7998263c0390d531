import { z } from 'zod';

import { type CallableContracts, teamInputSchema } from './contract';
import { documentIdSchema } from '../model/common';

export const feedContracts = {
  /** Allowed to the post's author and to staff. */
  removePost: {
    access: 'member',
    input: teamInputSchema.extend({ postId: documentIdSchema }),
    output: z.void(),
  },
} as const satisfies CallableContracts;
