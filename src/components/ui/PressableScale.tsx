import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface Props extends Omit<
  PressableProps,
  'children' | 'onPressIn' | 'style'
> {
  accessibilityLabel: string;
  /** Small shapes need a smaller scale for the press to be visible. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a labelled button that shrinks while pressed. */
export default function PressableScale({
  accessibilityLabel,
  role = 'button',
  pressedScale = 0.97,
  disabled,
  onPressOut,
  style,
  ...pressableProps
}: Props) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPressIn={() => scale.set(withTiming(pressedScale, { duration: 70 }))}
      onPressOut={event => {
        scale.set(withTiming(1, { duration: 160 }));
        onPressOut?.(event);
      }}
      style={[style, disabled && styles.disabled, scaleStyle]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
