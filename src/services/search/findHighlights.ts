import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { TextRange } from '../../types/text';
import { memoizeFunction } from '../../utils/memoizeFunction';
import { findCompounds } from './compounds';
import {
  RUN_END_TOKEN,
  normalizeSearchText,
  removeApostrophes,
  splitWords,
} from './normalizeSearchText';
import type { SearchTerm } from './searchQuery';
import { findStems } from './stems';

// Normalization changes lengths, so a match is first located by its token offset: the number of
// token characters before it. Each grapheme contributes a fixed number of those, which maps the
// offset back to the original text.

function getTokenLength(token: string): number {
  return token === RUN_END_TOKEN ? 0 : token.length;
}

function countTokenCharacters(normalizedText: string): number {
  return splitWords(removeApostrophes(normalizedText)).reduce(
    (sum, token) => sum + getTokenLength(token),
    0,
  );
}

const countGraphemeTokenCharacters = memoizeFunction(grapheme =>
  countTokenCharacters(normalizeSearchText(grapheme)),
);

function matchesAt(term: SearchTerm, tokens: string[], index: number): boolean {
  const lastOffset = term.tokens.length - 1;
  return term.tokens.every((termToken, offset) => {
    const token = tokens[index + offset] ?? '';
    return term.isPrefix && offset === lastOffset
      ? token.startsWith(termToken)
      : token === termToken;
  });
}

function matchesStem(term: SearchTerm, word: string): boolean {
  return (
    word.includes(term.tokens[0]) &&
    findStems(word).some(stem => matchesAt(term, [stem], 0))
  );
}

function findWordRanges(
  normalizedText: string,
  terms: SearchTerm[],
): TextRange[] {
  const words = splitWords(normalizedText);
  const tokens = words.map(removeApostrophes);
  const offsets = [0];
  tokens.forEach((token, index) => {
    offsets.push(offsets[index] + getTokenLength(token));
  });
  const ranges: TextRange[] = [];
  words.forEach((word, index) => {
    for (const term of terms) {
      if (matchesAt(term, tokens, index) || matchesStem(term, word)) {
        const endIndex = offsets[index + term.tokens.length];
        ranges.push({ startIndex: offsets[index], endIndex });
      }
    }
  });
  return ranges;
}

function findCompoundRanges(
  normalizedText: string,
  terms: SearchTerm[],
): TextRange[] {
  return findCompounds(normalizedText)
    .filter(({ token }) => terms.some(term => matchesAt(term, [token], 0)))
    .map(({ token, startIndex }) => {
      const offset = countTokenCharacters(normalizedText.slice(0, startIndex));
      return { startIndex: offset, endIndex: offset + token.length };
    });
}

/** Returns the token offsets of each match, ordered by start. */
function findTokenRanges(text: string, terms: SearchTerm[]): TextRange[] {
  const normalizedText = normalizeSearchText(text);
  return [
    ...findWordRanges(normalizedText, terms),
    ...findCompoundRanges(normalizedText, terms),
  ].sort((first, second) => first.startIndex - second.startIndex);
}

/** Returns, for each token offset, the range of the grapheme that produced that character. */
function mapTokenOffsets(text: string): TextRange[] {
  const graphemeRanges: TextRange[] = [];
  let startIndex = 0;
  for (const grapheme of splitGraphemes(text)) {
    const range = { startIndex, endIndex: startIndex + grapheme.length };
    for (
      let count = countGraphemeTokenCharacters(grapheme);
      count > 0;
      count--
    ) {
      graphemeRanges.push(range);
    }
    startIndex = range.endIndex;
  }
  return graphemeRanges;
}

/** Returns the ranges of `text` that match `terms`: whole words, ascending and non-overlapping. */
export function findHighlights(text: string, terms: SearchTerm[]): TextRange[] {
  const tokenRanges = findTokenRanges(text, terms);
  if (tokenRanges.length === 0) {
    return [];
  }
  const graphemeRanges = mapTokenOffsets(text);
  const highlights: TextRange[] = [];
  for (const tokenRange of tokenRanges) {
    const { startIndex } = graphemeRanges[tokenRange.startIndex];
    const { endIndex } = graphemeRanges[tokenRange.endIndex - 1];
    const previous = highlights.at(-1);
    if (previous !== undefined && startIndex <= previous.endIndex) {
      previous.endIndex = Math.max(previous.endIndex, endIndex);
    } else {
      highlights.push({ startIndex, endIndex });
    }
  }
  return highlights;
}
