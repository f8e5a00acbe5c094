// A false sentence end is heard as a pause and a falling pitch in mid-sentence. A missed one is
// not heard, because the engine pauses at the punctuation inside a chunk. So each rule here joins.

/** "1.", "2.1." or "IV." with at most a bullet before it. */
const LIST_MARKER_PATTERN = /^[-*•\s]*(?:(?:\d{1,2}\.)+|[IVX]+\.)$/;

/** Skips the quotation marks and brackets before the word. */
const FIRST_WORD_PATTERN = /[^\s"'“”’»)\]]\S*/;

const CLAUSE_PUNCTUATION_PATTERN = /^[,;]/;

/** Titles that sentencex misses, in capitals or in a language for which it has no list. */
const TITLES = new Set(
  `capt col dott dr dra gen gov lt mlle mme mr mrs ms mt prof rep rev sgt sr sra st vs
  κ проф د डॉ`.split(/\s+/),
);

/** After an article or preposition, as in "im 19. Jahrhundert". */
const GERMAN_ORDINAL_PATTERN =
  /\b(?:[ai]m|beim|das|de[mnrs]|die|vom|zu[mr]) \d{1,2}\.$/i;

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

function isLowerCase(text: string): boolean {
  return text === text.toLowerCase() && text !== text.toUpperCase();
}

function isTitleOrInitial(word: string): boolean {
  const letters = word.slice(0, -1);
  const isInitial = letters.length === 1 && isUpperCase(letters);
  return word.endsWith('.') && (isInitial || TITLES.has(letters.toLowerCase()));
}

/**
 * Checks a boundary that sentencex proposes between `sentence` and `nextSentence`, both trimmed.
 * `language` is a primary subtag.
 */
export function isSentenceEnd(
  sentence: string,
  nextSentence: string,
  language: string,
): boolean {
  const lastWord = sentence.slice(sentence.lastIndexOf(' ') + 1);
  const nextWord = FIRST_WORD_PATTERN.exec(nextSentence)?.[0] ?? '';
  // Text that is typed without capitals starts its sentences in lowercase.
  const continuesInLowerCase =
    isUpperCase(sentence.charAt(0)) &&
    isLowerCase(nextWord.charAt(0)) &&
    isLowerCase(nextWord);
  return !(
    continuesInLowerCase ||
    CLAUSE_PUNCTUATION_PATTERN.test(nextWord) ||
    isTitleOrInitial(lastWord) ||
    LIST_MARKER_PATTERN.test(sentence) ||
    (language === 'de' && GERMAN_ORDINAL_PATTERN.test(sentence))
  );
}
