import { z } from 'zod';

import type { CallableContracts } from './contract';
import { languageSchema } from '../model/common';

export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

export const signInContracts = {
  requestCode: {
    access: 'public',
    input: z.object({ email: emailSchema, language: languageSchema.default('en') }),
    output: z.void(),
  },
  verifyCode: {
    access: 'public',
    input: z.object({ email: emailSchema, code: signInCodeSchema }),
    output: z.custom<{ token: string }>(),
  },
} as const satisfies CallableContracts;
