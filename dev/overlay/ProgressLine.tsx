import { StyleSheet, View } from 'react-native';
import { useStore } from '../../src/hooks/useStore';
import { brandColors } from '../../src/theme';
import type { PreviewPlayback } from './PreviewPlayback';

interface Props {
  playback: PreviewPlayback;
}

export default function ProgressLine({ playback }: Props) {
  const { linePosition, lastLineIndex } = useStore(playback);
  const percentage = (100 * linePosition) / Math.max(lastLineIndex, 1);
  return (
    <View
      role="progressbar"
      aria-label="Reading line"
      aria-valuemax={lastLineIndex}
      aria-valuenow={Math.round(linePosition)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: 'rgba(255, 255, 255, 0.16)' },
  fill: { height: 2, backgroundColor: brandColors.coral },
});
