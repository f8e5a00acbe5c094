import { foldCharacter } from './characterFolding';

/**
 * The token after each run of unspaced characters. It keeps a phrase from matching across
 * punctuation, as 产品 would in 生产。品质. No input normalizes to it.
 */
export const RUN_END_TOKEN = '¦';

const NON_ASCII_RUN_PATTERN = /[\u0080-\uFFFF]+/g;

/** Replaced before NFKD, which turns U+00B4 into a space and an accent. */
const APOSTROPHE_PATTERN = /[`´ʻʼ‘’′]/g;

/** The hyphen and the non-breaking hyphen of word processors. */
const HYPHEN_PATTERN = /[\u2010\u2011]/g;

/** In Persian, U+200C joins the parts of a word as an apostrophe does in French. */
const PERSIAN_JOINER_PATTERN = /([\u0620-\u06D5])\u200C/g;

/** A quotation mark typed for the gershayim of a Hebrew acronym. */
const HEBREW_ACRONYM_QUOTE_PATTERN =
  /([\u05D0-\u05EA])["”](?=[\u05D0-\u05EA](?![\u05D0-\u05EA]))/g;

/** The characters that the ascii tokenizer of FTS5 keeps in a token, as a class body. */
const TOKEN_CHARACTERS = 'a-z0-9\\u0080-\\uFFFF';

/** One token, once its apostrophes are removed. */
const WORD_PATTERN = new RegExp(
  `[${TOKEN_CHARACTERS}]['${TOKEN_CHARACTERS}]*`,
  'g',
);

function foldNonAsciiRun(run: string): string {
  const parts: string[] = [];
  let isInUnspacedRun = false;
  for (const character of run) {
    const { kind, text } = foldCharacter(character);
    if (kind === 'unspaced') {
      parts.push(' ');
      isInUnspacedRun = true;
    } else if (kind === 'spaced' && isInUnspacedRun) {
      parts.push(` ${RUN_END_TOKEN} `);
      isInUnspacedRun = false;
    }
    parts.push(text);
  }
  if (isInUnspacedRun) {
    parts.push(` ${RUN_END_TOKEN} `);
  }
  return parts.join('');
}

/**
 * The normalization of both index and query; changing it requires a rebuild of `script_index`.
 * It removes case, optional marks and invisible characters, unifies letter and digit forms, and
 * makes a word of each character of a writing system without spaces. Every separator in the
 * result is ASCII.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(HYPHEN_PATTERN, '-')
    .replace(PERSIAN_JOINER_PATTERN, "$1'")
    .replace(HEBREW_ACRONYM_QUOTE_PATTERN, '$1')
    .normalize('NFKD')
    .toLowerCase()
    .replace(NON_ASCII_RUN_PATTERN, foldNonAsciiRun);
}

/** The words keep their apostrophes, which `findStems` reads. */
export function splitWords(normalizedText: string): string[] {
  return normalizedText.match(WORD_PATTERN) ?? [];
}

/** Turns words into index tokens, so that "dont" and "don't" are the same token. */
export function removeApostrophes(normalizedText: string): string {
  return normalizedText.replaceAll("'", '');
}

/** Returns the index tokens of text as it was typed. */
export function tokenizeSearchText(text: string): string[] {
  return splitWords(removeApostrophes(normalizeSearchText(text)));
}

/** Matches index text in which `tokens` are consecutive; the last may be a prefix. */
export function createPhrasePattern(tokens: string[]): RegExp {
  const separator = `[^${TOKEN_CHARACTERS}]`;
  return new RegExp(`(?:^|${separator})${tokens.join(`${separator}+`)}`);
}
