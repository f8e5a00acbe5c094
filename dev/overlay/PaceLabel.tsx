import { AppText } from '../../src/components/ui';
import { useStore } from '../../src/hooks/useStore';
import type { OverlayScript } from '../../src/types/overlay';
import { formatDuration } from '../../src/utils/formatting';
import type { PreviewPlayback } from './PreviewPlayback';

interface Props {
  playback: PreviewPlayback;
  script: OverlayScript;
  speed: number;
}

export default function PaceLabel({ playback, script, speed }: Props) {
  const { countdownSeconds, linePosition, lastLineIndex } = useStore(playback);
  const timeLeft = `${formatDuration((lastLineIndex - linePosition) / speed)} left`;
  const wordsPerMinute = Math.round(
    (script.wordCount / (lastLineIndex + 1)) * speed * 60,
  );
  const pace = script.hasWordSpacing
    ? `${timeLeft} · ${wordsPerMinute} wpm`
    : timeLeft;
  return (
    <AppText variant="footnote" color="onSurfaceVariant" tabular>
      {countdownSeconds > 0 ? 'Tap to start now' : pace}
    </AppText>
  );
}
