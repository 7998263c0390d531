import { useRef, useState } from 'react';

import { showError } from '@/store/overlays';

/**
 * Wraps an event handler. While a promise that it returned is pending, further calls are ignored;
 * a rejection goes to `onError`, which shows a toast by default.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  onError: (error: unknown) => void = showError,
) {
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  function updatePending(nextIsPending: boolean): void {
    isPendingRef.current = nextIsPending;
    setIsPending(nextIsPending);
  }

  function runAction(...args: Args): void {
    if (isPendingRef.current) return;
    const result = action(...args);
    if (typeof (result as PromiseLike<unknown> | undefined)?.then !== 'function') return;
    updatePending(true);
    void Promise.resolve(result)
      .catch(onError)
      .finally(() => updatePending(false));
  }

  return { runAction, isPending };
}
