import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

// The scroll range grows only after the screen has shrunk for the keyboard.
const KEYBOARD_LAYOUT_DELAY_MS = 100;

type FieldScroll = {
  scrollRef: RefObject<ScrollView | null>;
  handleFieldLayout: (event: LayoutChangeEvent) => void;
  scrollToField: () => void;
};

/** Scrolls a field to the top when the keyboard opens, so its error and its counter stay visible too. */
export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<ScrollView>(null);
  const fieldOffsetRef = useRef(0);
  const scrollToField = useCallback(() => scrollRef.current?.scrollTo({ y: fieldOffsetRef.current }), []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      setTimeout(scrollToField, KEYBOARD_LAYOUT_DELAY_MS),
    );
    return () => subscription.remove();
  }, [scrollToField]);

  function handleFieldLayout({ nativeEvent }: LayoutChangeEvent): void {
    fieldOffsetRef.current = nativeEvent.layout.y;
  }

  return { scrollRef, handleFieldLayout, scrollToField };
}
