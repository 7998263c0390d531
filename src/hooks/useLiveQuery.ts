import { useMemo, useSyncExternalStore } from 'react';

import type { LiveQuery } from '@/firebase/liveQuery';
import { useSessionState } from '@/store/session';
import { getQueryKey, INITIAL_QUERY_STATE, type QueryState } from '@/sync/queryRegistry';

export interface QueryResult<Data> extends QueryState<Data> {
  retryQuery(): void;
}

/** Subscribes to `query`, starting from its cached copy. `query` needs no memoization; null reads nothing. */
export function useLiveQuery<Data>(query: LiveQuery<Data> | null): QueryResult<Data> {
  const registry = useSessionState((state) => state.session?.queryRegistry);
  const queryKey = query && getQueryKey(query);
  const binding = useMemo(
    () => ({
      observeState: (listener: () => void) =>
        query && registry ? registry.observeQuery(query, listener) : () => {},
      getState: () => (query && registry ? registry.getQueryState(query) : INITIAL_QUERY_STATE),
      retryQuery: () => void (query && registry?.retryQuery(query)),
    }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- queryKey is the identity of query
    [registry, queryKey],
  );
  const state = useSyncExternalStore(binding.observeState, binding.getState);
  return useMemo(() => ({ ...state, retryQuery: binding.retryQuery }), [state, binding]);
}

type CombinedData<Results> = {
  [Name in keyof Results]: Results[Name] extends QueryResult<infer Data> ? Data : never;
};

/** One result that has data once all of `results` have. */
export function combineQueryResults<Results extends Record<string, QueryResult<unknown>>>(
  results: Results,
): QueryResult<CombinedData<Results>> {
  const entries = Object.entries(results);
  const isLoaded = entries.every(([, result]) => result.data !== undefined);
  return {
    data: isLoaded
      ? (Object.fromEntries(entries.map(([name, result]) => [name, result.data])) as CombinedData<Results>)
      : undefined,
    error: entries.find(([, result]) => result.error)?.[1].error ?? null,
    isLive: entries.every(([, result]) => result.isLive),
    retryQuery: () => entries.forEach(([, result]) => result.isLive || result.retryQuery()),
  };
}

/** Maps a result's data. `mapData` must be stable: a module-level function or from `useCallback`. */
export function useMappedResult<Data, MappedData>(
  result: QueryResult<Data>,
  mapData: (data: Data) => MappedData,
): QueryResult<MappedData> {
  const data = useMemo(
    () => (result.data === undefined ? undefined : mapData(result.data)),
    [result.data, mapData],
  );
  return useMemo(() => ({ ...result, data }), [result, data]);
}
