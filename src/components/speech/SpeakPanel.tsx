import Square from 'lucide-react-native/icons/square';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useSpeechProblem } from '../../hooks/useSpeechProblem';
import { useStore } from '../../hooks/useStore';
import { isPlaybackFailure } from '../../speech/speechProblem';
import type { ScriptSnapshot } from '../../types/script';
import { Button } from '../ui';
import PlaybackCard from './PlaybackCard';
import SpeechNotice from './SpeechNotice';
import TransportControls from './TransportControls';
import VoiceFields from './VoiceFields';
import VoiceSliders from './VoiceSliders';
import WavExportActions from './WavExportActions';

interface Props {
  snapshot: ScriptSnapshot;
  onLanguageChange: (language: string | null) => void;
}

/** Window sizes in dp at font scale 1. */
const MIN_REGULAR_HEIGHT = 740;
const MIN_TWO_COLUMN_WIDTH = 600;

export default function SpeakPanel({ snapshot, onLanguageChange }: Props) {
  const { speechPlayer } = useServices();
  const { status, script, voice } = useStore(speechPlayer);
  const { pitch, rate } = usePreferences().voice;
  const problem = useSpeechProblem();
  const { width, height, fontScale } = useWindowDimensions();
  if (!script) {
    return null;
  }

  const isShort = height / fontScale < MIN_REGULAR_HEIGHT;
  const hasTwoColumns = isShort && width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const canPlay = problem === null || isPlaybackFailure(problem);
  const { id: scriptId, title, body } = snapshot;
  const { language } = script;
  const exportRequest =
    canPlay && voice
      ? { scriptId, title, body, language, voiceId: voice.id, pitch, rate }
      : null;

  return (
    <View style={[styles.panel, hasTwoColumns && styles.twoColumns]}>
      <View style={[styles.panel, hasTwoColumns && styles.column]}>
        <VoiceFields
          script={script}
          isAutomatic={snapshot.language === null}
          onLanguageChange={onLanguageChange}
        />
        {problem && <SpeechNotice problem={problem} language={language} />}
        {canPlay && (
          <PlaybackCard
            script={script}
            lineCount={isShort && !hasTwoColumns ? 3 : 4}
          />
        )}
      </View>
      <View style={hasTwoColumns && [styles.column, styles.spread]}>
        <VoiceSliders isInline={isShort} />
        <TransportControls
          chunkCount={script.chunks.length}
          disabled={!canPlay}
        />
        <WavExportActions
          request={exportRequest}
          onBeforeExport={() => speechPlayer.pausePlayback()}
        >
          <Button
            label="Stop"
            variant="secondary"
            icon={Square}
            isIconFilled
            disabled={!canPlay || status === 'stopped' || status === 'finished'}
            onPress={() => speechPlayer.stopPlayback()}
          />
        </WavExportActions>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  twoColumns: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
  spread: { justifyContent: 'space-between' },
});
