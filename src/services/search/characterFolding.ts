import { memoizeFunction } from '../../utils/memoizeFunction';
import {
  COMBINING_MARK_PATTERN,
  INVISIBLE_CHARACTER_PATTERN,
  LETTER_OR_DIGIT_PATTERN,
  UNSPACED_CHARACTER_PATTERN,
} from '../../utils/unicodePatterns';

export interface FoldedCharacter {
  text: string;
  /** An `unspaced` character starts a token; a `combining` one extends the current token. */
  kind: 'spaced' | 'unspaced' | 'combining';
}

/** Lowercase letters that have no decomposition, by the spelling that people search with. */
// prettier-ignore
const LETTER_REPLACEMENTS: Record<string, string> = {
  // Latin and Greek
  ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ŧ: 't',
  ı: 'i', ŋ: 'n', ə: 'e', ɛ: 'e', ɔ: 'o', ɓ: 'b', ɗ: 'd', ƙ: 'k', ς: 'σ',
  // Hebrew final forms, geresh and gershayim
  '\u05DA': '\u05DB', '\u05DD': '\u05DE', '\u05DF': '\u05E0', '\u05E3': '\u05E4',
  '\u05E5': '\u05E6', '\u05F3': '', '\u05F4': '',
  // Arabic, Persian and Urdu forms of alef, yeh, kaf and heh
  '\u0671': '\u0627', '\u0649': '\u064A', '\u06CC': '\u064A', '\u06D2': '\u064A',
  '\u06A9': '\u0643', '\u0629': '\u0647', '\u06BE': '\u0647', '\u06C1': '\u0647',
  '\u06C3': '\u0647', '\u06D5': '\u0647',
  // Devanagari candrabindu, Bengali khanda ta and Malayalam chillus have a second encoding
  '\u0901': '\u0902', '\u09CE': '\u09A4\u09CD', '\u0D7A': '\u0D23\u0D4D',
  '\u0D7B': '\u0D28\u0D4D', '\u0D7C': '\u0D30\u0D4D', '\u0D7D': '\u0D32\u0D4D',
  '\u0D7E': '\u0D33\u0D4D',
};

/**
 * Marks that writers may omit. Other marks spell the word and are kept: Indic vowel signs,
 * Thai tone marks, kana voicing marks.
 */
const OPTIONAL_MARK_PATTERNS = [
  /[\u0300-\u036F\u0483-\u0489\u1AB0-\u1AFF\u1DC0-\u1DFF\u20D0-\u20FF]/, // accents
  /[\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7]/, // Hebrew points and cantillation
  /[\u0610-\u061A\u064B-\u065F\u0670\u06D6-\u06ED\u08D3-\u08FF\u0640]/, // harakat and tatweel
  /[\u055B\u055C\u055E]/, // Armenian intonation marks, written inside the word
  /[\u0730-\u074A]/, // Syriac points
  /[\u093C\u09BC\u0A3C\u0ABC\u0B3C\u0CBC]/, // nukta
  /[\u{1F3FB}-\u{1F3FF}]/u, // emoji skin tones
];

/** The code point of zero in Arabic, Persian, the Indic scripts and those of South-East Asia. */
const DIGIT_ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0,
];

const KATAKANA_PATTERN = /[\u30A1-\u30F6]/;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** Korean writes compounds without spaces, so each decomposed syllable is a token. */
const HANGUL_INITIAL_PATTERN = /[\u1100-\u115E]/;
const HANGUL_VOWEL_OR_FINAL_PATTERN = /[\u1161-\u11FF]/;

const EMOJI_PATTERN =
  /[\u231A\u231B\u23E9-\u23FA\u2600-\u27BF\u2B00-\u2BFF\u{1F000}-\u{1FAFF}]/u;

function computeFolding(character: string): FoldedCharacter {
  const code = character.charCodeAt(0);
  if (character in LETTER_REPLACEMENTS) {
    return { kind: 'spaced', text: LETTER_REPLACEMENTS[character] };
  }
  if (
    INVISIBLE_CHARACTER_PATTERN.test(character) ||
    OPTIONAL_MARK_PATTERNS.some(pattern => pattern.test(character))
  ) {
    return { kind: 'combining', text: '' };
  }
  if (
    COMBINING_MARK_PATTERN.test(character) ||
    HANGUL_VOWEL_OR_FINAL_PATTERN.test(character)
  ) {
    return { kind: 'combining', text: character };
  }
  const zeroCode = DIGIT_ZERO_CODE_POINTS.find(
    candidate => code >= candidate && code <= candidate + 9,
  );
  if (zeroCode !== undefined) {
    return { kind: 'spaced', text: String(code - zeroCode) };
  }
  if (KATAKANA_PATTERN.test(character)) {
    const hiragana = String.fromCharCode(code + KATAKANA_TO_HIRAGANA_OFFSET);
    return { kind: 'unspaced', text: hiragana };
  }
  if (EMOJI_PATTERN.test(character)) {
    return { kind: 'unspaced', text: character };
  }
  if (!LETTER_OR_DIGIT_PATTERN.test(character)) {
    return { kind: 'spaced', text: ' ' };
  }
  const isUnspaced =
    UNSPACED_CHARACTER_PATTERN.test(character) ||
    HANGUL_INITIAL_PATTERN.test(character);
  return { kind: isUnspaced ? 'unspaced' : 'spaced', text: character };
}

/**
 * Folds one non-ASCII code point of lowercase NFKD text. Memoized, because the Unicode
 * property patterns are slow without a JIT.
 */
export const foldCharacter = memoizeFunction(computeFolding);
