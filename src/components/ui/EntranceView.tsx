import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

interface Props {
  /** Position in a staggered group. */
  staggerIndex?: number;
  /** Read on mount; false shows the content at once. */
  isAnimated?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const DURATION_MS = 220;
const STAGGER_MS = 30;
const RISE_DISTANCE = 8;

/** Fades its content in and raises it, once, on mount. */
export default function EntranceView({
  staggerIndex = 0,
  isAnimated = true,
  style,
  children,
}: Props) {
  const progress = useSharedValue(isAnimated ? 0 : 1);

  useEffect(() => {
    const timing = { duration: DURATION_MS, easing: Easing.out(Easing.cubic) };
    progress.set(withDelay(staggerIndex * STAGGER_MS, withTiming(1, timing)));
  }, [progress, staggerIndex]);

  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  return (
    <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>
  );
}
