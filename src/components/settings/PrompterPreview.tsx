import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radii, spacing } from '../../constants/layout';
import { brandColors, darkPalette } from '../../theme';
import type { PrompterSettings } from '../../types/overlay';
import OrientedTextArea from '../overlay/OrientedTextArea';
import { AppText } from '../ui';
import ReadingPointer, { POINTER_HEIGHT } from '../ui/ReadingPointer';

interface Props {
  settings: PrompterSettings;
  /** False while another screen covers the preview, which stops the scrolling. */
  isVisible: boolean;
}

const PREVIEW_TEXT =
  'This is how your script will scroll. Read it out loud, then change the size and speed until it feels like talking.';
const PREVIEW_HEIGHT = 132;
/** A rotated line runs along the height, which is half that of the real window's text area. */
const ROTATED_TEXT_SCALE = 0.5;
/** Enough copies to fill the preview at the smallest text size, and to loop without a seam. */
const TEXT_COPY_COUNT = 8;
const LOOPED_TEXT = Array(TEXT_COPY_COUNT).fill(PREVIEW_TEXT).join('\n');

/** Returns the color of the prompter's black background over a white app. */
function getBackgroundColor(opacity: number): string {
  const channel = Math.round(255 * (1 - opacity));
  return `rgb(${channel}, ${channel}, ${channel})`;
}

export default function PrompterPreview({ settings, isVisible }: Props) {
  const { lineSpacing, mirrored, opacity, speed, textRotation } = settings;
  const fontSize =
    settings.fontSize * (textRotation === 0 ? 1 : ROTATED_TEXT_SCALE);
  const lineHeight = fontSize * lineSpacing;
  const readingLineTop = PREVIEW_HEIGHT >= 3 * lineHeight ? lineHeight : 0;
  const backgroundColor = getBackgroundColor(opacity);

  const copyHeight = useSharedValue(1);
  const scrollOffset = useSharedValue(0);
  const isScrolling = !useReducedMotion() && isVisible;
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const distance =
      (speed * lineHeight * (timeSincePreviousFrame ?? 0)) / 1000;
    scrollOffset.set((scrollOffset.get() + distance) % copyHeight.get());
  }, false);
  useEffect(
    () => frameCallback.setActive(isScrolling),
    [frameCallback, isScrolling],
  );

  // The second copy starts on the reading line; the first fills the space above it.
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: readingLineTop - copyHeight.get() - scrollOffset.get() },
    ],
  }));

  return (
    <View
      accessible
      role="img"
      aria-label="Prompter preview"
      style={[styles.preview, { backgroundColor }]}
    >
      <OrientedTextArea mirrored={mirrored} textRotation={textRotation}>
        <Animated.View
          onLayout={({ nativeEvent }) =>
            copyHeight.set(
              Math.max(1, nativeEvent.layout.height / TEXT_COPY_COUNT),
            )
          }
          style={[styles.text, scrollStyle]}
        >
          <AppText
            allowFontScaling={false}
            weight="semibold"
            style={{ color: brandColors.white, fontSize, lineHeight }}
          >
            {LOOPED_TEXT}
          </AppText>
        </Animated.View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id="edgeFade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={backgroundColor} />
              <Stop offset="0.2" stopColor={backgroundColor} stopOpacity="0" />
              <Stop offset="0.8" stopColor={backgroundColor} stopOpacity="0" />
              <Stop offset="1" stopColor={backgroundColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#edgeFade)" />
        </Svg>
        <View
          style={{
            marginTop: readingLineTop + (lineHeight - POINTER_HEIGHT) / 2,
          }}
        >
          <ReadingPointer />
        </View>
      </OrientedTextArea>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: PREVIEW_HEIGHT,
    margin: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: darkPalette.surfaceSelected,
    overflow: 'hidden',
  },
  text: { position: 'absolute', left: spacing.xxl, right: spacing.lg },
});
