// Prefix search cannot find a word behind an attached article, preposition or conjunction:
// Arabic and Hebrew write them as part of the word, French and Italian after an apostrophe.
// The index therefore holds each word and also its possible stems. Input is normalized text.

/** Returns every non-empty concatenation of at most one option from each slot, in slot order. */
function combinePrefixes(slots: string[][]): string[] {
  const prefixes = slots.reduce(
    (heads, options) =>
      heads.flatMap(head => [head, ...options.map(option => head + option)]),
    [''],
  );
  return prefixes.filter(prefix => prefix !== '');
}

const ARABIC_CONJUNCTIONS = ['و', 'ف'];
const ARABIC_PREPOSITIONS = ['ب', 'ل'];
const ARABIC_ARTICLE_FORMS = ['ال', 'بال', 'كال', 'لل'];

const HEBREW_CONJUNCTIONS = ['ו'];
const HEBREW_RELATIVIZERS = ['ש', 'כש'];
const HEBREW_PREPOSITIONS = ['ב', 'כ', 'ל', 'מ'];
const HEBREW_ARTICLE_FORMS = ['ה', 'מה'];

const PREFIXES = new Set([
  ...combinePrefixes([
    ARABIC_CONJUNCTIONS,
    [...ARABIC_PREPOSITIONS, ...ARABIC_ARTICLE_FORMS],
  ]),
  ...combinePrefixes([
    HEBREW_CONJUNCTIONS,
    HEBREW_RELATIVIZERS,
    [...HEBREW_PREPOSITIONS, ...HEBREW_ARTICLE_FORMS],
  ]),
]);

const ARTICLES = [ARABIC_ARTICLE_FORMS[0], HEBREW_ARTICLE_FORMS[0]];

const MAX_PREFIX_LENGTH = Math.max(
  ...[...PREFIXES].map(({ length }) => length),
);

/** A shorter remainder is more often the end of an unrelated word, except after an article. */
const MIN_STEM_LENGTH = 3;
const MIN_STEM_LENGTH_AFTER_ARTICLE = 2;

const ARABIC_OR_HEBREW_WORD_PATTERN = /[\u05D0-\u05EA\u0620-\u06FF]{3,}/g;

/** Two or more characters after an apostrophe, other than an English contraction. */
const APOSTROPHE_SUFFIX_PATTERN =
  /'(?!(?:ll|re|ve)\b)[a-z0-9\u0080-\uFFFF]{2,}/g;

function getMinStemLength(prefix: string): number {
  return ARTICLES.some(article => prefix.endsWith(article))
    ? MIN_STEM_LENGTH_AFTER_ARTICLE
    : MIN_STEM_LENGTH;
}

function removePrefixes(word: string): string[] {
  const stems: string[] = [];
  for (let length = 1; length <= MAX_PREFIX_LENGTH; length++) {
    const prefix = word.slice(0, length);
    if (
      PREFIXES.has(prefix) &&
      word.length - length >= getMinStemLength(prefix)
    ) {
      stems.push(word.slice(length));
    }
  }
  return stems;
}

/** Returns what remains of the words of `normalizedText` after each possible prefix. */
export function findStems(normalizedText: string): string[] {
  const words = normalizedText.match(ARABIC_OR_HEBREW_WORD_PATTERN) ?? [];
  const suffixes = normalizedText.match(APOSTROPHE_SUFFIX_PATTERN) ?? [];
  return [
    ...words.flatMap(removePrefixes),
    ...suffixes.map(suffix => suffix.slice(1)),
  ];
}

/** Lets a query with the definite article find the bare word. Returns other tokens unchanged. */
export function removeArticle(token: string): string {
  const article = ARTICLES.find(candidate => token.startsWith(candidate)) ?? '';
  const stem = token.slice(article.length);
  return stem.length >= MIN_STEM_LENGTH ? stem : token;
}
