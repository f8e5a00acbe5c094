import type { LucideIcon } from 'lucide-react-native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, sizes } from '../../constants/layout';
import { type ColorToken, useAppTheme } from '../../theme';
import { BUTTON_COLORS, type ButtonVariant } from './buttonColors';
import PressableScale from './PressableScale';

interface Props {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Diameter of the visible circle. The touch target is never below 48 dp. */
  size?: number;
  iconSize?: number;
  iconColor?: ColorToken;
  isIconFilled?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  size = sizes.touchTarget,
  iconSize = sizes.icon,
  iconColor,
  isIconFilled = false,
  disabled = false,
  style,
}: Props) {
  const { colors } = useAppTheme();
  const { container, content } = BUTTON_COLORS[variant];
  const color = colors[iconColor ?? content];
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      pressedScale={0.88}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size },
          container && { backgroundColor: colors[container] },
        ]}
      >
        <Icon
          size={iconSize}
          color={color}
          fill={isIconFilled ? color : 'none'}
        />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
