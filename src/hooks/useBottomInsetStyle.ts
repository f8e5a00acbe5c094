import type { ViewStyle } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

/** Returns bottom padding that clears the navigation bar and follows the keyboard. */
export function useBottomInsetStyle(): AnimatedViewStyle {
  const { bottom: bottomInset } = useSafeAreaInsets();
  // The library reports the keyboard's height as a negative translation.
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  return useAnimatedStyle<ViewStyle>(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardTranslation.get()),
  }));
}
