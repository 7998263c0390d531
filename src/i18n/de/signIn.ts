import type * as en from '../en/signIn';

export const signIn: typeof en.signIn = {};
