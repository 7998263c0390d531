import debounce from 'lodash.debounce';

import type { LiveQuery } from '@/firebase/liveQuery';
import { ignoreError } from '@/logic/async';
import type { AppError } from '@/logic/errors';
import { MINUTE_MS } from '@/logic/time';
import type { Backend, Unsubscribe } from '@/services/backend';

import { deleteCachedData, pruneCache, readCachedData, writeCachedData } from './queryCache';

export interface QueryState<Data> {
  /** undefined until the cache or the server has answered. */
  data: Data | undefined;
  error: AppError | null;
  /** True while `data` is confirmed by an open connection to the server. */
  isLive: boolean;
}

export const INITIAL_QUERY_STATE: QueryState<never> = { data: undefined, error: null, isLive: false };

/** A listener outlives its last screen by this long, so that going back costs no reads. */
const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
const CACHE_WRITE_DELAY_MS = 200;
const CACHE_WRITE_MAX_DELAY_MS = 3000;

interface QueryEntry {
  query: LiveQuery<unknown>;
  state: QueryState<unknown>;
  listeners: Set<() => void>;
  stopListener?: Unsubscribe;
  idleTimer?: ReturnType<typeof setTimeout>;
}

export type QueryRegistry = ReturnType<typeof createQueryRegistry>;

export function getQueryKey(query: LiveQuery<unknown>): string {
  return JSON.stringify(query.source);
}

/** Shares one Firestore listener per query among screens, and mirrors server snapshots to SQLite. */
export function createQueryRegistry(backend: Backend, userId: string) {
  const entries = new Map<string, QueryEntry>();

  function updateEntry(entry: QueryEntry, changes: Partial<QueryState<unknown>>): void {
    entry.state = { ...entry.state, ...changes };
    entry.listeners.forEach((listener) => listener());
  }

  function startListener(entry: QueryEntry): void {
    const { query } = entry;
    // The cache only speeds up the next launch, so a full disk is not an error here.
    const saveData = debounce(
      (data: unknown) => writeCachedData(userId, query, data).catch(ignoreError),
      CACHE_WRITE_DELAY_MS,
      {
        maxWait: CACHE_WRITE_MAX_DELAY_MS,
      },
    );
    const unsubscribe = backend.subscribeToQuery(query.source, {
      onSnapshot(documents, isFromCache) {
        // A snapshot from the SDK's memory can be partial or empty; it never replaces data.
        if (isFromCache) return entry.state.isLive ? updateEntry(entry, { isLive: false }) : undefined;
        const data = query.selectData(documents);
        saveData(data);
        updateEntry(entry, { data, error: null, isLive: true });
      },
      onError(error) {
        saveData.cancel();
        if (error.reason !== 'forbidden') return updateEntry(entry, { error, isLive: false });
        updateEntry(entry, { error, isLive: false, data: undefined });
        deleteCachedData(userId, query).catch(ignoreError);
        if (query.teamId !== null) restartUserListeners();
      },
    });
    entry.stopListener = () => {
      saveData.cancel();
      unsubscribe();
    };
  }

  function restartListener(entry: QueryEntry): void {
    entry.stopListener?.();
    updateEntry(entry, { error: null });
    startListener(entry);
  }

  /** A refusal can arrive without the snapshot of the membership change that caused it. A restart fetches it. */
  function restartUserListeners(): void {
    for (const entry of entries.values()) {
      if (entry.query.teamId === null) restartListener(entry);
    }
  }

  /** The state of an earlier page or time window of the same query. */
  function findPredecessorState(query: LiveQuery<unknown>): QueryState<unknown> | undefined {
    return [...entries.values()]
      .reverse()
      .find((entry) => entry.query.cacheKey === query.cacheKey && entry.state.data !== undefined)?.state;
  }

  function createEntry(query: LiveQuery<unknown>): QueryEntry {
    const entry: QueryEntry = {
      query,
      state: { ...INITIAL_QUERY_STATE, data: findPredecessorState(query)?.data },
      listeners: new Set(),
    };
    entries.set(getQueryKey(query), entry);
    if (entry.state.data === undefined) {
      readCachedData(userId, query).then((data) => {
        if (data !== undefined && entry.state.data === undefined && !entry.state.error)
          updateEntry(entry, { data });
      }, ignoreError);
    }
    startListener(entry);
    return entry;
  }

  function deleteEntries(shouldDelete: (entry: QueryEntry) => boolean): void {
    for (const [key, entry] of entries) {
      if (!shouldDelete(entry)) continue;
      clearTimeout(entry.idleTimer);
      entry.stopListener?.();
      entries.delete(key);
    }
  }

  return {
    getQueryState<Data>(query: LiveQuery<Data>): QueryState<Data> {
      return (entries.get(getQueryKey(query))?.state ??
        findPredecessorState(query) ??
        INITIAL_QUERY_STATE) as QueryState<Data>;
    },

    observeQuery(query: LiveQuery<unknown>, listener: () => void): Unsubscribe {
      const key = getQueryKey(query);
      const existingEntry = entries.get(key);
      if (existingEntry?.state.error && existingEntry.listeners.size === 0) restartListener(existingEntry);
      const entry = existingEntry ?? createEntry(query);
      clearTimeout(entry.idleTimer);
      entry.listeners.add(listener);
      return () => {
        entry.listeners.delete(listener);
        if (entry.listeners.size > 0 || entries.get(key) !== entry) return;
        entry.idleTimer = setTimeout(
          () => deleteEntries((candidate) => candidate === entry),
          IDLE_TIMEOUT_MS,
        );
      };
    },

    retryQuery(query: LiveQuery<unknown>): void {
      const entry = entries.get(getQueryKey(query));
      if (entry) restartListener(entry);
    },

    /** Drops the listeners and cached copies of every team outside `teamIds`. */
    async retainTeams(teamIds: readonly string[]): Promise<void> {
      deleteEntries(({ query }) => query.teamId !== null && !teamIds.includes(query.teamId));
      await pruneCache(userId, teamIds);
    },

    closeRegistry(): void {
      deleteEntries(() => true);
    },
  };
}
