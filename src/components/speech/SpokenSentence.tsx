import { useMemo, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { typography, useTheme } from '../../theme';
import { getTextDirection } from '../../utils/writingSystem';
import { AppText } from '../ui';

interface Props {
  text: string;
  /** False for a sentence that the seek bar previews, which has no spoken word. */
  isCurrent: boolean;
  /** Height of the visible area, in lines. */
  lineCount: number;
}

/** A sentence with the spoken word highlighted, scrolled so that the word stays visible. */
export default function SpokenSentence({ text, isCurrent, lineCount }: Props) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const spokenRange = useStore(useServices().speechPlayer.spokenWord);
  const range = isCurrent ? spokenRange : null;
  const scrollView = useRef<ScrollView>(null);
  const direction = useMemo(() => getTextDirection(text), [text]);
  // Greedy line breaking wraps a prefix of the text exactly as it wraps the whole.
  const textProps = {
    variant: 'script',
    textBreakStrategy: 'simple',
    direction,
  } as const;

  const scrollToWord = ({ nativeEvent }: LayoutChangeEvent) => {
    const lineHeight = typography.script.lineHeight * fontScale;
    const wordBottom = nativeEvent.layout.height;
    // One line stays visible below the word.
    const y = Math.max(0, wordBottom - (lineCount - 1) * lineHeight);
    scrollView.current?.scrollTo({ y });
  };

  return (
    <ScrollView ref={scrollView} nestedScrollEnabled>
      <AppText {...textProps}>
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
      </AppText>
      {/* Nested text reports no layout, so an invisible prefix measures the word's line. */}
      <AppText
        {...textProps}
        aria-hidden
        onLayout={scrollToWord}
        style={styles.prefix}
      >
        {text.slice(0, range?.endIndex ?? 0)}
      </AppText>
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
