import { type Ref, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { cleanTitle } from '../../utils/scriptText';
import { AppText, Button, TextField } from '../ui';

interface Props {
  customTitle: string | null;
  autoTitle: string;
  inputRef: Ref<TextInput>;
  onSubmit: (customTitle: string | null) => void;
  onCancel: () => void;
}

const MAX_CUSTOM_TITLE_LENGTH = 120;

export default function RenameForm({
  customTitle,
  autoTitle,
  inputRef,
  onSubmit,
  onCancel,
}: Props) {
  const [text, setText] = useState(customTitle ?? autoTitle);
  const title = cleanTitle(text);
  const isTooLong = title.length > MAX_CUSTOM_TITLE_LENGTH;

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
          aria-live="polite"
          variant="caption"
          color={isTooLong ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        >
          {isTooLong
            ? `Use ${MAX_CUSTOM_TITLE_LENGTH} characters or fewer.`
            : 'Leave it empty to use the first line.'}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="secondary"
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          label="Save"
          disabled={isTooLong}
          onPress={submitTitle}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});
