import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { getLanguageName } from '../../speech/localeNames';
import type { SpeechScript } from '../../speech/SpeechScript';
import { ModalSheet } from '../ui';
import LanguagePicker from './LanguagePicker';
import PickerField from './PickerField';
import VoicePicker from './VoicePicker';

interface Props {
  script: SpeechScript;
  /** True while the script has no language override. */
  isAutomatic: boolean;
  onLanguageChange: (language: string | null) => void;
}

/** The language and voice fields, and the picker sheet of each. */
export default function VoiceFields({
  script,
  isAutomatic,
  onLanguageChange,
}: Props) {
  const { speechPlayer, voices } = useServices();
  const { voice } = useStore(speechPlayer);
  const catalogStatus = useStore(voices).status;
  const [openPicker, setOpenPicker] = useState<'language' | 'voice' | null>(
    null,
  );
  const closePicker = () => setOpenPicker(null);

  return (
    <View>
      <View style={styles.fields}>
        <PickerField
          label={isAutomatic ? 'Language (auto)' : 'Language'}
          value={getLanguageName(script.language)}
          disabled={catalogStatus !== 'loaded'}
          onPress={() => setOpenPicker('language')}
        />
        <PickerField
          label="Voice"
          value={
            voice?.name ?? (catalogStatus === 'notLoaded' ? 'Loading…' : 'None')
          }
          disabled={catalogStatus !== 'loaded'}
          onPress={() => setOpenPicker('voice')}
        />
      </View>
      <ModalSheet
        isVisible={openPicker === 'language'}
        title="Language"
        isFullBleed
        onClose={closePicker}
      >
        <LanguagePicker
          detectedLanguage={script.detectedLanguage}
          selectedLanguage={isAutomatic ? null : script.language}
          onSelect={language => {
            closePicker();
            onLanguageChange(language);
          }}
        />
      </ModalSheet>
      <ModalSheet
        isVisible={openPicker === 'voice'}
        title="Voice"
        isFullBleed
        onClose={closePicker}
      >
        <VoicePicker
          language={script.language}
          selectedVoiceId={voice?.id}
          onSelected={closePicker}
        />
      </ModalSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
