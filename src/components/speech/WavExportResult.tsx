import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import { EntranceView, IconButton, StatusText } from '../ui';

interface Props {
  fileName: string;
  onDismiss: () => void;
}

export default function WavExportResult({ fileName, onDismiss }: Props) {
  const { colors } = useAppTheme();
  return (
    <EntranceView
      style={[styles.row, { backgroundColor: colors.primaryContainer }]}
    >
      <CircleCheck size={sizes.icon} color={colors.onPrimaryContainer} />
      <StatusText
        status="Saved to Downloads"
        subject={fileName}
        ellipsizeMode="middle"
        style={styles.text}
      />
      <IconButton
        icon={X}
        iconSize={sizes.smallIcon}
        iconColor="onSurfaceVariant"
        accessibilityLabel="Dismiss"
        onPress={onDismiss}
      />
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
  text: { paddingLeft: spacing.sm },
});
