import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText, Button, EntranceView, ProgressBar } from '../ui';

interface Props {
  label: string;
  percent: number;
  onCancel: () => void;
}

/** Cancel is on the left, so that a double tap on the export button cannot press it. */
export default function WavExportProgress({ label, percent, onCancel }: Props) {
  return (
    <EntranceView style={styles.row}>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
      <View style={styles.progress}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
  labels: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
