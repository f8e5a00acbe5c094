import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText, Button, EntranceView, ProgressBar } from '../ui';

interface Props {
  label: string;
  percent: number;
  onCancel: () => void;
}

/** In dp at font scale 1. The bar moves below Cancel when it does not fit. */
const MIN_PROGRESS_WIDTH = 160;

/** Cancel comes first, so that a double tap on the export button cannot press it. */
export default function WavExportProgress({ label, percent, onCancel }: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <EntranceView style={styles.row}>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
      <View
        style={[styles.progress, { flexBasis: MIN_PROGRESS_WIDTH * fontScale }]}
      >
        <View style={styles.labels}>
          <AppText variant="label" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          <AppText color="onSurfaceVariant" tabular>
            {percent}%
          </AppText>
        </View>
        <ProgressBar
          fraction={percent / 100}
          accessibilityLabel="Export progress"
        />
      </View>
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.md,
  },
  // With `flexShrink`, Yoga ignores the `flexBasis` of a row's only flexible child and never wraps it.
  progress: { flexGrow: 1, maxWidth: '100%', gap: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
