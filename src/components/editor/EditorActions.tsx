import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import Share from 'lucide-react-native/icons/share-2';
import Volume from 'lucide-react-native/icons/volume-2';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../constants/layout';
import { Button, IconButton } from '../ui';

export type EditorAction = 'prompter' | 'speak' | 'share';

interface Props {
  disabled: boolean;
  onSelect: (action: EditorAction) => void;
}

/** The window width that the row needs apart from its two labels, and their unscaled width. */
const FIXED_WIDTH = 204;
const LABELS_WIDTH = 116;

/** Memoized because the screen renders on every keystroke. */
export default memo(function EditorActions({ disabled, onSelect }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width < FIXED_WIDTH + LABELS_WIDTH * fontScale;
  const iconButtonProps = {
    variant: 'secondary',
    size: sizes.button,
    iconSize: sizes.smallIcon,
    disabled,
  } as const;

  return (
    <View style={styles.row}>
      <Button
        label="Prompter"
        icon={isCompact ? undefined : PictureInPicture}
        disabled={disabled}
        onPress={() => onSelect('prompter')}
        style={styles.prompter}
      />
      {isCompact ? (
        <IconButton
          {...iconButtonProps}
          icon={Volume}
          accessibilityLabel="Speak"
          onPress={() => onSelect('speak')}
        />
      ) : (
        <Button
          label="Speak"
          variant="secondary"
          icon={Volume}
          disabled={disabled}
          onPress={() => onSelect('speak')}
          style={styles.speak}
        />
      )}
      <IconButton
        {...iconButtonProps}
        icon={Share}
        accessibilityLabel="Share"
        onPress={() => onSelect('share')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  prompter: { flexGrow: 7, paddingHorizontal: spacing.md },
  speak: { flexGrow: 2, paddingHorizontal: spacing.md },
});
