import { findTextChange } from './findTextChange';
import { measureText, type TextStatistics } from './scriptText';
import { LETTER_OR_DIGIT_PATTERN, WHITESPACE_PATTERN } from './unicodePatterns';

/**
 * After a letter or digit the current token is already counted, and after whitespace a new
 * one starts. So an edit cannot change the count of the text beyond such a character.
 */
function isCountBoundary(character: string): boolean {
  return (
    WHITESPACE_PATTERN.test(character) ||
    LETTER_OR_DIGIT_PATTERN.test(character)
  );
}

/** Returns `measureText(nextText)`, measuring only the characters around the edit. */
export function updateStatistics(
  previousStatistics: TextStatistics,
  previousText: string,
  nextText: string,
): TextStatistics {
  const { prefixLength, suffixLength } = findTextChange(previousText, nextText);
  let firstIndex = Math.max(0, prefixLength - 1);
  while (firstIndex > 0 && !isCountBoundary(nextText[firstIndex])) {
    firstIndex--;
  }
  let lastIndex = nextText.length - suffixLength;
  while (lastIndex < nextText.length && !isCountBoundary(nextText[lastIndex])) {
    lastIndex++;
  }
  const previousLastIndex = lastIndex + previousText.length - nextText.length;
  const removed = measureText(
    previousText.slice(firstIndex, previousLastIndex + 1),
  );
  const added = measureText(nextText.slice(firstIndex, lastIndex + 1));
  const { wordCount, readingTimeMs } = previousStatistics;
  return {
    wordCount: wordCount - removed.wordCount + added.wordCount,
    readingTimeMs: readingTimeMs - removed.readingTimeMs + added.readingTimeMs,
  };
}
