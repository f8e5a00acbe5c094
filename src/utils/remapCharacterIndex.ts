import { alignToken } from './alignToken';
import { findTextChange } from './findTextChange';
import {
  getCharacterIndex,
  getReplacementIndex,
  locateToken,
  SENTENCE_PATTERN,
  tokenizeText,
  WORD_PATTERN,
} from './tokenizeText';

const EXCERPT_LENGTH = 48;

/** Unchanged characters that the diff reads on each side of the edits and the index. */
const CONTEXT_LENGTH = 1000;

/** Fraction of its characters that an edited sentence keeps to count as the same one. */
const MIN_RETAINED_FRACTION = 0.5;

const REGEXP_SYNTAX_PATTERN = /[\\^$.*+?()[\]{}|]/g;

/** Returns -1 unless `excerpt` occurs exactly once, with any spacing and line breaks. */
function findOnlyOccurrence(text: string, excerpt: string): number {
  const source = excerpt
    .replace(REGEXP_SYNTAX_PATTERN, '\\$&')
    .replace(/\s+/g, '\\s+');
  const pattern = new RegExp(source, 'g');
  const match = pattern.exec(text);
  if (match === null) {
    return -1;
  }
  pattern.lastIndex = match.index + 1;
  return pattern.test(text) ? -1 : match.index;
}

function splitWords(sentence: string): string[] {
  return tokenizeText(sentence.toLowerCase(), WORD_PATTERN).tokens;
}

/** Returns the index of the candidate that is an edited form of `sentence`, or -1. */
function findEditedSentence(sentence: string, candidates: string[]): number {
  const words = new Set(splitWords(sentence));
  const minSharedLength = [...words].join('').length * MIN_RETAINED_FRACTION;
  let bestIndex = -1;
  let bestSimilarity = 0;
  candidates.forEach((candidate, index) => {
    const sharedWords = splitWords(candidate).filter(word => words.has(word));
    const sharedLength = [...new Set(sharedWords)].join('').length;
    const similarity = sharedLength / (sentence.length + candidate.length);
    if (sharedLength >= minSharedLength && similarity > bestSimilarity) {
      bestIndex = index;
      bestSimilarity = similarity;
    }
  });
  return bestIndex;
}

function remapByWord(
  previousSentence: string,
  nextSentence: string,
  characterIndex: number,
): number {
  if (characterIndex === 0) {
    return 0;
  }
  if (characterIndex >= previousSentence.length) {
    return nextSentence.length;
  }
  const previous = tokenizeText(previousSentence, WORD_PATTERN);
  const next = tokenizeText(nextSentence, WORD_PATTERN);
  const { tokenIndex, offset } = locateToken(previous, characterIndex);
  const { isMatch, startIndex } = alignToken(
    previous.tokens,
    next.tokens,
    tokenIndex,
  );
  return isMatch
    ? getCharacterIndex(next, startIndex, offset)
    : getReplacementIndex(next, startIndex);
}

function remapBySentence(
  previousBody: string,
  nextBody: string,
  characterIndex: number,
): number {
  const previous = tokenizeText(previousBody, SENTENCE_PATTERN);
  const next = tokenizeText(nextBody, SENTENCE_PATTERN);
  const { tokenIndex, offset } = locateToken(previous, characterIndex);
  const { isMatch, startIndex, endIndex } = alignToken(
    previous.tokens,
    next.tokens,
    tokenIndex,
  );
  if (isMatch) {
    return getCharacterIndex(next, startIndex, offset);
  }
  const sentence = previous.tokens[tokenIndex];
  const candidates = next.tokens.slice(startIndex, endIndex);
  const editedIndex = findEditedSentence(sentence, candidates);
  if (editedIndex === -1) {
    return getReplacementIndex(next, startIndex);
  }
  const nextOffset = remapByWord(sentence, candidates[editedIndex], offset);
  return getCharacterIndex(next, startIndex + editedIndex, nextOffset);
}

function remapInChangedRange(
  previousBody: string,
  nextBody: string,
  characterIndex: number,
): number {
  const { prefixLength, suffixLength } = findTextChange(previousBody, nextBody);
  const remainingLength = previousBody.length - characterIndex;
  const startIndex = Math.max(
    0,
    Math.min(prefixLength, characterIndex) - CONTEXT_LENGTH,
  );
  const omittedSuffixLength = Math.max(
    0,
    Math.min(suffixLength, remainingLength) - CONTEXT_LENGTH,
  );
  const [previousText, nextText] = [previousBody, nextBody].map(body =>
    body.slice(startIndex, body.length - omittedSuffixLength),
  );
  return (
    startIndex +
    remapBySentence(previousText, nextText, characterIndex - startIndex)
  );
}

/**
 * Returns the index in `nextBody` of the text at `characterIndex` in `previousBody`.
 * The start and the end map to themselves. A deleted or rewritten sentence maps to the
 * start of the text that replaced or followed it.
 */
export function remapCharacterIndex(
  previousBody: string,
  nextBody: string,
  characterIndex: number,
): number {
  if (characterIndex <= 0 || nextBody === '') {
    return 0;
  }
  if (characterIndex >= previousBody.length) {
    return nextBody.length;
  }
  // Most edits leave the text at the index intact and unique, which needs no diff.
  const excerpt = previousBody.slice(
    characterIndex,
    characterIndex + EXCERPT_LENGTH,
  );
  const isDistinctive =
    excerpt.trimStart().length === EXCERPT_LENGTH &&
    findOnlyOccurrence(previousBody, excerpt) !== -1;
  const excerptIndex = isDistinctive
    ? findOnlyOccurrence(nextBody, excerpt)
    : -1;
  return excerptIndex === -1
    ? remapInChangedRange(previousBody, nextBody, characterIndex)
    : excerptIndex;
}
