import { type ReactNode, useEffect } from 'react';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { radii, sizes, spacing } from '../../constants/layout';
import { useBottomInsetStyle } from '../../hooks/useBottomInsetStyle';
import { useAppTheme } from '../../theme';
import type { TextDirection } from '../../types/text';
import DirectionalText from './DirectionalText';
import ToastHost from './ToastHost';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Set when `title` is the user's text. */
  titleDirection?: TextDirection;
  /** Called for a downward drag, a tap on the backdrop and Android Back. */
  onClose: () => void;
  /** Removes the horizontal padding, for `ListRow` content. */
  isFullBleed?: boolean;
  /** Mounted only while the sheet is on screen, which includes its exit animation. */
  children: ReactNode;
}

export const SHEET_EXIT_DURATION_MS = 180;

const SPRING = { duration: 280, dampingRatio: 1, overshootClamping: true };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** The animated backdrop and panel of a `ModalSheet`. */
export default function SheetSurface({
  isVisible,
  title,
  titleDirection = 'ltr',
  onClose,
  isFullBleed = false,
  children,
}: SheetProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInsetStyle = useBottomInsetStyle();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openFraction.set(
      isVisible
        ? withSpring(1, SPRING)
        : withTiming(0, { duration: SHEET_EXIT_DURATION_MS }),
    );
  }, [isVisible, openFraction]);

  const dragGesture = usePanGesture({
    onUpdate: event => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      dragOffset.set(withSpring(0, SPRING));
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: openFraction.get(),
  }));
  const slideStyle = useAnimatedStyle(() => {
    const closedOffset = (1 - openFraction.get()) * panelHeight.get();
    return { transform: [{ translateY: closedOffset + dragOffset.get() }] };
  });
  const safeAreaStyle = {
    paddingTop: insets.top + spacing.md,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.root, safeAreaStyle, !isVisible && styles.inert]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.scrim },
          backdropStyle,
        ]}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <View style={[styles.column, styles.toastArea]}>
        <View style={styles.toast}>{isVisible && <ToastHost />}</View>
      </View>
      <Animated.View
        onLayout={event => panelHeight.set(event.nativeEvent.layout.height)}
        style={[
          styles.column,
          styles.panel,
          { backgroundColor: colors.surfaceContainer },
          bottomInsetStyle,
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View
              style={[
                styles.handle,
                { backgroundColor: colors.onSurfaceVariant },
              ]}
            />
            <DirectionalText
              role="heading"
              variant="title"
              text={title}
              direction={titleDirection}
              numberOfLines={3}
            />
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !isFullBleed && styles.paddedContent,
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  backdrop: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  toastArea: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  // Rests on the panel, and overlaps it when the panel fills the screen. The position is
  // absolute because Yoga would otherwise clip the text to the height of `toastArea`.
  toast: {
    position: 'absolute',
    top: 0,
    width: '100%',
    minHeight: '100%',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    opacity: 0.5,
  },
  content: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  paddedContent: { gap: spacing.lg, paddingHorizontal: spacing.xl },
});
