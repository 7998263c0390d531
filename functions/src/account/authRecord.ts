import type { UserRecord } from 'firebase-admin/auth';

import type { ServerContext } from '../context';

function ignoreMissingUser(error: { code?: string }): undefined {
  if (error.code !== 'auth/user-not-found') throw error;
}

export function readAuthRecord({ auth }: ServerContext, userId: string): Promise<UserRecord | undefined> {
  return auth.getUser(userId).catch(ignoreMissingUser);
}

export function deleteAuthRecord({ auth }: ServerContext, userId: string): Promise<void> {
  return auth.deleteUser(userId).catch(ignoreMissingUser);
}
