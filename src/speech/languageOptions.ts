import { getLanguageName } from './localeNames';
import type { VoiceCatalogState } from './VoiceCatalog';

export interface LanguageOption {
  /** Primary subtag. */
  language: string;
  name: string;
  hasVoice: boolean;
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
      hasVoice: voices.some(voice => voice.language === language),
    }))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
  return [
    ...options.filter(option => option.hasVoice),
    ...options.filter(option => !option.hasVoice),
  ];
}
