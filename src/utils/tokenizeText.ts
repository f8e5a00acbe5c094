export interface TokenizedText {
  /** Trimmed, so that a change of spacing or line endings changes no token. */
  tokens: string[];
  /** The start index of each token, followed by the text length. */
  boundaries: number[];
}

// Each pattern partitions a text. The diff needs boundaries that are cheap and the same
// in both versions, not linguistically exact, so "Dr." may end a sentence here.
export const SENTENCE_PATTERN =
  /(?=[^])[^.!?…。！？؟۔।\n\v\f\r\u0085\u2028\u2029]*[.!?…。！？؟۔।\u0085]*["'”’»」)]*\s*/g;
/** A word, one punctuation mark, or one Han or kana character. */
export const WORD_PATTERN = /(?:[^\s.,!?\u3000-\u9FFF]+|[^])\s*/g;

export function tokenizeText(text: string, pattern: RegExp): TokenizedText {
  const boundaries = [0];
  const tokens = (text.match(pattern) ?? []).map((match, index) => {
    boundaries.push(boundaries[index] + match.length);
    return match.trim();
  });
  return { tokens, boundaries };
}

export function locateToken(
  { boundaries }: TokenizedText,
  characterIndex: number,
): { tokenIndex: number; offset: number } {
  const tokenIndex =
    boundaries.findIndex(boundary => boundary > characterIndex) - 1;
  return { tokenIndex, offset: characterIndex - boundaries[tokenIndex] };
}

export function getCharacterIndex(
  { boundaries }: TokenizedText,
  tokenIndex: number,
  offset: number,
): number {
  return Math.min(boundaries[tokenIndex] + offset, boundaries[tokenIndex + 1]);
}

/** After a deletion at the end, returns the last token: the end itself means "finished". */
export function getReplacementIndex(
  { tokens, boundaries }: TokenizedText,
  tokenIndex: number,
): number {
  return boundaries[Math.min(tokenIndex, tokens.length - 1)];
}
