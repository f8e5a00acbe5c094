import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import AppText from './AppText';
import Button from './Button';

interface Props {
  title: string;
  message?: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export default function NoticeBanner({ title, message, action }: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.primaryContainer }]}>
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {message !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
  },
  // Yoga would keep the resolved value of a percentage `flexBasis` across a rotation.
  text: { flexGrow: 1, width: '58%' },
  button: { minHeight: sizes.touchTarget },
});
