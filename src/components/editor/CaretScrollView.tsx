import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';
import { useFocusedInputHandler } from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';

interface Props {
  /** Whether the input in `children`, and not one in a sheet, has the focus. */
  isInputFocused: boolean;
  children: ReactNode;
}

/** Half a line. The reported position is already half a line below the caret. */
const CARET_MARGIN = 14;

/**
 * Scrolls a growing multiline input, which on its own cannot fling. Android reveals the
 * caret after a keystroke; this also reveals it when the keyboard shrinks the viewport.
 */
export default function CaretScrollView({ isInputFocused, children }: Props) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const caretBottom = useSharedValue(0);

  useFocusedInputHandler({
    onSelectionChange: event => {
      'worklet';
      caretBottom.set(event.selection.end.y);
    },
  });

  function revealCaret({ nativeEvent }: LayoutChangeEvent) {
    const minOffset =
      caretBottom.get() + CARET_MARGIN - nativeEvent.layout.height;
    if (isInputFocused && scrollOffset.current < minOffset) {
      scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={revealCaret}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
