import type { LiveQuery } from '@/firebase/liveQuery';
import { SECOND_MS } from '@/logic/time';
import { useSyncState } from '@/store/syncState';

import { waitForQuery } from '../waitForQuery';

const SERVER_TIMEOUT_MS = 30 * SECOND_MS;
const CACHE_TIMEOUT_MS = 2 * SECOND_MS;

/** Reads `query` once: from the server, or from the cache while offline. Rejects with `unavailable` if neither answers. */
export function readQuery<Data>(query: LiveQuery<Data>): Promise<Data> {
  const { isConnected, isServerUnresponsive } = useSyncState.getState();
  const isOffline = !isConnected || isServerUnresponsive;
  return waitForQuery(query, {
    isExpected: (_data, isLive) => isLive || isOffline,
    timeoutMs: isOffline ? CACHE_TIMEOUT_MS : SERVER_TIMEOUT_MS,
  });
}
