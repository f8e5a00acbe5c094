import segment from 'sentencex';
import {
  createRunPattern,
  INVISIBLE_CHARACTER_PATTERN,
} from '../utils/unicodePatterns';
import { isSentenceEnd } from './isSentenceEnd';

const INVISIBLE_RUN_PATTERN = createRunPattern(INVISIBLE_CHARACTER_PATTERN);

/** No-break spaces and full-width ASCII, whose NFKC forms have the same length. */
const ASCII_VARIANT_PATTERN = /[\u00A0\u202F\uFF01-\uFF5E]+/g;

/** The Greek, Armenian and Burmese rules of sentencex take half of an emoji for a full stop. */
const SURROGATE_PATTERN = /[\uD800-\uDFFF]/g;

/** sentencex takes these ordinary words for abbreviations: "me." for Maine, "man." for Manitoba. */
const ORDINARY_WORD_STOP_PATTERN =
  /\b(art|fed|ill|man|mass|[Mm]ay|[Mm]e|miss|[Nn]o|[Oo]k|wash)\.(?=\s+[^\d\s])/g;

/** A web address, or a name in capitals such as "ASP.NET". Its punctuation ends no sentence. */
const ADDRESS_PATTERN = /(?:https?:\/\/|www\.)[!-~]*\w|\b\.[A-Z]{2,}\b/g;

/** sentencex ends no sentence inside quotes or brackets, so this full stop is moved outside them. */
const QUOTED_STOP_PATTERN = /\.(["”’)\]])(?=\s+["“‘A-Z])/g;

const QUOTATION_PATTERN =
  /"[^"]*"|„[^„“”]*[“”]|“[^“”]*”|«[^«»]*»|「[^「」]*」/g;

/** A longer quotation is a speech: its marks are hidden so that it splits into sentences. */
const MAX_UNSPLIT_QUOTATION_LENGTH = 80;

/** Closing marks directly after a sentence's punctuation belong to that sentence. */
const CLOSING_MARKS_PATTERN = /^(?:[”’)\]」』]| ?»(?= )|["'“](?= ))*/;

/** sentencex lists each of these as the other's fallback, and overflows the stack. */
const UNSUPPORTED_LANGUAGES = new Set(['cdo', 'nan']);

/** Converts an index in the text without `removedRuns` to an index in the text with them. */
function restoreIndex(index: number, removedRuns: RegExpExecArray[]): number {
  return removedRuns.reduce(
    (restored, run) =>
      run.index <= restored ? restored + run[0].length : restored,
    index,
  );
}

function hideLongQuotationMarks(quotation: string): string {
  return quotation.length > MAX_UNSPLIT_QUOTATION_LENGTH
    ? ` ${quotation.slice(1, -1)} `
    : quotation;
}

/** Rewrites what sentencex misreads. Each replacement keeps the length, and so every index. */
function maskLine(line: string): string {
  return line
    .replace(SURROGATE_PATTERN, '\uFFFD')
    .replace(ADDRESS_PATTERN, address => 'x'.repeat(address.length))
    .replace(QUOTATION_PATTERN, hideLongQuotationMarks)
    .replace(QUOTED_STOP_PATTERN, '$1.')
    .replace(ORDINARY_WORD_STOP_PATTERN, '$1!');
}

function findSentenceEnds(line: string, language: string): number[] {
  const maskedLine = maskLine(line);
  const candidates = segment(
    UNSUPPORTED_LANGUAGES.has(language) ? 'en' : language,
    maskedLine,
  ).map(candidate => candidate.trim());

  const sentenceEnds: number[] = [];
  let endIndex = 0;
  candidates.slice(0, -1).forEach((candidate, index) => {
    // The candidates are trimmed, so their lengths do not add up to an index.
    endIndex = maskedLine.indexOf(candidate, endIndex) + candidate.length;
    const sentence = maskedLine.slice(sentenceEnds.at(-1), endIndex).trim();
    if (sentence && isSentenceEnd(sentence, candidates[index + 1], language)) {
      const closingMarks = CLOSING_MARKS_PATTERN.exec(line.slice(endIndex));
      sentenceEnds.push(endIndex + (closingMarks?.[0].length ?? 0));
    }
  });
  return sentenceEnds;
}

/**
 * Returns the end index of each sentence in `line` except the last.
 * The cost is quadratic in the length of `line`. `language` is a primary subtag.
 */
export function findSentenceBoundaries(
  line: string,
  language: string,
): number[] {
  const invisibleRuns = [...line.matchAll(INVISIBLE_RUN_PATTERN)];
  const cleanLine = line
    .replace(INVISIBLE_RUN_PATTERN, '')
    .replace(ASCII_VARIANT_PATTERN, run => run.normalize('NFKC'));
  return findSentenceEnds(cleanLine, language).map(endIndex =>
    restoreIndex(endIndex, invisibleRuns),
  );
}
