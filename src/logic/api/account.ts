import { z } from 'zod';

import type { CallableContracts } from './contract';

export const accountContracts = {
  deleteAccount: { access: 'signedIn', input: z.object({}), output: z.void() },
} as const satisfies CallableContracts;
