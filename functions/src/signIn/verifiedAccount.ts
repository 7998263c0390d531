import type { Auth, UserRecord } from 'firebase-admin/auth';

import { AppError } from '@/logic/errors';

import { getAccountDeletionRef } from '../authorization';
import type { ServerContext } from '../context';
import { readDocument } from '../documents';

async function findAccount(auth: Auth, email: string): Promise<UserRecord | null> {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if ((error as { code?: string }).code === 'auth/user-not-found') return null;
    throw error;
  }
}

/** Anyone can register an unverified address, so its credentials and sessions must not outlive verification. */
async function resetUnverifiedAccount(auth: Auth, { uid, email, providerData }: UserRecord): Promise<void> {
  await auth.updateUser(uid, { providersToUnlink: providerData.map(({ providerId }) => providerId) });
  await auth.revokeRefreshTokens(uid);
  // Unlinking the password provider can clear `email`.
  await auth.updateUser(uid, { email, emailVerified: true });
}

/** The user id for an `email` that the caller has proved to control. Creates the account if there is none. */
export async function resolveVerifiedUserId(context: ServerContext, email: string): Promise<string> {
  const { auth } = context;
  const account = (await findAccount(auth, email)) ?? (await auth.createUser({ email, emailVerified: true }));
  if (await readDocument(getAccountDeletionRef(context, account.uid)))
    throw new AppError('unavailable', 'The account for email is still being deleted');
  if (!account.emailVerified) await resetUnverifiedAccount(auth, account);
  return account.uid;
}
