import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import type { SpeechScript } from '../../speech/SpeechScript';
import { typography, useTheme } from '../../theme';
import { formatCount } from '../../utils/formatting';
import { AppText, SliderTrack } from '../ui';
import FinishedSummary from './FinishedSummary';
import PlaybackTime from './PlaybackTime';
import SpokenSentence from './SpokenSentence';

interface Props {
  script: SpeechScript;
  /** Height of the sentence area, which is constant so that the sheet does not jump. */
  lineCount: number;
}

/** The current sentence, the seek bar and the time. */
export default function PlaybackCard({ script, lineCount }: Props) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { speechPlayer } = useServices();
  const { status, chunkIndex } = useStore(speechPlayer);
  const [dragIndex, setDragIndex] = useState<number | null>(null);

  const chunkCount = script.chunks.length;
  const shownIndex = dragIndex ?? chunkIndex;
  const isFinished = status === 'finished' && dragIndex === null;
  const positionText = isFinished
    ? formatCount(chunkCount, 'sentence')
    : `Sentence ${shownIndex + 1} of ${chunkCount}`;
  // The bar's end is the end of the last sentence, which is not a position to play from.
  const clampIndex = (index: number) => Math.min(index, chunkCount - 1);

  return (
    <View style={[styles.card, { backgroundColor: colors.background }]}>
      <View
        style={{ height: lineCount * typography.script.lineHeight * fontScale }}
      >
        {isFinished ? (
          <FinishedSummary />
        ) : (
          <SpokenSentence
            key={shownIndex}
            text={script.chunks[shownIndex].text}
            isCurrent={shownIndex === chunkIndex}
            lineCount={lineCount}
          />
        )}
      </View>
      <View style={styles.seekBar}>
        <SliderTrack
          accessibilityLabel="Position"
          valueText={positionText}
          value={isFinished ? chunkCount : shownIndex}
          range={{ min: 0, max: chunkCount, step: 1 }}
          thumbSize={12}
          onDrag={index => setDragIndex(clampIndex(index))}
          onCommit={index => {
            setDragIndex(null);
            speechPlayer.seekToChunk(clampIndex(index));
          }}
        />
      </View>
      <View style={styles.footer}>
        <AppText variant="caption" color="onSurfaceVariant" tabular>
          {status === 'starting' ? 'Starting…' : positionText}
        </AppText>
        <PlaybackTime script={script} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
  },
  // The 48 dp touch target overlaps the text above and below it.
  seekBar: { marginVertical: -spacing.md, zIndex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
