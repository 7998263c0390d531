import type { LiveQuery } from '@/firebase/liveQuery';
import { createSerialRunner, ignoreError } from '@/logic/async';
import { MINUTE_MS } from '@/logic/time';
import type { Backend, Unsubscribe } from '@/services/backend';

import { pruneCache, readStaffTeamIds, replaceStaffTeams } from './queryCache';
import {
  createQueryListener,
  MIN_RECOVERY_DELAY_MS,
  type QueryListener,
  type QueryState,
} from './queryListener';

export type { QueryState };

export const INITIAL_QUERY_STATE: QueryState<never> = { data: undefined, error: null, isLive: false };

/** A listener outlives its last screen by this long, so that going back costs no reads. */
const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

interface QueryEntry {
  query: LiveQuery<unknown>;
  listener: QueryListener;
  subscribers: Set<() => void>;
  idleTimer?: ReturnType<typeof setTimeout>;
}

export type QueryRegistry = ReturnType<typeof createQueryRegistry>;

export function getQueryKey(query: LiveQuery<unknown>): string {
  return JSON.stringify(query.source);
}

/** Shares one listener per query among screens. */
export function createQueryRegistry(backend: Backend, userId: string) {
  const entries = new Map<string, QueryEntry>();
  const runSerially = createSerialRunner();
  /** Also kept here, because a second browser tab has no SQLite. */
  let staffTeamIds: readonly string[] = [];
  let isClosed = false;
  let connectionResetAt = -Infinity;

  /** A new connection sends every query again, so one serves all listeners that stall together. */
  function resetConnection(): void {
    if (Math.abs(Date.now() - connectionResetAt) < MIN_RECOVERY_DELAY_MS) return;
    connectionResetAt = Date.now();
    backend.resetConnection().catch(ignoreError);
  }

  /** A refusal can arrive without the snapshot of the membership change that caused it. A restart fetches it. */
  function restartUserListeners(): void {
    for (const { query, listener } of entries.values()) {
      if (query.teamId === null) listener.startListening();
    }
  }

  /** The state of an earlier page or time window of the same query. */
  function findPredecessorState({ cacheKey }: LiveQuery<unknown>): QueryState<unknown> | undefined {
    return [...entries.values()]
      .reverse()
      .find(({ query, listener }) => query.cacheKey === cacheKey && listener.getState().data !== undefined)
      ?.listener.getState();
  }

  function createEntry(query: LiveQuery<unknown>): QueryEntry {
    const subscribers = new Set<() => void>();
    const listener = createQueryListener({
      backend,
      userId,
      query,
      initialData: findPredecessorState(query)?.data,
      onStateChanged: () => subscribers.forEach((subscriber) => subscriber()),
      onRefused: () => query.teamId !== null && restartUserListeners(),
      onStalled: resetConnection,
    });
    const entry = { query, listener, subscribers };
    entries.set(getQueryKey(query), entry);
    listener.startListening();
    return entry;
  }

  function deleteEntry({ query, listener, idleTimer }: QueryEntry): void {
    clearTimeout(idleTimer);
    listener.stopListening();
    entries.delete(getQueryKey(query));
  }

  /** Deleting an entry would leave its subscribers loading for good, so the server is asked again for those. */
  function revokeTeams(isRevoked: (teamId: string) => boolean): void {
    for (const entry of entries.values()) {
      const { query, listener, subscribers } = entry;
      if (query.teamId === null || !isRevoked(query.teamId)) continue;
      if (subscribers.size === 0) deleteEntry(entry);
      else if (listener.getState().error?.reason !== 'forbidden') listener.startListening();
    }
  }

  return {
    getQueryState<Data>(query: LiveQuery<Data>): QueryState<Data> {
      return (entries.get(getQueryKey(query))?.listener.getState() ??
        findPredecessorState(query) ??
        INITIAL_QUERY_STATE) as QueryState<Data>;
    },

    observeQuery(query: LiveQuery<unknown>, subscriber: () => void): Unsubscribe {
      if (isClosed) return () => {};
      const key = getQueryKey(query);
      const existingEntry = entries.get(key);
      if (existingEntry?.listener.getState().error && existingEntry.subscribers.size === 0)
        existingEntry.listener.startListening();
      const entry = existingEntry ?? createEntry(query);
      clearTimeout(entry.idleTimer);
      entry.subscribers.add(subscriber);
      return () => {
        if (entry.subscribers.delete(subscriber) && entry.subscribers.size === 0 && !isClosed)
          entry.idleTimer = setTimeout(() => deleteEntry(entry), IDLE_TIMEOUT_MS);
      };
    },

    retryQuery(query: LiveQuery<unknown>): void {
      entries.get(getQueryKey(query))?.listener.startListening();
    },

    /** Drops the listeners and cached copies of every team outside `teamIds`. */
    async retainTeams(teamIds: readonly string[]): Promise<void> {
      revokeTeams((teamId) => !teamIds.includes(teamId));
      await pruneCache(userId, teamIds);
    },

    /** Drops the listeners and cached copies of each team outside `teamIds` where the user was staff, also at an earlier launch. */
    retainStaffTeams: (teamIds: readonly string[]): Promise<void> =>
      runSerially(async () => {
        const storedTeamIds = await readStaffTeamIds(userId).catch(() => []);
        if (isClosed) return;
        const previousTeamIds = [...storedTeamIds, ...staffTeamIds];
        staffTeamIds = teamIds;
        revokeTeams((teamId) => previousTeamIds.includes(teamId) && !teamIds.includes(teamId));
        await replaceStaffTeams(userId, teamIds);
      }),

    closeRegistry(): void {
      isClosed = true;
      entries.forEach(deleteEntry);
    },
  };
}
