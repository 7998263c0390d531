import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS, SECOND_MS } from '@/logic/time';

import type { ServerContext } from '../context';
import { hashText } from '../hash';
import { isWrittenWithin } from '../lease';

/** Longer than any attempt takes. After it, the delivery of a process that died can be tried again. */
const LEASE_MS = 45 * SECOND_MS;
/** Longer than the 24 hours for which an event is retried. */
const DEFAULT_RETENTION_MS = 3 * DAY_MS;

export interface DeliveryIdentity {
  key: string;
  /** A delivery whose `version` differs from the last one of its `key` is not a duplicate. */
  version?: string;
  /** How long a finished delivery suppresses duplicates. */
  retentionMs?: number;
}

/** Runs `deliver` unless the same delivery has finished (`duplicate`) or is running (`pending`). A rejection allows the next attempt. */
export async function deliverOnce<Result>(
  { firestore, currentTimeMs }: ServerContext,
  { key, version = '', retentionMs = DEFAULT_RETENTION_MS }: DeliveryIdentity,
  deliver: () => Promise<Result>,
): Promise<Result | 'duplicate' | 'pending'> {
  const reference = firestore.doc(`deliveries/${hashText(key)}`);
  const versionHash = hashText(version);
  const record = { versionHash, deleteAt: Timestamp.fromMillis(currentTimeMs + retentionMs) };

  const claim = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const storedRecord = snapshot.data();
    if (storedRecord?.versionHash === versionHash && storedRecord.deleteAt.toMillis() > currentTimeMs) {
      if (!storedRecord.attemptId) return 'duplicate';
      if (isWrittenWithin(snapshot, LEASE_MS)) return 'pending';
    }
    // A write of identical data would keep the `updateTime` of an expired attempt.
    transaction.set(reference, { ...record, attemptId: randomUUID() });
    return 'claimed';
  });
  if (claim !== 'claimed') return claim;

  const result = await deliver().catch(async (error: unknown) => {
    await reference.delete();
    throw error;
  });
  await reference.set(record);
  return result;
}

/** For triggers. Rejects while another attempt holds the lease, so that the event is retried if that one has died. */
export async function ensureDelivery(
  context: ServerContext,
  identity: DeliveryIdentity,
  deliver: () => Promise<unknown>,
): Promise<void> {
  if ((await deliverOnce(context, identity, deliver)) === 'pending')
    throw new Error(`Another attempt started the delivery within LEASE_MS ${LEASE_MS}`);
}
