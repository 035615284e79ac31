import { useEffect, useEffectEvent, useRef, type ComponentRef } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  View,
  type ScrollViewProps,
} from 'react-native';

// Room for a line of hint or error text under the field.
const FIELD_MARGIN = 40;
const SCROLL_EVENT_INTERVAL_MS = 50;

type FormScrollViewProps = Omit<ScrollViewProps, 'onScroll'>;

/** Scrolls its focused field into view when the keyboard opens or shrinks it. */
export function FormScrollView(props: FormScrollViewProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function revealFocusedField() {
    const content = contentRef.current;
    const field =
      Keyboard.isVisible() && TextInput.State.currentlyFocusedInput();
    if (!field || !content?.contains(field)) {
      return;
    }
    field.measureLayout(content, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      // A field that is taller than the viewport keeps its first line visible.
      const y = Math.min(top, top + height + FIELD_MARGIN - viewport.height);
      if (y > viewport.offset) {
        scrollViewRef.current?.scrollTo({ y });
      }
    });
  }

  const handleKeyboardShown = useEffectEvent(revealFocusedField);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      handleKeyboardShown()
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollViewRef}
      innerViewRef={contentRef}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealFocusedField();
        props.onLayout?.(event);
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
    />
  );
}
