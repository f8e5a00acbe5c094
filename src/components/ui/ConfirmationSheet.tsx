import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import AppText from './AppText';
import Button from './Button';
import ModalSheet from './ModalSheet';

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  confirmIcon?: LucideIcon;
  onConfirm: () => void;
  onClose: () => void;
}

export default function ConfirmationSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  confirmIcon,
  onConfirm,
  onClose,
}: Props) {
  return (
    <ModalSheet isVisible={isVisible} title={title} onClose={onClose}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="secondary"
          onPress={onClose}
          style={styles.button}
        />
        <Button
          label={confirmLabel}
          icon={confirmIcon}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  button: { flexGrow: 1, minWidth: '48%' },
});
