import type * as en from '../en/teams';

export const teams: typeof en.teams = {};
