import type * as en from '../en/feed';

export const feed: typeof en.feed = {};
