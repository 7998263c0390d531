import type * as en from '../en/planner';

export const planner: typeof en.planner = {};
