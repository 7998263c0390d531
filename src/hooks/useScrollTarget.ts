import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';

import { useIsMotionReduced } from './useIsMotionReduced';

/**
 * Scrolls the view with `targetRef` to where the first view of the content, which has `originRef`, starts.
 * Both are measured on demand, because a browser fires `onLayout` when a view resizes but not when it moves.
 */
export function useScrollTarget() {
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  const originRef = useRef<View>(null);
  const targetRef = useRef<View>(null);

  function scrollToTarget(): void {
    originRef.current?.measureInWindow((_originX, originY) =>
      targetRef.current?.measureInWindow((_targetX, targetY) =>
        scrollRef.current?.scrollTo({ y: targetY - originY, animated: !isMotionReduced }),
      ),
    );
  }

  return { scrollRef, originRef, targetRef, scrollToTarget };
}
