import { compareByName, getLanguageName } from './localeNames';
import type { VoiceCatalogState } from './VoiceCatalog';

export interface LanguageOption {
  /** Primary subtag. */
  language: string;
  name: string;
  voiceCount: number;
}

/** Lists the engine's languages and `selectedLanguage` by name, those with a voice first. */
export function listLanguageOptions(
  { voices, supportedLanguages }: VoiceCatalogState,
  selectedLanguage: string | null,
): LanguageOption[] {
  const languages = new Set(supportedLanguages);
  if (selectedLanguage !== null) {
    languages.add(selectedLanguage);
  }
  const options = [...languages]
    .map(language => ({
      language,
      name: getLanguageName(language),
      voiceCount: voices.filter(voice => voice.language === language).length,
    }))
    .sort(compareByName);
  return [
    ...options.filter(option => option.voiceCount > 0),
    ...options.filter(option => option.voiceCount === 0),
  ];
}
