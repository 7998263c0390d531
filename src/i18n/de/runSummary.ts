import type * as en from '../en/runSummary';

export const runSummary: typeof en.runSummary = {};
