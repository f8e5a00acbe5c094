import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import AppText from './AppText';
import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import PressableScale from './PressableScale';

interface Props {
  label: string;
  onPress: () => void;
  /** Replaces `label` for TalkBack when the label alone is ambiguous. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon: Icon,
  isIconFilled = false,
  disabled = false,
  style,
}: Props) {
  const { colors } = useAppTheme();
  const { container, content } = BUTTON_COLORS[variant];
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        container && { backgroundColor: colors[container] },
        style,
      ]}
    >
      {Icon && (
        <Icon
          size={isIconFilled ? 14 : sizes.smallIcon}
          color={colors[content]}
          fill={isIconFilled ? colors[content] : 'none'}
        />
      )}
      <AppText variant="label" color={content} centered style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
