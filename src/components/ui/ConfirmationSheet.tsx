import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import AppText from './AppText';
import ModalSheet from './ModalSheet';
import SheetActions from './SheetActions';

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
      <AppText color="onSurfaceVariant" style={styles.message}>
        {message}
      </AppText>
      <SheetActions
        confirmLabel={confirmLabel}
        confirmIcon={confirmIcon}
        onConfirm={onConfirm}
        onCancel={onClose}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
