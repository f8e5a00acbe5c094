// Babel expands each Unicode property to a character list of up to 10 KB, so every
// property is written in this file only. The patterns match one character and have no
// `g` flag, which makes `test` stateless; `createRunPattern` derives global ones.

export const LETTER_PATTERN = /\p{L}/u;

export const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

export const COMBINING_MARK_PATTERN = /\p{M}/u;

/** Characters of the writing systems that put no spaces between words. */
export const UNSPACED_CHARACTER_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\u30FC\uFF70\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Tibetan}]/u;

/** Zero-width characters, joiners, bidi marks, soft hyphen, BOM and variation selectors. */
export const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/u;

/**
 * Any character that is not whitespace, a control code or invisible. Also excludes U+2800, the
 * blank line of social media captions, and U+FFFC, which a pasted image leaves behind.
 */
export const VISIBLE_CHARACTER_PATTERN =
  /[^\p{White_Space}\p{Cc}\p{Default_Ignorable_Code_Point}\u2800\uFFFC]/u;

/** Unlike `\s`, includes U+0085 and excludes the BOM, which has no width. */
export const WHITESPACE_PATTERN = /\p{White_Space}/u;

/** CRLF matches as one line break. */
export const LINE_BREAK_PATTERN = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

export const WRITING_SYSTEM_PATTERNS = {
  latin: /\p{sc=Latin}/u,
  han: /\p{sc=Han}/u,
  kana: /[\p{sc=Hiragana}\p{sc=Katakana}\u30FC\uFF70]/u,
  hangul: /\p{sc=Hangul}/u,
  arabic: /\p{sc=Arabic}/u,
  hebrew: /\p{sc=Hebrew}/u,
  cyrillic: /\p{sc=Cyrillic}/u,
  greek: /\p{sc=Greek}/u,
  armenian: /\p{sc=Armenian}/u,
  georgian: /\p{sc=Georgian}/u,
  ethiopic: /\p{sc=Ethiopic}/u,
  thai: /\p{sc=Thai}/u,
  lao: /\p{sc=Lao}/u,
  khmer: /\p{sc=Khmer}/u,
  myanmar: /\p{sc=Myanmar}/u,
  tibetan: /\p{sc=Tibetan}/u,
  sinhala: /\p{sc=Sinhala}/u,
  devanagari: /\p{sc=Devanagari}/u,
  bengali: /\p{sc=Bengali}/u,
  gurmukhi: /\p{sc=Gurmukhi}/u,
  gujarati: /\p{sc=Gujarati}/u,
  oriya: /\p{sc=Oriya}/u,
  tamil: /\p{sc=Tamil}/u,
  telugu: /\p{sc=Telugu}/u,
  kannada: /\p{sc=Kannada}/u,
  malayalam: /\p{sc=Malayalam}/u,
};

/**
 * Returns a global pattern that matches each run of characters matching any of
 * `characterPatterns`. The `u` flag is inherited, because Babel removes it on expansion.
 */
export function createRunPattern(...characterPatterns: RegExp[]): RegExp {
  const source = characterPatterns.map(pattern => pattern.source).join('|');
  const isUnicode = characterPatterns.some(pattern => pattern.unicode);
  return new RegExp(`(?:${source})+`, isUnicode ? 'gu' : 'g');
}

export const WHITESPACE_RUN_PATTERN = createRunPattern(WHITESPACE_PATTERN);
