import type * as en from '../en/results';

export const results: typeof en.results = {};
