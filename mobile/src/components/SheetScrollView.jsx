import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { SPACING } from '../theme';

/** The keyboard shrinks a sheet without scrolling it, so this scrolls to the focused field. */
export function SheetScrollView(props) {
  const scrollRef = useRef(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    function scrollToInput(x, y, width, height) {
      const offset = y + height + SPACING.xxl - viewportHeightRef.current;
      scrollRef.current.scrollTo({ y: Math.max(0, offset) });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollRef.current.getInnerViewRef(),
        scrollToInput,
      ),
    );
    return () => subscription.remove();
  }, []);

  function storeViewportHeight({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={storeViewportHeight}
      {...props}
    />
  );
}
