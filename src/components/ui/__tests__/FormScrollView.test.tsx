import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { FormScrollView } from '../FormScrollView';

test('on iOS, a viewport that shrinks over the focused input scrolls to it, unless it is still visible', () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_contentView, onSuccess) => onSuccess(0, 500, 300, 80),
  });
  const scrollRef = createRef();
  render(<FormScrollView ref={scrollRef} />);
  const { innerViewRef = createRef(), onLayout, onScroll } = screen.UNSAFE_getByType(ScrollView).props;
  innerViewRef.current = {};
  const resizeViewport = (height) => onLayout?.({ nativeEvent: { layout: { height } } });

  resizeViewport(700);
  resizeViewport(400);
  onScroll?.({ nativeEvent: { contentOffset: { y: 350 } } });
  resizeViewport(380);

  expect(scrollRef.current.scrollTo.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[{ y: 180 + SPACING.xl }]] : [],
  );
});
