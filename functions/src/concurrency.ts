import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import createLimiter from 'p-limit';

import { readPages } from './documents';

const DEFAULT_CONCURRENCY = 20;

/** Runs `operation` for every item, even after one fails, and then throws the first failure. */
export async function runConcurrently<Item>(
  items: Iterable<Item>,
  operation: (item: Item) => Promise<unknown>,
  concurrency = DEFAULT_CONCURRENCY,
): Promise<void> {
  const runLimited = createLimiter(concurrency);
  const operations = Array.from(items, (item) => runLimited(() => operation(item)));
  await Promise.allSettled(operations);
  await Promise.all(operations);
}

/** Runs `steps` in order, even after one fails, and then throws the first failure. */
export function runAllSteps(steps: (() => Promise<unknown>)[]): Promise<void> {
  return runConcurrently(steps, (runStep) => runStep(), 1);
}

/** Pages through a job's query. A document that fails holds up no other; the failures are thrown at the end. */
export async function runForEachDocument<Document>(
  query: Query<Document>,
  operation: (snapshot: QueryDocumentSnapshot<Document>) => Promise<unknown>,
  concurrency?: number,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const snapshots of readPages(query)) {
    await runConcurrently(snapshots, operation, concurrency).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, `operation failed on ${errors.length} pages`);
}
