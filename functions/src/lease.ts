import { type DocumentReference, type DocumentSnapshot, GrpcStatus } from 'firebase-admin/firestore';

import { ignoreError } from '@/logic/async';

const LOST_RACE_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** By Firestore's clock, because the time in a job's context stays at the job's start. */
export function isWrittenWithin({ readTime, updateTime }: DocumentSnapshot, durationMs: number): boolean {
  return updateTime !== undefined && readTime.toMillis() - updateTime.toMillis() < durationMs;
}

/** Runs `operation` and resolves to true, unless another holder took the lease less than `durationMs` ago. */
export async function runWithLease(
  leaseRef: DocumentReference,
  durationMs: number,
  operation: () => Promise<void>,
): Promise<boolean> {
  const snapshot = await leaseRef.get();
  if (isWrittenWithin(snapshot, durationMs)) return false;
  const lease = { requestedAt: snapshot.readTime };
  const writeResult = await (
    snapshot.exists ? leaseRef.update(lease, { lastUpdateTime: snapshot.updateTime }) : leaseRef.create(lease)
  ).catch((error: { code?: unknown }) => {
    if (!LOST_RACE_CODES.includes(error.code)) throw error;
  });
  if (!writeResult) return false;
  await operation().finally(() =>
    leaseRef.delete({ lastUpdateTime: writeResult.writeTime }).catch(ignoreError),
  );
  return true;
}
