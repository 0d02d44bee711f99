import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { ButtonRow } from './button-row.jsx';

/** The room below a focused field for its hint or error. */
const FIELD_MESSAGE_HEIGHT = 36;

/** The scrolling body of a sheet. When the keyboard shortens it, the focused field stays in view. */
export function SheetBody({ children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const heightRef = useRef(0);

  useEffect(() => {
    function scrollToField(_left, top, _width, height) {
      const offset = top + height + FIELD_MESSAGE_HEIGHT - heightRef.current;
      scrollRef.current?.scrollTo({ y: Math.max(0, offset) });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToField);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        heightRef.current = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} collapsable={false} className="grow gap-3 px-4 pb-3">
        {children}
      </View>
    </ScrollView>
  );
}

export function SheetFooter({ children }) {
  return (
    <View className="border-t border-border px-4 py-2.5">
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}
