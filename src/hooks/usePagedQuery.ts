import { useState } from 'react';

import type { LiveQuery } from '@/firebase/liveQuery';
import type { Page } from '@/firebase/pageQuery';

import { type QueryResult, useLiveQuery, useMappedResult } from './useLiveQuery';

export interface PagedResult<Document> {
  result: QueryResult<Document[]>;
  hasMore: boolean;
  loadMore(): void;
}

function getDocuments<Document>(page: Page<Document>): Document[] {
  return page.documents;
}

/**
 * A live query whose limit doubles on `loadMore`, and by itself while `needsMore` is true of the loaded
 * documents. A new limit reads all documents again; doubling keeps the total under twice the final count.
 */
export function usePagedQuery<Document>(
  createQuery: (limit: number) => LiveQuery<Page<Document>> | null,
  initialLimit: number,
  needsMore?: (documents: Document[]) => boolean,
): PagedResult<Document> & { limit: number } {
  const [limit, setLimit] = useState(initialLimit);
  const pageResult = useLiveQuery(createQuery(limit));
  const page = pageResult.data;
  const hasMore = page !== undefined && page.readCount >= limit;

  function loadMore(): void {
    if (hasMore) setLimit(2 * limit);
  }

  if (page && needsMore?.(page.documents)) loadMore();
  return { result: useMappedResult(pageResult, getDocuments<Document>), limit, hasMore, loadMore };
}
