import { setTimeout } from 'node:timers/promises';

import { type DocumentReference, type Query, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { ignoreError } from '@/logic/async';
import { AppError, type ErrorReason, getErrorReason } from '@/logic/errors';
import { MINUTE_MS } from '@/logic/time';

import type { ServerContext } from '../context';
import { countDocuments } from '../documents';
import { hashText } from '../hash';

/** Longer than a callable or a transaction can run. It matters only if a process dies with a reservation. */
const RESERVATION_LIFETIME_MS = 5 * MINUTE_MS;
const RETRY_DELAY_MS = 250;
const MAX_ATTEMPT_COUNT = 20;

export interface CapacityLimit {
  /** The refusal when `query` has `maxCount` documents. */
  reason: ErrorReason;
  /** The team or user that the limit applies to. */
  subjectId: string;
  query: Query;
  maxCount: number;
}

/** Throws unless the transaction may add one document to the query of each limit. Call it once per transaction. */
export type CapacityReserver = (...limits: CapacityLimit[]) => Promise<void>;

function getLimitHash({ reason, subjectId }: CapacityLimit): string {
  return hashText(`${reason}:${subjectId}`);
}

async function countEarlierReservations(
  { currentTimeMs }: ServerContext,
  reservationRef: DocumentReference,
  reservedAt: Timestamp,
  limit: CapacityLimit,
): Promise<number> {
  const { docs } = await reservationRef.parent
    .where('limitHashes', 'array-contains', getLimitHash(limit))
    .get();
  return docs
    .filter((snapshot) => snapshot.get('deleteAt').toMillis() > currentTimeMs)
    .filter(({ id, updateTime }) =>
      updateTime.isEqual(reservedAt) ? id < reservationRef.id : updateTime < reservedAt,
    ).length;
}

async function reserveCapacity(
  context: ServerContext,
  reservationRef: DocumentReference,
  limits: CapacityLimit[],
): Promise<void> {
  const { writeTime } = await reservationRef.set({
    limitHashes: limits.map(getLimitHash),
    deleteAt: Timestamp.fromMillis(context.currentTimeMs + RESERVATION_LIFETIME_MS),
  });
  await Promise.all(
    limits.map(async (limit) => {
      const { reason, subjectId, query, maxCount } = limit;
      // In this order, an earlier transaction that commits between the two reads is counted twice, never missed.
      const reservedCount = await countEarlierReservations(context, reservationRef, writeTime, limit);
      const storedCount = await countDocuments(query);
      if (storedCount >= maxCount)
        throw new AppError(reason, `subjectId ${subjectId} has reached maxCount ${maxCount}`);
      if (storedCount + reservedCount >= maxCount)
        throw new AppError('unavailable', `The remaining capacity of subjectId ${subjectId} is reserved`);
    }),
  );
}

/**
 * Runs a transaction that must not exceed a limit. A count inside it would lock what it counts, so the
 * joins of a squad that scans one QR code would abort each other. Each holds a reservation instead and
 * counts the earlier ones as taken. If those fill the limit, it runs again once they have had time to end.
 */
export async function runLimitedTransaction<Result>(
  context: ServerContext,
  updateDocuments: (transaction: Transaction, reserveCapacity: CapacityReserver) => Promise<Result>,
): Promise<Result> {
  const reservationRef = context.firestore.collection('reservations').doc();
  let isReserved = false;
  const reserveLimits: CapacityReserver = (...limits) => {
    isReserved = true;
    return reserveCapacity(context, reservationRef, limits);
  };
  try {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await context.firestore.runTransaction((transaction) =>
          updateDocuments(transaction, reserveLimits),
        );
      } catch (error) {
        if (getErrorReason(error) !== 'unavailable' || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        await setTimeout(RETRY_DELAY_MS);
      }
    }
  } finally {
    if (isReserved) await reservationRef.delete().catch(ignoreError);
  }
}
