import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import { AppText, EntranceView } from '../ui';

export default function FinishedSummary() {
  const { colors } = useAppTheme();
  return (
    <EntranceView style={styles.summary}>
      <View
        style={[styles.badge, { backgroundColor: colors.primaryContainer }]}
      >
        <Check size={sizes.icon} color={colors.onPrimaryContainer} />
      </View>
      <AppText accessibilityLiveRegion="polite" variant="heading">
        Finished
      </AppText>
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  badge: { padding: spacing.md, borderRadius: radii.pill },
});
