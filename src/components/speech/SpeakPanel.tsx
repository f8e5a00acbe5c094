import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useSpeakPanelLayout } from '../../hooks/useSpeakPanelLayout';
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

export default function SpeakPanel({ snapshot, onLanguageChange }: Props) {
  const { speechPlayer } = useServices();
  const { status, script, voice } = useStore(speechPlayer);
  const { pitch, rate } = usePreferences().voice;
  const problem = useSpeechProblem();
  const { isCompact, hasTwoColumns, isLargeFont } = useSpeakPanelLayout();
  if (!script) {
    return null;
  }

  const canPlay = problem === null || isPlaybackFailure(problem);
  const { id: scriptId, title, body } = snapshot;
  const { language } = script;
  const exportRequest =
    canPlay && voice
      ? { scriptId, title, body, language, voiceId: voice.id, pitch, rate }
      : null;
  const sliders = <VoiceSliders isInline={isCompact} />;

  return (
    <View style={[styles.panel, hasTwoColumns && styles.twoColumns]}>
      <View style={[styles.panel, hasTwoColumns && styles.column]}>
        <VoiceFields
          script={script}
          isAutomatic={snapshot.language === null}
          onLanguageChange={onLanguageChange}
        />
        {problem && <SpeechNotice problem={problem} language={language} />}
        {canPlay && <PlaybackCard script={script} />}
      </View>
      <View style={hasTwoColumns && [styles.column, styles.spread]}>
        {/* With a large font the sheet scrolls, and Pause must come before the sliders. */}
        {!isLargeFont && sliders}
        <TransportControls
          chunkCount={script.chunks.length}
          disabled={!canPlay}
        />
        {isLargeFont && sliders}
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
