import type * as en from '../en/recorder';

export const recorder: typeof en.recorder = {};
