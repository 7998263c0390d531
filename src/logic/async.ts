import { AppError } from './errors';

/** Returns a function that starts each operation only after the previous one has settled. */
export function createSerialRunner() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return function runSerially<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(ignoreError);
    return result;
  };
}

/** Rejects with `unavailable` if `promise` has not settled within `timeoutMs`. */
export function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('unavailable', `No result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** For a rejection that has no effect on the user. */
export function ignoreError(): void {}
