import segment from 'sentencex';
import {
  createRunPattern,
  INVISIBLE_CHARACTER_PATTERN,
} from '../utils/unicodePatterns';

const INVISIBLE_RUN_PATTERN = createRunPattern(INVISIBLE_CHARACTER_PATTERN);

/** No-break spaces and full-width ASCII, whose NFKC forms have the same length. */
const ASCII_VARIANT_PATTERN = /[\u00A0\u202F\uFF01-\uFF5E]+/g;

/** The Greek, Armenian and Burmese rules of sentencex take half of an emoji for a full stop. */
const SURROGATE_PATTERN = /[\uD800-\uDFFF]/g;

/** sentencex takes these ordinary words for abbreviations: "me." for Maine, "man." for Manitoba. */
const ORDINARY_WORD_STOP_PATTERN =
  /\b(art|fed|ill|man|mass|[Mm]ay|[Mm]e|miss|[Nn]o|[Oo]k|wash)\.(?=\s+[^\d\s])/g;

/** sentencex ends no sentence inside quotation marks, so this full stop is moved outside them. */
const QUOTED_STOP_PATTERN = /\.(["”’])(?=\s+["“‘A-Z])/g;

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
    .replace(SURROGATE_PATTERN, '\uFFFD')
    .replace(ASCII_VARIANT_PATTERN, run => run.normalize('NFKC'))
    .replace(QUOTED_STOP_PATTERN, '$1.')
    .replace(ORDINARY_WORD_STOP_PATTERN, '$1!');
  const sentences = segment(
    UNSUPPORTED_LANGUAGES.has(language) ? 'en' : language,
    cleanLine,
  );

  let endIndex = 0;
  return sentences.slice(0, -1).map(sentence => {
    // sentencex trims its output, so the lengths do not add up to an index.
    endIndex = cleanLine.indexOf(sentence, endIndex) + sentence.length;
    return restoreIndex(endIndex, invisibleRuns);
  });
}
