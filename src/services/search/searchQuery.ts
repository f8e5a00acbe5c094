import { truncateText } from '../../utils/truncateText';
import {
  WHITESPACE_PATTERN,
  WRITING_SYSTEM_PATTERNS,
  createRunPattern,
} from '../../utils/unicodePatterns';
import { findCompounds } from './compounds';
import {
  RUN_END_TOKEN,
  normalizeSearchText,
  tokenizeSearchText,
} from './normalizeSearchText';
import { removeArticle } from './stems';

/** In UTF-16 code units. The rest of a longer query is ignored. */
export const MAX_QUERY_LENGTH = 256;

/** Consecutive index tokens: one for a word, several for "e-mail" or 产品. */
export interface SearchTerm {
  tokens: string[];
  /** Whether the last token also matches longer tokens that start with it. */
  isPrefix: boolean;
}

/** A comma before a digit stays inside its term, as in "1,000". */
const LIST_PUNCTUATION_PATTERN = /,(?!\d)|[;،؛、。，；！？]/;

const TERM_SEPARATOR_PATTERN = createRunPattern(
  WHITESPACE_PATTERN,
  LIST_PUNCTUATION_PATTERN,
);

function tokenizeTerm(termText: string): string[] {
  const tokens = tokenizeSearchText(termText);
  return tokens.at(-1) === RUN_END_TOKEN ? tokens.slice(0, -1) : tokens;
}

/** Returns the phrases that a typed term matches, each as tokens joined by spaces. */
function listSpellings(termText: string): string[] {
  const tokens = tokenizeTerm(termText);
  if (tokens.length === 1) {
    return [tokens[0], removeArticle(tokens[0])];
  }
  const compounds = findCompounds(normalizeSearchText(termText));
  return [tokens.join(' '), ...compounds.map(({ token }) => token)];
}

function createTerm(tokens: string[]): SearchTerm {
  // A longer kana token only adds a voicing mark, which makes another word: かき, かぎ.
  const lastToken = tokens[tokens.length - 1];
  return { tokens, isPrefix: !WRITING_SYSTEM_PATTERNS.kana.test(lastToken) };
}

/** Returns the distinct terms of `query`, longest first; none if it is only punctuation. */
export function parseSearchQuery(query: string): SearchTerm[] {
  const phrases = truncateText(query, MAX_QUERY_LENGTH)
    .split(TERM_SEPARATOR_PATTERN)
    .flatMap(listSpellings)
    .filter(phrase => phrase !== '');
  return [...new Set(phrases)]
    .sort((first, second) => second.length - first.length)
    .map(phrase => createTerm(phrase.split(' ')));
}

/** A token contains no quotation mark, so nothing that the user types becomes FTS5 syntax. */
export function buildMatchExpression(terms: SearchTerm[]): string {
  return terms
    .map(
      ({ tokens, isPrefix }) => `"${tokens.join(' ')}"${isPrefix ? '*' : ''}`,
    )
    .join(' OR ');
}
