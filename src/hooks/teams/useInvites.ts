import { useCallback, useEffect, useState } from 'react';

import type { AppError } from '@/logic/errors';
import type { GrantableRole } from '@/logic/teams/invite';
import { useSyncState } from '@/store/syncState';
import { INITIAL_QUERY_STATE, type QueryState } from '@/sync/queryRegistry';

import { callFunction } from '../callFunction';
import { useActiveTeam } from '../useActiveTeam';

/** Loads on mount, on retry and when the connection changes. Remount the caller when `loadData` changes. */
function useFunctionResult<Data>(loadData: () => Promise<Data>) {
  const isConnected = useSyncState((state) => state.isConnected);
  const [state, setState] = useState<QueryState<Data>>(INITIAL_QUERY_STATE);
  const [attemptCount, setAttemptCount] = useState(0);
  const setData = useCallback((data: Data) => setState({ data, error: null, isLive: true }), []);

  useEffect(() => {
    let isCurrent = true;
    loadData().then(
      (data) => isCurrent && setData(data),
      (error: AppError) =>
        isCurrent && setState((previous) => (previous.data ? previous : { ...previous, error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, setData, attemptCount, isConnected]);

  function retryQuery(): void {
    setState(INITIAL_QUERY_STATE);
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, retryQuery, setData };
}

/** The active team's live invite for `role`. Invites are never cached on the device. */
export function useInvite(role: GrantableRole) {
  const { teamId } = useActiveTeam();
  const result = useFunctionResult(
    useCallback(() => callFunction('getInvite', { teamId, role }), [teamId, role]),
  );
  return {
    result,
    regenerateInvite: async () => result.setData(await callFunction('regenerateInvite', { teamId, role })),
  };
}

export function useInvitePreview(code: string) {
  return useFunctionResult(useCallback(() => callFunction('previewInvite', { code }), [code]));
}
