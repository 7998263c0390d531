import { Timestamp } from 'firebase-admin/firestore';

import { AppError } from '@/logic/errors';

import type { ServerContext } from './context';
import { hashText } from './hash';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one use by `subject` in a sliding window, or throws `rateLimited`. */
export async function consumeRateLimit(
  { firestore, currentTimeMs }: ServerContext,
  { name, maxCount, windowMs }: RateLimit,
  subject: string,
): Promise<void> {
  const reference = firestore.doc(`rateLimits/${hashText(`${name}:${subject}`)}`);
  await firestore.runTransaction(async (transaction) => {
    const storedTimes: number[] = (await transaction.get(reference)).get('usedAt') ?? [];
    const usedAt = storedTimes.filter((timeMs) => timeMs > currentTimeMs - windowMs);
    if (usedAt.length >= maxCount)
      throw new AppError('rateLimited', `${name} allows maxCount ${maxCount} in windowMs ${windowMs}`);
    // `deleteAt` drives the collection's TTL policy.
    transaction.set(reference, {
      usedAt: [...usedAt, currentTimeMs],
      deleteAt: Timestamp.fromMillis(currentTimeMs + windowMs),
    });
  });
}
