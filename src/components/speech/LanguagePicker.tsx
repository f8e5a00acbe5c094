import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { listLanguageOptions } from '../../speech/languageOptions';
import { getLanguageName } from '../../speech/localeNames';
import { formatCount } from '../../utils/formatting';
import { ListRow } from '../ui';

interface Props {
  detectedLanguage: string;
  /** Null selects Automatic. */
  selectedLanguage: string | null;
  onSelect: (language: string | null) => void;
}

export default function LanguagePicker({
  detectedLanguage,
  selectedLanguage,
  onSelect,
}: Props) {
  const catalog = useStore(useServices().voices);
  return (
    <>
      <ListRow
        title="Automatic"
        subtitle={`Detected: ${getLanguageName(detectedLanguage)}`}
        isSelected={selectedLanguage === null}
        onPress={() => onSelect(null)}
      />
      {listLanguageOptions(catalog, selectedLanguage).map(option => (
        <ListRow
          key={option.language}
          title={option.name}
          subtitle={
            option.voiceCount > 0
              ? formatCount(option.voiceCount, 'voice')
              : 'Not installed'
          }
          isSelected={option.language === selectedLanguage}
          onPress={() => onSelect(option.language)}
        />
      ))}
    </>
  );
}
