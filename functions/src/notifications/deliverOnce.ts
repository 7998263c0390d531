import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS, SECOND_MS } from '@/logic/time';

import type { ServerContext } from '../context';
import { readDocument } from '../documents';
import { hashText } from '../hash';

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

/** Runs `deliver` unless the same delivery has finished or is running. A rejection allows the next attempt. */
export async function deliverOnce<Result>(
  { firestore, currentTimeMs }: ServerContext,
  { key, version = '', retentionMs = DEFAULT_RETENTION_MS }: DeliveryIdentity,
  deliver: () => Promise<Result>,
): Promise<Result | 'duplicate'> {
  const reference = firestore.doc(`deliveries/${hashText(key)}`);
  const versionHash = hashText(version);
  const createRecord = (durationMs: number) => ({
    versionHash,
    deleteAt: Timestamp.fromMillis(currentTimeMs + durationMs),
  });

  const isClaimed = await firestore.runTransaction(async (transaction) => {
    const record = await readDocument(reference, transaction);
    if (record?.versionHash === versionHash && record.deleteAt.toMillis() > currentTimeMs) return false;
    transaction.set(reference, createRecord(LEASE_MS));
    return true;
  });
  if (!isClaimed) return 'duplicate';

  const result = await deliver().catch(async (error: unknown) => {
    await reference.delete();
    throw error;
  });
  await reference.set(createRecord(retentionMs));
  return result;
}
