import { findGraphemeBoundary, truncateText } from '../../utils/truncateText';
import {
  LINE_BREAK_PATTERN,
  WHITESPACE_PATTERN,
  createRunPattern,
} from '../../utils/unicodePatterns';
import { MAX_PREVIEW_LENGTH } from '../derivePreview';
import { findHighlights } from './findHighlights';
import {
  RUN_END_TOKEN,
  normalizeSearchText,
  removeApostrophes,
} from './normalizeSearchText';
import type { SearchTerm } from './searchQuery';

/** About 300 characters, extended to the end of a word or clause. */
const BLOCK_PATTERN = /[^]{1,300}[^ \n\r、。，]{0,300}/g;

const WHITESPACE_RUN_PATTERN = createRunPattern(WHITESPACE_PATTERN);

/** Characters shown before the match: at most one line of a narrow card. */
const CONTEXT_LENGTH = 32;
const UNSPACED_CONTEXT_LENGTH = 12;

/**
 * Returns the index of the first match of the earliest of `terms` that occurs in `text`, or -1.
 * Text after the first match of `terms[0]` is never normalized.
 */
function findMatchIndex(text: string, terms: SearchTerm[]): number {
  let matchIndex = -1;
  let preferredTerms = terms;
  for (const { 0: block, index } of text.matchAll(BLOCK_PATTERN)) {
    const tokenText = removeApostrophes(normalizeSearchText(block));
    for (const [termIndex, term] of preferredTerms.entries()) {
      const mayMatch = tokenText.includes(term.tokens[0]);
      const highlights = mayMatch ? findHighlights(block, [term]) : [];
      if (highlights.length > 0) {
        matchIndex = index + highlights[0].startIndex;
        preferredTerms = preferredTerms.slice(0, termIndex);
        break;
      }
    }
    if (preferredTerms.length === 0) {
      break;
    }
  }
  return matchIndex;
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

/** Returns the part of `text` around its best match as one line, or null without a match. */
export function findPassage(text: string, terms: SearchTerm[]): string | null {
  const matchIndex = findMatchIndex(text, terms);
  if (matchIndex === -1) {
    return null;
  }
  const passage =
    getLeadingContext(text, matchIndex) +
    truncateText(text.slice(matchIndex), MAX_PREVIEW_LENGTH);
  return passage.replace(WHITESPACE_RUN_PATTERN, ' ').trim();
}
