import { splitIntoChunks } from '../speech/speechChunks';
import { LINE_BREAK_PATTERN } from '../utils/unicodePatterns';

/** Engines pause at a blank line, but some read through a single line break. */
const PARAGRAPH_SEPARATOR = '\n\n';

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
  let previousStartIndex = 0;
  for (const { text, startIndex } of splitIntoChunks(
    body,
    language,
    maxLength,
  )) {
    const startsLine = LINE_BREAK_PATTERN.test(
      body.slice(previousStartIndex, startIndex),
    );
    const addition = (startsLine ? PARAGRAPH_SEPARATOR : ' ') + text;
    const lastIndex = chunks.length - 1;
    if (
      lastIndex >= 0 &&
      chunks[lastIndex].length + addition.length <= maxLength
    ) {
      chunks[lastIndex] += addition;
    } else {
      chunks.push(text);
    }
    previousStartIndex = startIndex;
  }
  return chunks;
}
