import type { LiveQuery } from '@/firebase/liveQuery';
import { rejectAfterTimeout } from '@/logic/async';
import type { Unsubscribe } from '@/services/backend';
import { getSession } from '@/store/session';

interface WaitOptions<Data> {
  isExpected(data: Data, isLive: boolean): boolean;
  timeoutMs: number;
  /** Keeps waiting after the query reports an error, instead of rejecting with it. */
  ignoresErrors?: boolean;
}

/** Resolves to the first data of `query` that satisfies `isExpected`. Rejects with `unavailable` after `timeoutMs`. */
export function waitForQuery<Data>(
  query: LiveQuery<Data>,
  { isExpected, timeoutMs, ignoresErrors }: WaitOptions<Data>,
): Promise<Data> {
  const { queryRegistry } = getSession();
  let unsubscribe: Unsubscribe | undefined;
  const dataPromise = new Promise<Data>((resolve, reject) => {
    function checkState(): void {
      const { data, error, isLive } = queryRegistry.getQueryState(query);
      if (error && !ignoresErrors) reject(error);
      else if (data !== undefined && isExpected(data, isLive)) resolve(data);
    }
    unsubscribe = queryRegistry.observeQuery(query, checkState);
    checkState();
  });
  return rejectAfterTimeout(dataPromise, timeoutMs).finally(unsubscribe);
}
