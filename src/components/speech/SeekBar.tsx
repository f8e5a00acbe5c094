import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import type { SpeechScript } from '../../speech/SpeechScript';
import { clampValue } from '../../utils/settingRange';
import { SliderTrack } from '../ui';

interface Props {
  script: SpeechScript;
  /** What TalkBack reads as the value. */
  valueText: string;
  /** Called with the chunk under the finger during a drag, and with null on release. */
  onPreview: (chunkIndex: number | null) => void;
}

const PROGRESS_RANGE = { min: 0, max: 1, step: 0.005 };

/** Shows the spoken word's position in the script, and seeks to the start of a sentence. */
export default function SeekBar({ script, valueText, onPreview }: Props) {
  const { speechPlayer } = useServices();
  const { status, chunkIndex } = useStore(speechPlayer);
  const spokenRange = useStore(speechPlayer.spokenWord);
  const [dragProgress, setDragProgress] = useState<number | null>(null);
  const progress =
    status === 'finished'
      ? 1
      : script.getProgress(chunkIndex, spokenRange?.startIndex);

  // A forward TalkBack step can end inside the current sentence, and must still advance.
  const findTargetIndex = (targetProgress: number): number => {
    const minIndex = targetProgress > progress ? chunkIndex + 1 : 0;
    const lastIndex = script.chunks.length - 1;
    return clampValue(
      script.findChunkAtProgress(targetProgress),
      minIndex,
      lastIndex,
    );
  };

  return (
    <SliderTrack
      accessibilityLabel="Position"
      valueText={valueText}
      value={dragProgress ?? progress}
      range={PROGRESS_RANGE}
      thumbSize={12}
      onDrag={targetProgress => {
        setDragProgress(targetProgress);
        onPreview(findTargetIndex(targetProgress));
      }}
      onCommit={targetProgress => {
        setDragProgress(null);
        onPreview(null);
        speechPlayer.seekToChunk(findTargetIndex(targetProgress));
      }}
    />
  );
}
