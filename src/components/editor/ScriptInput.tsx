import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { spacing } from '../../constants/layout';
import { useInputDefaultValue } from '../../hooks/useInputDefaultValue';
import { typography, useAppTheme } from '../../theme';
import type { TextDirection } from '../../types/text';

interface Props {
  body: string;
  direction: TextDirection;
  /** Read on mount: focuses the input with the caret at this index. */
  initialCaretIndex: number | null;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** The uncontrolled text field: `body` must always be the text that it last reported. */
export default function ScriptInput({
  body,
  direction,
  initialCaretIndex,
  onChangeText,
  onFocusChange,
}: Props) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();

  // Once its frame has changed, Android measures the input from `defaultValue`, not from the
  // edited text. An explicit height also saves a layout of the whole text on each keystroke.
  const [contentHeight, setContentHeight] = useState<number>();

  // `selection` is a controlled prop, so it is passed for the first render only.
  const [selection, setSelection] = useState(
    initialCaretIndex === null ? undefined : { start: initialCaretIndex },
  );
  useEffect(() => setSelection(undefined), []);

  // On Android, `selection` strips the text's line height; the color change reapplies it.
  const color = selection ? 'transparent' : colors.onSurface;
  // The key lists every text style that can change. It includes emptiness because Android
  // applies `lineHeight` only to text from JavaScript, never to text typed into an empty input.
  const styleKey = [color, direction, fontScale, body === ''].join();
  const defaultValue = useInputDefaultValue(body, styleKey);

  return (
    <TextInput
      aria-label="Script text"
      placeholder="Write or paste your script"
      multiline
      disableFullscreenUI
      importantForAutofill="no"
      textBreakStrategy="simple"
      autoCapitalize="sentences"
      autoFocus={initialCaretIndex !== null}
      defaultValue={defaultValue}
      selection={selection}
      onChangeText={onChangeText}
      onContentSizeChange={({ nativeEvent }) =>
        // An input that is one pixel short scrolls itself and blocks the scroll view.
        setContentHeight(Math.ceil(nativeEvent.contentSize.height))
      }
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      placeholderTextColor={colors.onSurfaceVariant}
      style={[
        styles.input,
        direction === 'rtl' && styles.rightToLeft,
        { color, height: contentHeight },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.script,
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
    textAlignVertical: 'top',
  },
  rightToLeft: { textAlign: 'right' },
});
