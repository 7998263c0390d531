import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** The size of the view that gets `handleLayout` as its `onLayout`; null until it has one. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A browser reports a screen that lies behind another as empty.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return { size, handleLayout };
}
