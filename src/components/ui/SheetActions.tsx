import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import Button from './Button';

interface Props {
  confirmLabel: string;
  confirmIcon?: LucideIcon;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A sheet's Cancel and confirm buttons, stacked when they do not fit side by side. */
export default function SheetActions({
  confirmLabel,
  confirmIcon,
  isConfirmDisabled,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <View style={styles.actions}>
      <Button
        label="Cancel"
        variant="secondary"
        onPress={onCancel}
        style={styles.button}
      />
      <Button
        label={confirmLabel}
        icon={confirmIcon}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});
