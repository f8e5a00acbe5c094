import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useSpeechProblem } from '../../hooks/useSpeechProblem';
import { useStore } from '../../hooks/useStore';
import { useVoiceSample } from '../../hooks/useVoiceSample';
import { ListGroup, ListRow } from '../ui';
import SpeechNotice from './SpeechNotice';
import VoiceSliders from './VoiceSliders';

export default function VoiceSettingsGroup() {
  const { isPlaying, togglePlayback } = useVoiceSample();
  const { script } = useStore(useServices().speechPlayer);
  const problem = useSpeechProblem();
  return (
    <ListGroup title="Voice">
      <View style={styles.sliders}>
        <VoiceSliders />
      </View>
      {script && problem ? (
        <View style={styles.notice}>
          <SpeechNotice problem={problem} language={script.language} />
        </View>
      ) : (
        <ListRow
          icon={isPlaying ? CircleStop : Volume2}
          title={isPlaying ? 'Stop the sample' : 'Play a sample'}
          subtitle="Hear this pitch and speed"
          onPress={togglePlayback}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  sliders: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  notice: { padding: spacing.sm },
});
