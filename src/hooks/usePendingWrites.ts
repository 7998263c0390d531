import { useCallback } from 'react';

import { useSyncState } from '@/store/syncState';
import { applyPendingWrites } from '@/sync/pendingWrites';

import { type QueryResult, useMappedResult } from './useLiveQuery';

/** Lays the upload queue's writes to `collectionPath` over a result. The caller filters and sorts again. */
export function usePendingWrites<Document extends { id: string }>(
  result: QueryResult<Document[]>,
  collectionPath: string,
): QueryResult<Document[]> {
  const pendingItems = useSyncState((state) => state.pendingItems);
  return useMappedResult(
    result,
    useCallback(
      (documents: Document[]) => applyPendingWrites(documents, collectionPath, pendingItems),
      [collectionPath, pendingItems],
    ),
  );
}

export function useIsUploadPending(documentPath: string): boolean {
  return useSyncState((state) =>
    state.pendingItems.some((item) => item.writes.some((write) => write.path === documentPath)),
  );
}
