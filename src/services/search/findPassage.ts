import { findGraphemeBoundary, truncateText } from '../../utils/truncateText';
import {
  LINE_BREAK_PATTERN,
  WHITESPACE_PATTERN,
  WHITESPACE_RUN_PATTERN,
} from '../../utils/unicodePatterns';
import { MAX_PREVIEW_LENGTH } from '../derivePreview';
import { findHighlights } from './findHighlights';
import { buildIndexText } from './IndexTextBuilder';
import {
  RUN_END_TOKEN,
  createPhrasePattern,
  normalizeSearchText,
} from './normalizeSearchText';
import type { SearchTerm } from './searchQuery';

/** About 300 characters, extended to the end of a word or clause. */
const BLOCK_PATTERN = /[^]{1,300}[^ \n\r、。，]{0,300}/g;

/** Characters shown before the match: at most one line of a narrow card. */
const CONTEXT_LENGTH = 32;
const UNSPACED_CONTEXT_LENGTH = 12;

/**
 * Returns the index in `text` of the first match of `term`, or -1. Normalizing and highlighting
 * are slow, so they run only on the lines and blocks whose index text contains the term.
 */
function findMatchIndex(
  text: string,
  indexText: string,
  term: SearchTerm,
): number {
  const phrasePattern = createPhrasePattern(term.tokens);
  const containsTerm = (candidate: string): boolean =>
    term.tokens.every(token => candidate.includes(token)) &&
    phrasePattern.test(candidate);
  if (!containsTerm(indexText)) {
    return -1;
  }
  const lines = text.split('\n');
  const indexLines = indexText.split('\n').slice(-lines.length);
  let lineStartIndex = 0;
  for (const [lineIndex, line] of lines.entries()) {
    const blocks = containsTerm(indexLines[lineIndex])
      ? line.matchAll(BLOCK_PATTERN)
      : [];
    for (const { 0: block, index: blockOffset } of blocks) {
      const highlights = containsTerm(buildIndexText(block))
        ? findHighlights(block, [term])
        : [];
      if (highlights.length > 0) {
        return lineStartIndex + blockOffset + highlights[0].startIndex;
      }
    }
    lineStartIndex += line.length + 1;
  }
  return -1;
}

/** Returns the text of the line before `matchIndex`, shortened with an ellipsis if long. */
function getLeadingContext(text: string, matchIndex: number): string {
  const lines = text
    .slice(Math.max(0, matchIndex - CONTEXT_LENGTH - 1), matchIndex)
    .split(LINE_BREAK_PATTERN);
  const line = lines[lines.length - 1];
  const isUnspaced = normalizeSearchText(line).includes(RUN_END_TOKEN);
  const maxLength = isUnspaced ? UNSPACED_CONTEXT_LENGTH : CONTEXT_LENGTH;
  if (line.length <= maxLength) {
    return line;
  }
  const startIndex = findGraphemeBoundary(text, matchIndex - maxLength);
  const context = text.slice(startIndex, matchIndex);
  const wordIndex = context.trimEnd().search(WHITESPACE_PATTERN) + 1;
  return `…${context.slice(wordIndex).trimStart()}`;
}

/**
 * Returns, as one line, the part of `text` around the earliest of `terms` that occurs, or null.
 * `text` is a body or a suffix of one, and `indexText` is that body's text in the search index.
 */
export function findPassage(
  text: string,
  indexText: string,
  terms: SearchTerm[],
): string | null {
  for (const term of terms) {
    const matchIndex = findMatchIndex(text, indexText, term);
    if (matchIndex !== -1) {
      const passage =
        getLeadingContext(text, matchIndex) +
        truncateText(text.slice(matchIndex), MAX_PREVIEW_LENGTH);
      return passage.replace(WHITESPACE_RUN_PATTERN, ' ').trim();
    }
  }
  return null;
}
