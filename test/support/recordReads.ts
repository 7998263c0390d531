import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

/** `DocumentReference.get` calls `Firestore.getAll`. */
const READ_METHODS = [
  [Firestore.prototype, 'getAll'],
  [Query.prototype, 'get'],
  [Transaction.prototype, 'get'],
  [Transaction.prototype, 'getAll'],
];

/** The documents that the Admin SDK reads during `operation` by collection id, and the most reads in flight at once. */
export async function recordReads(operation) {
  const reads = { countsByCollection: {}, maxConcurrency: 0 };
  let pendingCount = 0;
  const spies = READ_METHODS.map(([prototype, name]) => {
    const originalMethod = prototype[name];
    return jest.spyOn(prototype, name).mockImplementation(async function readAndRecord(...args) {
      reads.maxConcurrency = Math.max(reads.maxConcurrency, ++pendingCount);
      const result = await originalMethod.apply(this, args).finally(() => pendingCount--);
      for (const { ref } of result.docs ?? [result].flat())
        reads.countsByCollection[ref.parent.id] = (reads.countsByCollection[ref.parent.id] ?? 0) + 1;
      return result;
    });
  });
  await operation().finally(() => spies.forEach((spy) => spy.mockRestore()));
  return reads;
}
