import type * as en from '../en/analysis';

export const analysis: typeof en.analysis = {};
