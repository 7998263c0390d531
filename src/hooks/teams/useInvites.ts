import { useCallback } from 'react';

import { ignoreError } from '@/logic/async';
import { AppError, getErrorReason } from '@/logic/errors';
import type { GrantableRole, InviteSummary } from '@/logic/teams/invite';
import { type CacheEntry, readCachedData, writeCachedData } from '@/sync/queryCache';

import { callFunction } from '../callFunction';
import { useActiveTeam } from '../useActiveTeam';
import { useCurrentTime } from '../useCurrentTime';
import { useFunctionResult } from './useFunctionResult';

interface InviteRequest {
  teamId: string;
  role: GrantableRole;
}

interface LoadedInvite extends InviteSummary {
  /** A cached invite may have been revoked since. */
  isCached: boolean;
}

const EXPIRED_COPY_STATE = {
  data: undefined,
  error: new AppError('unavailable', 'getInvite is unreachable and the cached invite is past its expiresAt'),
};

function getCacheEntry({ teamId, role }: InviteRequest): CacheEntry {
  return { teamId, cacheKey: `invite:${teamId}:${role}` };
}

async function requestInvite(
  functionName: 'getInvite' | 'regenerateInvite',
  userId: string,
  request: InviteRequest,
): Promise<LoadedInvite> {
  const invite = await callFunction(functionName, request);
  writeCachedData(userId, getCacheEntry(request), invite).catch(ignoreError);
  return { ...invite, isCached: false };
}

async function loadInvite(userId: string, request: InviteRequest): Promise<LoadedInvite> {
  try {
    return await requestInvite('getInvite', userId, request);
  } catch (error) {
    if (getErrorReason(error) !== 'unavailable') throw error;
    const invite = await readCachedData<InviteSummary>(userId, getCacheEntry(request)).catch(ignoreError);
    if (!invite) throw error;
    return { ...invite, isCached: true };
  }
}

/** The active team's live invite for `role`. While the server is unreachable, the last one loaded, until it expires. */
export function useInvite(role: GrantableRole) {
  const { teamId, userId } = useActiveTeam();
  const currentTimeMs = useCurrentTime();
  const result = useFunctionResult(
    useCallback(() => loadInvite(userId, { teamId, role }), [userId, teamId, role]),
  );
  const isExpired = result.data?.isCached && result.data.expiresAt <= currentTimeMs;
  return {
    result: isExpired ? { ...result, ...EXPIRED_COPY_STATE } : result,
    regenerateInvite: async () =>
      result.setData(await requestInvite('regenerateInvite', userId, { teamId, role })),
  };
}

export function useInvitePreview(code: string) {
  return useFunctionResult(useCallback(() => callFunction('previewInvite', { code }), [code]));
}
