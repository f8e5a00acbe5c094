import {
  type CSSProperties,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import OrientedTextArea from '../../src/components/overlay/OrientedTextArea';
import { AppText, DirectionalText } from '../../src/components/ui';
import ReadingPointer, {
  POINTER_HEIGHT,
} from '../../src/components/ui/ReadingPointer';
import { radii, spacing } from '../../src/constants/layout';
import { useStore } from '../../src/hooks/useStore';
import { brandColors } from '../../src/theme';
import type { OverlayScript, PrompterSettings } from '../../src/types/overlay';
import { getTextDirection } from '../../src/utils/writingSystem';
import DragArea from './DragArea';
import type { Translation } from './frameGeometry';
import type { PreviewPlayback } from './PreviewPlayback';

interface Props {
  playback: PreviewPlayback;
  script: OverlayScript;
  settings: PrompterSettings;
  readingLineTop: number;
  isCompact: boolean;
}

function getFadeStyle(dimmedFrom: number | null): CSSProperties {
  const middleStops =
    dimmedFrom === null
      ? '#000 calc(100% - 20px)'
      : `#000 ${dimmedFrom}px, #0004 0 calc(100% - 20px)`;
  return {
    position: 'absolute',
    inset: 0,
    maskImage: `linear-gradient(#0000, #000 min(16px, 8%), ${middleStops}, #0000)`,
  };
}

export default function ScrollingText({
  playback,
  script,
  settings,
  readingLineTop,
  isCompact,
}: Props) {
  const { fontSize, lineSpacing, mirrored, textRotation } = settings;
  const { linePosition, countdownSeconds } = useStore(playback);
  const [textWidth, setTextWidth] = useState(0);
  const dragStartPosition = useRef<number | null>(null);
  const lineHeight = fontSize * lineSpacing;
  const isCountingDown = countdownSeconds > 0;

  useLayoutEffect(() => {
    if (textWidth > 0) {
      playback.layOutScript(script, fontSize, textWidth);
    }
  }, [playback, script, fontSize, textWidth]);

  const direction = useMemo(() => getTextDirection(script.body), [script.body]);
  const paragraphs = useMemo(
    () =>
      script.body
        .split('\n')
        .map((paragraph, index) => (
          <DirectionalText
            key={index}
            text={paragraph}
            weight="semibold"
            style={{ fontSize, lineHeight, minHeight: lineHeight }}
          />
        )),
    [script.body, fontSize, lineHeight],
  );

  const dragText = ({ translationX, translationY }: Translation) => {
    const distance = { 0: -translationY, 90: translationX, 270: -translationX }[
      textRotation
    ];
    dragStartPosition.current ??= linePosition;
    playback.dragToLine(dragStartPosition.current + distance / lineHeight);
  };

  return (
    <DragArea
      accessibilityLabel="Prompter text"
      onTap={() => playback.handleTextTap()}
      onDrag={dragText}
      onDragEnd={() => (dragStartPosition.current = null)}
      style={styles.area}
    >
      <OrientedTextArea mirrored={mirrored} textRotation={textRotation}>
        <div
          style={getFadeStyle(
            isCountingDown ? readingLineTop + lineHeight : null,
          )}
        >
          <View
            onLayout={event => setTextWidth(event.nativeEvent.layout.width)}
            style={{
              marginHorizontal: isCompact ? spacing.lg : spacing.xxl,
              transform: [
                { translateY: readingLineTop - linePosition * lineHeight },
              ],
            }}
          >
            {paragraphs}
          </View>
        </div>
        <View
          style={[
            direction === 'rtl' && styles.flipped,
            { marginTop: readingLineTop + (lineHeight - POINTER_HEIGHT) / 2 },
          ]}
        >
          <ReadingPointer />
        </View>
      </OrientedTextArea>
      {isCountingDown && (
        <View style={styles.countdown}>
          <AppText variant="display" color="onPrimary">
            {Math.ceil(countdownSeconds)}
          </AppText>
        </View>
      )}
    </DragArea>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  flipped: { transform: [{ scaleX: -1 }] },
  countdown: {
    position: 'absolute',
    bottom: '12%',
    height: 68,
    maxHeight: '76%',
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: brandColors.coral,
  },
});
