import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radii, sizes, spacing } from '../../constants/layout';
import { useAppTheme } from '../../theme';
import PressableScale from './PressableScale';

interface Props {
  accessibilityLabel: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_TRAVEL = 20;

export default function ToggleSwitch({
  accessibilityLabel,
  value,
  onChange,
}: Props) {
  const { colors } = useAppTheme();
  const trackColor = value ? colors.primary : colors.surfaceVariant;
  const thumbColor = value ? colors.onPrimary : colors.onSurfaceVariant;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) },
    ],
  }));

  return (
    <PressableScale
      role="switch"
      aria-checked={value}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: thumbColor }, slideStyle]}
        />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 52, padding: spacing.xs, borderRadius: radii.pill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill },
});
