import { useIsOffline } from '@/store/syncState';

import type { QueryResult } from './useLiveQuery';

const NO_DOCUMENTS: never[] = [];

/** Offline and without a cached copy, gives an empty list, so that documents awaiting upload can be shown. */
export function useOfflineFallback<Document>(result: QueryResult<Document[]>): QueryResult<Document[]> {
  const isOffline = useIsOffline();
  return isOffline && result.data === undefined ? { ...result, data: NO_DOCUMENTS } : result;
}
