import {
  countWritingSystems,
  getDominantWritingSystem,
  type WritingSystem,
} from '../utils/writingSystem';
import { parseLocale } from './parseLocale';
import {
  DISTINGUISHING_LETTERS,
  LANGUAGES_BY_WRITING_SYSTEM,
} from './writingSystemLanguages';

/** Below this ratio of kana to Han, the kana is a quoted name in Chinese text. */
const MIN_KANA_RATIO = 0.1;

/** Below this score per character, distinguishing letters are a quoted name. */
const MIN_SCORE_RATIO = 0.002;

const NON_LATIN_LANGUAGES = new Set(
  Object.values(LANGUAGES_BY_WRITING_SYSTEM).flat(),
);

function getLatinLanguage(deviceLocale: string): string {
  const { language, scriptCode } = parseLocale(deviceLocale);
  const isLatin = scriptCode
    ? scriptCode === 'latn'
    : !NON_LATIN_LANGUAGES.has(language);
  return isLatin ? language : 'en';
}

function hasJapaneseKana(text: string): boolean {
  const counts = countWritingSystems(text);
  return (counts.get('kana') ?? 0) >= (counts.get('han') ?? 0) * MIN_KANA_RATIO;
}

/** Returns the languages that the letters of `text` indicate, or null when none do. */
function findLanguagesByLetters(
  text: string,
  writingSystem: WritingSystem,
): string[] | null {
  const letterRows = DISTINGUISHING_LETTERS[writingSystem];
  if (!letterRows) {
    return null;
  }
  const normalizedText = text.normalize('NFKC').toLowerCase();
  let bestLanguages: string[] | null = null;
  let bestScore = normalizedText.length * MIN_SCORE_RATIO;
  for (const { languages, pattern, weight } of letterRows) {
    const score = (normalizedText.match(pattern)?.length ?? 0) * weight;
    if (score > bestScore) {
      bestLanguages = languages;
      bestScore = score;
    }
  }
  return bestLanguages;
}

/**
 * Returns the primary subtag for `text`: by its dominant writing system, then by distinguishing
 * letters, then by `deviceLocale`. Text without letters gets the device's language.
 */
export function detectLanguage(text: string, deviceLocale: string): string {
  const deviceLanguage = parseLocale(deviceLocale).language;
  const writingSystem = getDominantWritingSystem(text);
  if (writingSystem === null) {
    return deviceLanguage;
  }
  if (writingSystem === 'latin') {
    return getLatinLanguage(deviceLocale);
  }
  if (writingSystem === 'han' && hasJapaneseKana(text)) {
    return 'ja';
  }
  const candidates =
    findLanguagesByLetters(text, writingSystem) ??
    LANGUAGES_BY_WRITING_SYSTEM[writingSystem];
  return candidates.includes(deviceLanguage) ? deviceLanguage : candidates[0];
}
