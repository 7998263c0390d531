import { z } from 'zod';

import type { CallableContracts } from './contract';
import { type AppVersion, phonePlatformSchema } from '../account/appVersion';

const exportCursorSchema = z.object({
  sourceIndex: z.int().min(0),
  offset: z.int32().min(0),
});
export type ExportCursor = z.infer<typeof exportCursorSchema>;

export interface ExportPage {
  records: { section: string; data: object }[];
  /** null on the last page. */
  nextCursor: ExportCursor | null;
}

export const accountContracts = {
  getAppStatus: {
    access: 'public',
    input: z.object({ platform: phonePlatformSchema }),
    output: z.custom<{ appVersion: AppVersion | null; hasPushGateway: boolean }>(),
  },
  /** Paged, because years of routes exceed the size limit of one response. */
  exportAccountData: {
    access: 'signedIn',
    input: z.object({ cursor: exportCursorSchema.nullable() }),
    output: z.custom<ExportPage>(),
  },
  /** Refused with `ownsTeam` while the caller owns a team. */
  deleteAccount: { access: 'signedIn', input: z.object({}), output: z.void() },
} as const satisfies CallableContracts;
