import { useState } from 'react';

import type { LiveQuery } from '@/firebase/liveQuery';
import { useIsOffline } from '@/store/syncState';

import { type QueryResult, useLiveQuery } from '../useLiveQuery';

export interface Pagination {
  hasNextPage: boolean;
  isLoadingPage: boolean;
  loadNextPage(): void;
}

/** A live query whose limit grows by `pageSize` with each page. */
export function usePagedQuery<Document>(
  createQuery: (limit: number) => LiveQuery<Document[]>,
  pageSize: number,
): { result: QueryResult<Document[]>; pagination: Pagination } {
  const [previousPagesSize, setPreviousPagesSize] = useState(0);
  const limit = previousPagesSize + pageSize;
  const result = useLiveQuery(createQuery(limit));
  const isOffline = useIsOffline();
  const documentCount = result.data?.length ?? 0;
  // Until the server answers, `result` holds the documents of the previous limit.
  const isLoadingPage = documentCount > 0 && documentCount < limit && !result.isLive && !isOffline;
  return {
    result,
    pagination: {
      hasNextPage: documentCount >= limit || (isLoadingPage && previousPagesSize > 0),
      isLoadingPage,
      loadNextPage: () => setPreviousPagesSize(limit),
    },
  };
}
