import { type ReactNode, useDeferredValue } from 'react';

/** For content below the first screenful: mounts it in an interruptible render after the screen's first frame. */
export function DeferredContent({
  children,
  isDeferred = true,
}: {
  children: ReactNode;
  isDeferred?: boolean;
}) {
  return useDeferredValue(true, !isDeferred) ? children : null;
}
