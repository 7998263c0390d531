import { useEffect, useState } from 'react';

import type { AppError } from '@/logic/errors';
import { useSyncState } from '@/store/syncState';
import { INITIAL_QUERY_STATE, type QueryState } from '@/sync/queryRegistry';

interface FunctionState<Data> extends QueryState<Data> {
  /** The function that this state is a result of. */
  loadData(): Promise<Data>;
}

/** Loads on mount, on retry, and when the connection or `loadData` changes. `loadData` must be memoized. */
export function useFunctionResult<Data>(loadData: () => Promise<Data>) {
  const isConnected = useSyncState((state) => state.isConnected);
  const initialState = { ...INITIAL_QUERY_STATE, loadData };
  const [state, setState] = useState<FunctionState<Data>>(initialState);
  const [attemptCount, setAttemptCount] = useState(0);
  if (state.loadData !== loadData) setState(initialState);

  useEffect(() => {
    let isCurrent = true;
    loadData().then(
      (data) => isCurrent && setState({ data, error: null, isLive: true, loadData }),
      (error: AppError) =>
        isCurrent && setState((previous) => (previous.data ? previous : { ...previous, error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, attemptCount, isConnected]);

  const { data, error, isLive } = state;
  return {
    data,
    error,
    isLive,
    retryQuery(): void {
      setState(initialState);
      setAttemptCount(attemptCount + 1);
    },
    /** Has no effect once `loadData` has changed. */
    setData: (nextData: Data) =>
      setState((previous) => (previous.loadData === loadData ? { ...previous, data: nextData } : previous)),
  };
}
