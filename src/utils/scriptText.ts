import {
  DEFAULT_TITLE,
  MAX_AUTO_TITLE_LENGTH,
  WORDS_PER_MINUTE,
} from '../constants/script';
import type { Script } from '../types/script';
import { truncateText } from './truncateText';
import {
  createRunPattern,
  LETTER_OR_DIGIT_PATTERN,
  LINE_BREAK_PATTERN,
  UNSPACED_CHARACTER_PATTERN,
  VISIBLE_CHARACTER_PATTERN,
  WHITESPACE_RUN_PATTERN,
  WRITING_SYSTEM_PATTERNS,
} from './unicodePatterns';

export interface TextStatistics {
  wordCount: number;
  /** An integer, so that adding and subtracting statistics is exact. */
  readingTimeMs: number;
}

/** Leaves room for the characters that title cleaning removes or composes. */
const TITLE_SOURCE_LENGTH = MAX_AUTO_TITLE_LENGTH * 8;

const WORD_DURATION_MS = Math.round(60_000 / WORDS_PER_MINUTE);

const LINE_BREAK_RUN_PATTERN = createRunPattern(LINE_BREAK_PATTERN);
const UNSPACED_RUN_PATTERN = createRunPattern(UNSPACED_CHARACTER_PATTERN);

/** 250 Han, 400 kana or 750 other unspaced characters a minute. The first match applies. */
const CHARACTER_DURATIONS = [
  { pattern: createRunPattern(WRITING_SYSTEM_PATTERNS.han), durationMs: 240 },
  { pattern: createRunPattern(WRITING_SYSTEM_PATTERNS.kana), durationMs: 150 },
  { pattern: UNSPACED_RUN_PATTERN, durationMs: 80 },
];

/** Excludes joiners and variation selectors, which shape emoji, Persian and Indic text. */
const NON_SHAPING_FORMAT_PATTERN =
  /[\0\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]/g;

const NO_BREAK_SPACE_PATTERN = /[\u00A0\u2007\u202F]/g;

/** Counts the whitespace-separated tokens that contain a letter or digit. */
export function countWords(body: string): number {
  let wordCount = 0;
  for (const token of body.split(WHITESPACE_RUN_PATTERN)) {
    if (LETTER_OR_DIGIT_PATTERN.test(token)) {
      wordCount++;
    }
  }
  return wordCount;
}

/** Reading time counts words, and characters in writing systems without spaces. */
export function measureText(text: string): TextStatistics {
  const wordCount = countWords(text);
  if (!UNSPACED_CHARACTER_PATTERN.test(text)) {
    return { wordCount, readingTimeMs: wordCount * WORD_DURATION_MS };
  }
  let readingTimeMs = 0;
  let remainingText = text;
  for (const { pattern, durationMs } of CHARACTER_DURATIONS) {
    remainingText = remainingText.replace(pattern, characters => {
      readingTimeMs += characters.length * durationMs;
      return ' ';
    });
  }
  readingTimeMs += countWords(remainingText) * WORD_DURATION_MS;
  return { wordCount, readingTimeMs };
}

/** The result may be fractional. */
export function estimateReadingSeconds(text: string): number {
  return measureText(text).readingTimeMs / 1000;
}

/** True when `text` holds only whitespace, control codes and invisible characters. */
export function isBlankText(text: string): boolean {
  return !VISIBLE_CHARACTER_PATTERN.test(text);
}

/** Returns `text` as one trimmed, composed line, or '' when it is blank. */
export function cleanTitle(text: string): string {
  if (isBlankText(text)) {
    return '';
  }
  return text
    .replace(NON_SHAPING_FORMAT_PATTERN, '')
    .replace(NO_BREAK_SPACE_PATTERN, ' ')
    .replace(LINE_BREAK_RUN_PATTERN, ' ')
    .normalize('NFC')
    .trim();
}

/** Returns the first non-blank line, trimmed and cut to `MAX_AUTO_TITLE_LENGTH`. */
export function deriveAutoTitle(body: string): string {
  const startIndex = body.search(VISIBLE_CHARACTER_PATTERN);
  if (startIndex === -1) {
    return DEFAULT_TITLE;
  }
  const [firstLine] = body
    .slice(startIndex, startIndex + TITLE_SOURCE_LENGTH)
    .split(LINE_BREAK_PATTERN, 1);
  const title = truncateText(cleanTitle(firstLine), MAX_AUTO_TITLE_LENGTH);
  return title.trimEnd() || DEFAULT_TITLE;
}

export function getDisplayTitle({
  customTitle,
  autoTitle,
}: Pick<Script, 'customTitle' | 'autoTitle'>): string {
  return customTitle ?? autoTitle;
}

/** Native string conversions end text at U+0000. A space keeps every index valid. */
export function replaceNullCharacters(text: string): string {
  return text.replaceAll('\0', ' ');
}
