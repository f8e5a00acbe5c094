import { useEffect, useState } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import type { SpeechScript } from '../../speech/SpeechScript';
import { formatDuration } from '../../utils/formatting';
import { AppText } from '../ui';

interface Props {
  script: SpeechScript;
}

const REFRESH_INTERVAL_MS = 250;

/** The total is the measured time plus an estimate for the rest, so it converges while playing. */
export default function PlaybackTime({ script }: Props) {
  const { speechPlayer } = useServices();
  const playback = useStore(speechPlayer);
  const { rate } = usePreferences().voice;
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const refreshTime = () =>
      setElapsedSeconds(Math.round(speechPlayer.getElapsedSeconds()));
    refreshTime();
    if (playback.status === 'playing') {
      const interval = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [speechPlayer, playback]);

  const { status, chunkIndex, chunkStartSeconds, finishSeconds } = playback;
  const totalSeconds = Math.max(
    chunkStartSeconds + script.estimateRemainingSeconds(chunkIndex, rate),
    elapsedSeconds,
  );
  return (
    <AppText variant="caption" color="onSurfaceVariant" tabular>
      {status === 'finished'
        ? `Read in ${formatDuration(finishSeconds)}`
        : `${formatDuration(elapsedSeconds)} of about ${formatDuration(totalSeconds)}`}
    </AppText>
  );
}
