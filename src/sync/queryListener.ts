import debounce from 'lodash.debounce';

import type { LiveQuery } from '@/firebase/liveQuery';
import { ignoreError } from '@/logic/async';
import type { AppError } from '@/logic/errors';
import { MINUTE_MS, SECOND_MS } from '@/logic/time';
import type { Backend, Unsubscribe } from '@/services/backend';

import { deleteCachedData, readCachedData, writeCachedData } from './queryCache';

export interface QueryState<Data> {
  /** undefined until the cache or the server has answered. */
  data: Data | undefined;
  error: AppError | null;
  /** True while `data` is confirmed by an open connection to the server. */
  isLive: boolean;
}

const CACHE_WRITE_DELAY_MS = 200;
const CACHE_WRITE_MAX_DELAY_MS = 3000;
/** A connection reset restarts every transfer, so a large one on a slow connection gets time to finish. */
export const MIN_RECOVERY_DELAY_MS = 45 * SECOND_MS;
const MAX_RECOVERY_DELAY_MS = 6 * MINUTE_MS;

interface QueryListenerOptions {
  backend: Backend;
  userId: string;
  query: LiveQuery<unknown>;
  /** If undefined, the listener starts from the copy in SQLite. */
  initialData: unknown;
  onStateChanged(): void;
  onRefused(): void;
  /** Called, with backoff, while the server sends neither a snapshot nor an error. */
  onStalled(): void;
}

export type QueryListener = ReturnType<typeof createQueryListener>;

/** One query's Firestore listener. It mirrors server snapshots to SQLite, and recovers from anything but a refusal. */
export function createQueryListener(options: QueryListenerOptions) {
  const { backend, userId, query, initialData, onStateChanged, onRefused, onStalled } = options;
  let state: QueryState<unknown> = { data: initialData, error: null, isLive: false };
  let unsubscribe: Unsubscribe | undefined;
  let subscriptionId = 0;
  let recoveryTimer: ReturnType<typeof setTimeout> | undefined;
  let hasSubscriptionFailed = false;
  let wasRefused = false;

  // The cache only speeds up the next launch, so a full disk is not an error here.
  const saveData = debounce(
    (data: unknown) => writeCachedData(userId, query, data).catch(ignoreError),
    CACHE_WRITE_DELAY_MS,
    { maxWait: CACHE_WRITE_MAX_DELAY_MS },
  );

  function updateState(changes: Partial<QueryState<unknown>>): void {
    state = { ...state, ...changes };
    onStateChanged();
  }

  /** The SDK never reopens a listener that failed, and has no timeout for one that gets no answer. */
  function scheduleRecovery(delayMs = MIN_RECOVERY_DELAY_MS): void {
    recoveryTimer ??= setTimeout(() => {
      recoveryTimer = undefined;
      scheduleRecovery(Math.min(2 * delayMs, MAX_RECOVERY_DELAY_MS));
      if (hasSubscriptionFailed) openSubscription();
      else onStalled();
    }, delayMs);
  }

  function cancelRecovery(): void {
    clearTimeout(recoveryTimer);
    recoveryTimer = undefined;
  }

  function handleSnapshot(documents: readonly object[], isFromCache: boolean): void {
    // A snapshot from the SDK's memory can be partial or empty; it never replaces data.
    if (isFromCache) {
      scheduleRecovery();
      if (state.isLive) updateState({ isLive: false });
      return;
    }
    cancelRecovery();
    const data = query.selectData(documents);
    saveData(data);
    updateState({ data, error: null, isLive: true });
  }

  function handleError(error: AppError): void {
    if (error.reason !== 'forbidden') {
      hasSubscriptionFailed = true;
      scheduleRecovery();
      return updateState({ error, isLive: false });
    }
    wasRefused = true;
    stopListening();
    deleteCachedData(userId, query).catch(ignoreError);
    updateState({ error, isLive: false, data: undefined });
    onRefused();
  }

  function closeSubscription(): void {
    subscriptionId += 1;
    unsubscribe?.();
    unsubscribe = undefined;
  }

  function openSubscription(): void {
    closeSubscription();
    hasSubscriptionFailed = false;
    // Unsubscribing is asynchronous, so a closed subscription can still report.
    const id = subscriptionId;
    unsubscribe = backend.subscribeToQuery(query.source, {
      onSnapshot: (documents, isFromCache) => id === subscriptionId && handleSnapshot(documents, isFromCache),
      onError: (error) => id === subscriptionId && handleError(error),
    });
  }

  function stopListening(): void {
    cancelRecovery();
    saveData.cancel();
    closeSubscription();
  }

  if (initialData === undefined) {
    readCachedData(userId, query).then((data) => {
      if (data !== undefined && state.data === undefined && !wasRefused) updateState({ data });
    }, ignoreError);
  }

  return {
    getState: () => state,

    /** Starts or restarts. The data stays until the server answers. */
    startListening(): void {
      stopListening();
      if (state.error || state.isLive) updateState({ error: null, isLive: false });
      scheduleRecovery();
      openSubscription();
    },

    stopListening,
  };
}
