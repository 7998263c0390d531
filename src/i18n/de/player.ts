import type * as en from '../en/player';

export const player: typeof en.player = {};
