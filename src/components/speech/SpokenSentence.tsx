import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { useAppTheme } from '../../theme';
import { getTextDirection } from '../../utils/writingSystem';
import { AppText, DirectionalText } from '../ui';

interface Props {
  text: string;
  /** False for a sentence that the seek bar previews, which has no spoken word. */
  isCurrent: boolean;
  /** Height of the visible area, in lines. */
  lineCount: number;
}

/** A sentence with the spoken word highlighted, scrolled so that the word stays visible. */
export default function SpokenSentence({ text, isCurrent, lineCount }: Props) {
  const { colors } = useAppTheme();
  const spokenRange = useStore(useServices().speechPlayer.spokenWord);
  const range = isCurrent ? spokenRange : null;
  const scrollView = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState<number | null>(null);
  const [wordBottom, setWordBottom] = useState(0);
  const direction = useMemo(() => getTextDirection(text), [text]);
  // Greedy line breaking wraps a prefix of the text exactly as it wraps the whole.
  const textProps = {
    variant: 'script',
    textBreakStrategy: 'simple',
    text,
    direction,
  } as const;

  useEffect(() => {
    if (viewportHeight !== null) {
      // One line stays visible below the word.
      const lineHeight = viewportHeight / lineCount;
      const y = Math.max(0, wordBottom + lineHeight - viewportHeight);
      scrollView.current?.scrollTo({ y });
    }
  }, [viewportHeight, wordBottom, lineCount]);

  return (
    <ScrollView
      ref={scrollView}
      nestedScrollEnabled
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
    >
      <DirectionalText {...textProps}>
        {range ? (
          <>
            {text.slice(0, range.startIndex)}
            <AppText
              testID="spoken-word"
              variant="script"
              color="onPrimary"
              style={{ backgroundColor: colors.primary }}
            >
              {text.slice(range.startIndex, range.endIndex)}
            </AppText>
            {text.slice(range.endIndex)}
          </>
        ) : (
          text
        )}
      </DirectionalText>
      {/* Nested text reports no layout, so an invisible prefix measures the word's line. */}
      <DirectionalText
        {...textProps}
        aria-hidden
        onLayout={event => setWordBottom(event.nativeEvent.layout.height)}
        style={styles.prefix}
      >
        {text.slice(0, range?.endIndex ?? 0)}
      </DirectionalText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  prefix: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0,
    pointerEvents: 'none',
  },
});
