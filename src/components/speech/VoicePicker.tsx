import Download from 'lucide-react-native/icons/download';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { ListRow } from '../ui';

interface Props {
  /** Primary subtag. */
  language: string;
  selectedVoiceId?: string;
  onSelected: () => void;
}

/** Android's `Voice.QUALITY_NORMAL`. */
const NORMAL_QUALITY = 300;

export default function VoicePicker({
  language,
  selectedVoiceId,
  onSelected,
}: Props) {
  const { preferences, speechPlayer, voices } = useServices();
  const catalog = useStore(voices);
  const { voiceOverrides } = usePreferences().voice;

  const handleSelect = (voiceId: string) => {
    preferences.updateVoiceSettings({
      voiceOverrides: { ...voiceOverrides, [language]: voiceId },
    });
    onSelected();
  };
  const handleInstall = () => {
    speechPlayer.pausePlayback();
    voices.openInstaller();
  };

  return (
    <>
      {catalog.voices
        .filter(voice => voice.language === language)
        .map(voice => (
          <ListRow
            key={voice.id}
            title={voice.name}
            subtitle={
              voice.quality > NORMAL_QUALITY
                ? 'High quality'
                : 'Standard quality'
            }
            isSelected={voice.id === selectedVoiceId}
            onPress={() => handleSelect(voice.id)}
          />
        ))}
      <ListRow
        icon={Download}
        title="Install voices"
        subtitle={
          catalog.hasInstallerFailed
            ? 'The installer didn’t open. Look in your phone’s Settings, under Text-to-speech.'
            : 'Only voices that work offline show here'
        }
        onPress={handleInstall}
      />
    </>
  );
}
