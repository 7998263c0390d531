import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that is given `onLayout`; `initialWidth` until it is laid out. */
export function useMeasuredWidth(initialWidth = 0) {
  const [width, setWidth] = useState(initialWidth);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser reports 0 for a screen that lies behind another.
    if (layout.width > 0) setWidth(layout.width);
  }

  return { width, onLayout };
}
