import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useSpeakPanelLayout } from '../../hooks/useSpeakPanelLayout';
import { useStore } from '../../hooks/useStore';
import type { SpeechScript } from '../../speech/SpeechScript';
import { useAppTheme } from '../../theme';
import { formatCount } from '../../utils/formatting';
import { AppText } from '../ui';
import FinishedSummary from './FinishedSummary';
import PlaybackTime from './PlaybackTime';
import SeekBar from './SeekBar';
import SpokenSentence from './SpokenSentence';

interface Props {
  script: SpeechScript;
}

/** Three-digit numbers leave no room for the noun beside the time on a 320 dp screen. */
function formatPosition(chunkIndex: number, chunkCount: number): string {
  const position = `${chunkIndex + 1} of ${chunkCount}`;
  return chunkCount < 100 ? `Sentence ${position}` : position;
}

/** The current sentence, the seek bar and the time, at a height that no sentence changes. */
export default function PlaybackCard({ script }: Props) {
  const { colors } = useAppTheme();
  const { isLargeFont, lineCount } = useSpeakPanelLayout();
  const { status, chunkIndex } = useStore(useServices().speechPlayer);
  const [previewIndex, setPreviewIndex] = useState<number | null>(null);

  const chunkCount = script.chunks.length;
  const shownIndex = previewIndex ?? chunkIndex;
  const isFinished = status === 'finished' && previewIndex === null;
  const positionText = isFinished
    ? formatCount(chunkCount, 'sentence')
    : formatPosition(shownIndex, chunkCount);

  return (
    <View style={[styles.card, { backgroundColor: colors.background }]}>
      <View>
        {/* Blank lines set the height, because Android 14 scales fonts nonlinearly. */}
        <AppText aria-hidden variant="script">
          {Array(lineCount).fill('\u00A0').join('\n')}
        </AppText>
        <View style={StyleSheet.absoluteFill}>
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
      </View>
      <View style={styles.seekBar}>
        <SeekBar
          script={script}
          valueText={positionText}
          onPreview={setPreviewIndex}
        />
      </View>
      <View style={!isLargeFont && styles.footerRow}>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          tabular
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.position}
        >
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
  seekBar: { marginVertical: -10, zIndex: 1 },
  footerRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  position: { flexShrink: 1 },
});
