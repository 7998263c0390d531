import type { CollectionReference } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { readDocument } from '../documents';
import type { CallableHandler } from '../feature';
import { hashText } from '../hash';

/**
 * `pushTokens/{sha256(token)}`. Only its owner writes a user document, so a token stays there after
 * an offline sign-out or once it is invalid. This record overrides it.
 */
interface PushTokenRecord {
  /** The hash of the id of the user who registered the token last; null if nobody may use it. */
  ownerHash: string | null;
}

function getTokenCollection({ firestore }: ServerContext) {
  return firestore.collection('pushTokens') as CollectionReference<PushTokenRecord>;
}

export function queryClaimedTokens(context: ServerContext, userId: string) {
  return getTokenCollection(context).where('ownerHash', '==', hashText(userId));
}

export async function isTokenUsable(context: ServerContext, token: string, userId: string): Promise<boolean> {
  const record = await readDocument(getTokenCollection(context).doc(hashText(token)));
  return !record || record.ownerHash === hashText(userId);
}

export async function invalidateToken(context: ServerContext, token: string): Promise<void> {
  await getTokenCollection(context).doc(hashText(token)).set({ ownerHash: null });
}

export const claimPushToken: CallableHandler<'claimPushToken'> = async (context, { token }, { userId }) => {
  await getTokenCollection(context)
    .doc(hashText(token))
    .set({ ownerHash: hashText(userId) });
};
