import { useMemo, useSyncExternalStore } from 'react';

import type { LiveQuery } from '@/firebase/liveQuery';
import { indexById } from '@/logic/objects';
import { useSessionState } from '@/store/session';
import { getQueryKey, INITIAL_QUERY_STATE, type QueryRegistry, type QueryState } from '@/sync/queryRegistry';

import type { QueryResult } from './useLiveQuery';

function bindQueries<Document extends { id: string }>(
  registry: QueryRegistry | undefined,
  queries: readonly LiveQuery<Document[]>[],
) {
  let snapshot: { states: QueryState<Document[]>[]; result: QueryResult<Document[]> } | undefined;

  function mergeStates(states: QueryState<Document[]>[]): QueryResult<Document[]> {
    // A changed query shows its predecessor's documents while it loads, so two states can overlap.
    const documentsById = indexById(states.flatMap(({ data }) => data ?? []));
    return {
      data: states.every(({ data }) => data) ? [...documentsById.values()] : undefined,
      error: states.find(({ error }) => error)?.error ?? null,
      isLive: states.every(({ isLive }) => isLive),
      retryQuery: () =>
        queries.forEach((query, index) => states[index]?.isLive || registry?.retryQuery(query)),
    };
  }

  return {
    observeResult(listener: () => void) {
      const unsubscribers = queries.map((query) => registry?.observeQuery(query, listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    getResult(): QueryResult<Document[]> {
      const states = queries.map((query) => registry?.getQueryState(query) ?? INITIAL_QUERY_STATE);
      if (snapshot?.states.every((state, index) => state === states[index])) return snapshot.result;
      const result = mergeStates(states);
      const previous = snapshot?.result;
      // While the queries answer one by one, the caller renders only when the data is complete, and when it is live.
      const isInterim = previous?.data
        ? result.data && !result.isLive && states.some(({ isLive }) => isLive)
        : !result.data;
      snapshot = { states, result: isInterim && previous?.error === result.error ? previous : result };
      return snapshot.result;
    },
  };
}

/** `useLiveQuery` for a varying number of queries. It has their concatenated documents once all have loaded. */
export function useMergedQueries<Document extends { id: string }>(
  queries: readonly LiveQuery<Document[]>[],
): QueryResult<Document[]> {
  const registry = useSessionState((state) => state.session?.queryRegistry);
  const queriesKey = queries.map(getQueryKey).join();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- queriesKey is the identity of queries
  const binding = useMemo(() => bindQueries(registry, queries), [registry, queriesKey]);
  return useSyncExternalStore(binding.observeResult, binding.getResult);
}
