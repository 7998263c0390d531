import type * as en from '../en/editor';

export const editor: typeof en.editor = {};
