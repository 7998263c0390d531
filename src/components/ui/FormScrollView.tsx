import { type RefObject, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

import { ignoreError } from '@/logic/async';
import { SPACING } from '@/theme/tokens';

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'scrollEnabled' | 'tabIndex'
> {
  ref?: RefObject<ScrollView | null>;
}

/** Keeps its focused field visible when the keyboard shrinks it. Android and browsers do so by themselves. */
export function FormScrollView({ ref, ...scrollViewProps }: FormScrollViewProps) {
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + SPACING.xl - layout.height;
        if (minOffset > scrollOffsetRef.current) scrollRef.current?.scrollTo({ y: minOffset });
      },
      // The measurement fails for an input outside this scroll view.
      ignoreError,
    );
  }

  const iosProps: ScrollViewProps = {
    innerViewRef: contentRef as RefObject<View>,
    onLayout: scrollToFocusedInput,
    onScroll: ({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y),
  };

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      {...(Platform.OS === 'ios' && iosProps)}
    />
  );
}
