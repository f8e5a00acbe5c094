import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { AppText, Button, ModalSheet } from '../ui';

interface Props {
  isVisible: boolean;
  body: string;
  onRetry: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export default function UnsavedChangesSheet({
  isVisible,
  body,
  onRetry,
  onDiscard,
  onClose,
}: Props) {
  const { clipboard, toasts } = useServices();

  async function copyBody() {
    try {
      await clipboard.copyText(body);
      toasts.showToast('Copied');
    } catch {
      toasts.showToast('Couldn’t copy. Your text is still in the editor.');
    }
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title="Your changes aren’t saved"
      onClose={onClose}
    >
      <AppText color="onSurfaceVariant">
        Your phone may be out of space. Free some up and try again, or copy the
        text to keep it somewhere else.
      </AppText>
      <View style={styles.buttons}>
        <Button label="Try again" icon={RotateCw} onPress={onRetry} />
        <Button
          label="Copy text"
          variant="secondary"
          icon={Copy}
          onPress={copyBody}
        />
        <Button
          label="Discard changes"
          variant="tonal"
          icon={Trash}
          onPress={onDiscard}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
