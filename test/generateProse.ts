const COMMON_WORDS =
  `the of and to a in that we is for it with as on you this be are
  our at from have by will not but they an or what all can more your when about there one
  year people time today new first because every team work product camera story question
  morning together important remember customers quarterly revenue lesson water city plan
  building launch simple between change never example audience minutes thank welcome
  voice journey understand keep zero café résumé don’t it’s 2026 40%`.split(
    /\s+/,
  );

const SYLLABLES =
  `ba con de er fi gra hu in jo ka lo men nor o pre qui re sta tion un
  ver wa ex yo zi al ment ly tra mi pos cu`.split(/\s+/);

const VOCABULARY_SIZE = 30_000;

/** Returns a Lehmer generator of numbers between 0 and 1. */
function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = ((seed + 1) * 1_103_515_245) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function getWordByRank(rank: number): string {
  if (rank < COMMON_WORDS.length) {
    return COMMON_WORDS[rank];
  }
  const digits = [...rank.toString(SYLLABLES.length)].reverse();
  return digits
    .map(digit => SYLLABLES[parseInt(digit, SYLLABLES.length)])
    .join('');
}

function generateSentence(wordCount: number, random: () => number): string {
  // A log-uniform rank approximates the Zipf distribution of natural language.
  const words = Array.from({ length: wordCount }, () =>
    getWordByRank(Math.floor(VOCABULARY_SIZE ** random()) - 1),
  );
  const text = words.join(' ');
  return `${text[0].toUpperCase()}${text.slice(1)}${random() < 0.1 ? '?' : '.'}`;
}

/** Returns exactly `wordCount` English-like words in sentences and paragraphs, fixed by `seed`. */
export function generateProse(wordCount: number, seed: number): string {
  const random = createRandom(seed);
  let prose = '';
  let remainingCount = wordCount;
  while (remainingCount > 0) {
    const sentenceLength = Math.min(
      remainingCount,
      5 + Math.floor(random() * 18),
    );
    prose += generateSentence(sentenceLength, random);
    prose += random() < 0.25 ? '\n\n' : ' ';
    remainingCount -= sentenceLength;
  }
  return prose.trimEnd();
}
