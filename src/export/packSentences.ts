import { splitIntoChunks } from '../speech/speechChunks';
import { LINE_BREAK_PATTERN } from '../utils/unicodePatterns';

/** Engines pause at a blank line, but some read through a single line break. */
const PARAGRAPH_SEPARATOR = '\n\n';

/** `gap` is the text between two chunks. Where there is none, a space could split a word. */
function getSeparator(gap: string): string {
  if (LINE_BREAK_PATTERN.test(gap)) {
    return PARAGRAPH_SEPARATOR;
  }
  return gap === '' ? '' : ' ';
}

/**
 * Groups the sentences that playback speaks into as few chunks of at most `maxLength` as
 * possible, since each chunk costs an engine request and a temporary file.
 */
export function packSentences(
  body: string,
  language: string,
  maxLength: number,
): string[] {
  const chunks: string[] = [];
  let previousEndIndex = 0;
  for (const { text, startIndex } of splitIntoChunks(
    body,
    language,
    maxLength,
  )) {
    const addition =
      getSeparator(body.slice(previousEndIndex, startIndex)) + text;
    const lastIndex = chunks.length - 1;
    if (
      lastIndex >= 0 &&
      chunks[lastIndex].length + addition.length <= maxLength
    ) {
      chunks[lastIndex] += addition;
    } else {
      chunks.push(text);
    }
    previousEndIndex = startIndex + text.length;
  }
  return chunks;
}
