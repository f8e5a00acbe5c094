import type { SpeechChunk } from '../types/speech';
import { isBlankText } from '../utils/scriptText';
import { findGraphemeBoundary } from '../utils/truncateText';
import { LINE_BREAK_PATTERN } from '../utils/unicodePatterns';
import { parseLocale } from './parseLocale';
import { findSentenceBoundaries } from './sentenceBoundaries';

/** Bounds the quadratic cost of `findSentenceBoundaries`, and so the length of a sentence. */
const MAX_WINDOW_LENGTH = 1000;

/** The longer window is searched only when the shorter one holds no whole sentence. */
const WINDOW_LENGTHS = [400, MAX_WINDOW_LENGTH];

/** A boundary depends on the next word, so one this close to a window's end waits for the next window. */
const LOOKAHEAD_LENGTH = 16;

/** Where to split a sentence that is too long, best first: after a clause, after a word. */
const SPLIT_PATTERNS = [/^.*(?:[,;:،؛]\s|[，、；：—])/, /^.*[\s\u200B]/];

/** Engines are silent for a chunk of these alone, such as a "* * *" line. */
const SILENT_PUNCTUATION_PATTERN = /^[\s.,;:!?…\-–—_*"'“”‘’«»()[\]。」』）]+/;

function sliceChunk(
  chunk: SpeechChunk,
  startOffset: number,
  endOffset?: number,
): SpeechChunk {
  const slice = chunk.text.slice(startOffset, endOffset);
  const leadingSpaceLength = slice.length - slice.trimStart().length;
  return {
    text: slice.trim(),
    startIndex: chunk.startIndex + startOffset + leadingSpaceLength,
  };
}

/** Returns an index from 1 to `maxLength` at which to split `text`. */
function findSplitIndex(text: string, maxLength: number): number {
  const head = text.slice(0, maxLength);
  const [clauseEnd, wordEnd] = SPLIT_PATTERNS.map(
    pattern => pattern.exec(head)?.[0].length ?? 0,
  );
  const splitIndex = clauseEnd > maxLength / 2 ? clauseEnd : wordEnd;
  return splitIndex || findGraphemeBoundary(text, maxLength) || maxLength;
}

function splitIntoLines(text: string): SpeechChunk[] {
  let endIndex = 0;
  return text.split(LINE_BREAK_PATTERN).map(line => {
    const startIndex = text.indexOf(line, endIndex);
    endIndex = startIndex + line.length;
    return { text: line, startIndex };
  });
}

/** Returns the ends of the sentences in the first window of `text`; at least one. */
function findLeadingSentenceEnds(text: string, language: string): number[] {
  for (const windowLength of WINDOW_LENGTHS) {
    const ends = findSentenceBoundaries(text.slice(0, windowLength), language);
    if (text.length <= windowLength) {
      return [...ends, text.length];
    }
    const confirmedEnds = ends.filter(
      endIndex => endIndex <= windowLength - LOOKAHEAD_LENGTH,
    );
    if (confirmedEnds.length > 0) {
      return confirmedEnds;
    }
  }
  return [findSplitIndex(text, MAX_WINDOW_LENGTH)];
}

function splitIntoSentences(
  line: SpeechChunk,
  language: string,
): SpeechChunk[] {
  const sentences: SpeechChunk[] = [];
  let startOffset = 0;
  while (startOffset < line.text.length) {
    const windowOffset = startOffset;
    // One more code point shows whether the line, or a grapheme, continues past the window.
    const text = line.text.slice(
      windowOffset,
      windowOffset + MAX_WINDOW_LENGTH + 2,
    );
    for (const sentenceEnd of findLeadingSentenceEnds(text, language)) {
      sentences.push(sliceChunk(line, startOffset, windowOffset + sentenceEnd));
      startOffset = windowOffset + sentenceEnd;
    }
  }
  return sentences;
}

function splitByLength(
  sentence: SpeechChunk,
  maxLength: number,
): SpeechChunk[] {
  const chunks: SpeechChunk[] = [];
  let remainder = sentence;
  while (remainder.text.length > maxLength) {
    const splitIndex = findSplitIndex(remainder.text, maxLength);
    chunks.push(sliceChunk(remainder, 0, splitIndex));
    remainder = sliceChunk(remainder, splitIndex);
  }
  return [...chunks, remainder];
}

function isSpoken({ text }: SpeechChunk): boolean {
  return !isBlankText(text.replace(SILENT_PUNCTUATION_PATTERN, ''));
}

/**
 * Splits `text` into sentences of at most `maxLength` UTF-16 code units; a line break also ends
 * one. Each chunk is an exact slice, and only whitespace and lone punctuation are left out.
 * `language` is a BCP-47 tag.
 */
export function splitIntoChunks(
  text: string,
  language: string,
  maxLength: number,
): SpeechChunk[] {
  if (!(maxLength >= 1)) {
    throw new RangeError(`maxLength must be at least 1, got ${maxLength}`);
  }
  const primaryLanguage = parseLocale(language).language;
  return splitIntoLines(text)
    .flatMap(line => splitIntoSentences(line, primaryLanguage))
    .flatMap(sentence => splitByLength(sentence, maxLength))
    .filter(isSpoken);
}
