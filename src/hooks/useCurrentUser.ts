import { createContext, useContext, useMemo } from 'react';

import { createUserQuery } from '@/firebase/queries/core';
import { getLanguage, i18n } from '@/i18n';
import { rejectAfterTimeout } from '@/logic/async';
import { createUser, type User } from '@/logic/model/user';
import { getUserPath } from '@/logic/paths';
import { getServices } from '@/services';
import { enqueueUpload, getSession, useSessionState } from '@/store/session';
import { useSyncState } from '@/store/syncState';
import { applyPendingWrites } from '@/sync/pendingWrites';
import { UPLOAD_TIMEOUT_MS } from '@/sync/uploadQueue';

import { type QueryResult, useLiveQuery } from './useLiveQuery';

/** The signed-in user's document with pending changes applied; its data is null until a display name is set. */
export function useUserResult(): QueryResult<User | null> {
  const userId = useSessionState((state) => state.session?.userId);
  const pendingItems = useSyncState((state) => state.pendingItems);
  const result = useLiveQuery(userId ? createUserQuery(userId) : null);
  const data = useMemo(
    () => result.data && applyPendingWrites([result.data], 'users', pendingItems)[0],
    [result.data, pendingItems],
  );
  return { ...result, data };
}

export const CurrentUserContext = createContext<User | null>(null);

/** For screens under `app/(app)`, whose layout guarantees a user. */
export function useCurrentUser(): User {
  const user = useContext(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser requires CurrentUserContext');
  return user;
}

/** Bypasses the upload queue, because the callables that follow read the display name. */
export async function createCurrentUser(displayName: string): Promise<void> {
  const { userId } = getSession();
  const data = createUser(userId, displayName, getLanguage(), Date.now());
  await rejectAfterTimeout(
    getServices().backend.commitWrites(userId, [{ type: 'set', path: getUserPath(userId), data }]),
    UPLOAD_TIMEOUT_MS,
  );
}

export async function updateCurrentUser(changes: Partial<Omit<User, 'id' | 'createdAt'>>): Promise<void> {
  const path = getUserPath(getSession().userId);
  await enqueueUpload({
    clientId: `${path}#${Object.keys(changes).sort().join()}`,
    label: i18n.t('common.settings'),
    writes: [{ type: 'merge', path, data: changes }],
  });
}
