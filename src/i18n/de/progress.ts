import type * as en from '../en/progress';

export const progress: typeof en.progress = {};
