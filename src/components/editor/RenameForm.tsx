import { useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { cleanTitle } from '../../utils/scriptText';
import { AppText, SheetActions, TextField } from '../ui';

interface Props {
  customTitle: string | null;
  autoTitle: string;
  onSubmit: (customTitle: string | null) => void;
  onCancel: () => void;
}

const MAX_CUSTOM_TITLE_LENGTH = 120;

/** Android opens the keyboard only once the sheet's window has input focus, which no event reports. */
const FOCUS_DELAY_MS = 300;

export default function RenameForm({
  customTitle,
  autoTitle,
  onSubmit,
  onCancel,
}: Props) {
  const [text, setText] = useState(customTitle ?? autoTitle);
  const title = cleanTitle(text);
  const isTooLong = title.length > MAX_CUSTOM_TITLE_LENGTH;

  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function submitTitle() {
    // An automatic title that is saved unchanged keeps following the first line.
    const isAutomatic =
      title === '' || (customTitle === null && title === autoTitle);
    if (!isTooLong) {
      onSubmit(isAutomatic ? null : title);
    }
  }

  return (
    <>
      <View style={styles.field}>
        <TextField
          ref={inputRef}
          accessibilityLabel="Title"
          clearLabel="Clear title"
          placeholder={autoTitle}
          returnKeyType="done"
          selectTextOnFocus
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitTitle}
        />
        <AppText
          accessibilityLiveRegion="polite"
          variant="caption"
          color={isTooLong ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        >
          {isTooLong
            ? `Use ${MAX_CUSTOM_TITLE_LENGTH} characters or fewer.`
            : 'Leave it empty to use the first line.'}
        </AppText>
      </View>
      <SheetActions
        confirmLabel="Save"
        isConfirmDisabled={isTooLong}
        onConfirm={submitTitle}
        onCancel={onCancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
