import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import { AppText } from '../ui';

interface Props {
  stepNumber: number;
  children: ReactNode;
}

export default function PermissionStep({ stepNumber, children }: Props) {
  const { colors } = useAppTheme();
  return (
    <View accessible style={styles.row}>
      <View
        style={[styles.badge, { backgroundColor: colors.primaryContainer }]}
      >
        <AppText variant="caption" weight="semibold" color="onPrimaryContainer">
          {stepNumber}
        </AppText>
      </View>
      <AppText style={styles.text}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
