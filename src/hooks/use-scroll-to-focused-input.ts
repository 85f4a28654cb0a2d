import { type RefObject, useCallback, useEffect } from 'react';
import { Keyboard, type ScrollView, TextInput, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';

/** Keeps the label above the input visible. */
const LABEL_OFFSET = spacing.xxl;

/**
 * Scrolls the focused input in `contentRef` to the top whenever the keyboard opens or changes its
 * input. Returns the scroll view's `onLayout`, because a sheet can shrink after that event.
 */
export function useScrollToFocusedInput(
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
): () => void {
  const scrollToInput = useCallback(() => {
    if (contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(y - LABEL_OFFSET, 0) }),
      );
    }
  }, [contentRef, scrollRef]);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', scrollToInput);
    return () => subscription.remove();
  }, [scrollToInput]);

  return () => {
    if (Keyboard.isVisible()) {
      scrollToInput();
    }
  };
}
