import type { LiveQuery } from '@/firebase/liveQuery';
import { rejectAfterTimeout } from '@/logic/async';
import { SECOND_MS } from '@/logic/time';
import { getSession } from '@/store/session';
import { useSyncState } from '@/store/syncState';

const SERVER_TIMEOUT_MS = 30 * SECOND_MS;
const CACHE_TIMEOUT_MS = 2 * SECOND_MS;

/** Reads `query` once: from the server, or from the cache while offline. Rejects with `unavailable` if neither answers. */
export async function readQuery<Data>(query: LiveQuery<Data>): Promise<Data> {
  const { queryRegistry } = getSession();
  const { isConnected, isServerUnresponsive } = useSyncState.getState();
  const isOffline = !isConnected || isServerUnresponsive;
  let stopObserving: (() => void) | undefined;
  const dataPromise = new Promise<Data>((resolve, reject) => {
    function checkState(): void {
      const { data, error, isLive } = queryRegistry.getQueryState(query);
      if (error) reject(error);
      else if (data !== undefined && (isLive || isOffline)) resolve(data);
    }
    stopObserving = queryRegistry.observeQuery(query, checkState);
    checkState();
  });
  try {
    return await rejectAfterTimeout(dataPromise, isOffline ? CACHE_TIMEOUT_MS : SERVER_TIMEOUT_MS);
  } finally {
    stopObserving?.();
  }
}
