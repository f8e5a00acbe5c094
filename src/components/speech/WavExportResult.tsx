import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/layout';
import { useTheme } from '../../theme';
import { AppText, EntranceView, IconButton } from '../ui';

interface Props {
  fileName: string;
  onDismiss: () => void;
}

export default function WavExportResult({ fileName, onDismiss }: Props) {
  const { colors } = useTheme();
  return (
    <EntranceView
      style={[styles.row, { backgroundColor: colors.primaryContainer }]}
    >
      <CircleCheck size={sizes.icon} color={colors.onPrimaryContainer} />
      <View accessible style={styles.text}>
        <AppText variant="caption" weight="semibold">
          Saved to Downloads
        </AppText>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          direction="ltr"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {fileName}
        </AppText>
      </View>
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
  text: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.xs },
});
