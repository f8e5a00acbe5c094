import fc from 'fast-check';
import { MAX_UTTERANCE_LENGTH } from '../../src/constants/speech';
import { splitIntoChunks } from '../../src/speech/speechChunks';

function getChunkTexts(
  text,
  language = 'en',
  maxLength = MAX_UTTERANCE_LENGTH,
) {
  return splitIntoChunks(text, language, maxLength).map(chunk => chunk.text);
}

describe('sentence boundaries', () => {
  test.each([
    ['en', ['Welcome everyone.', 'Are you ready?', 'Let us begin!'], ' '],
    ['de-DE', ['Wir starten am 3. Mai in Berlin.', 'Kommen Sie mit?'], ' '],
    ['ar', ['مساء الخير.', 'كيف حالكم؟', 'نبدأ الآن.'], ' '],
    ['hi', ['नमस्ते।', 'आज हम शुरू करते हैं।'], ' '],
    ['zh-Hans-CN', ['大家好。', '准备好了吗？', '我们开始吧！'], ''],
    ['nan', ['逐家好。', '食飽未？'], ''],
  ])('splits %s text at sentence ends', (language, sentences, separator) => {
    expect(getChunkTexts(sentences.join(separator), language)).toEqual(
      sentences,
    );
  });

  test.each([
    ['abbreviations and decimals', 'Dr. A. B. Example said 3.14%.'],
    ['an address', 'Write to team@example.com or visit example.com today.'],
    ['no-break spaces', 'Dr.\u00A0A.\u00A0B.\u00A0Example said 3.14%.'],
    [
      'invisible characters',
      '\u200EDr\u200B. A. B. Ex\u00ADample said 3.\u206014%.',
    ],
    ['full-width forms', 'Ｄｒ． Ｅｘａｍｐｌｅ said ３．１４％．'],
  ])('keeps a sentence with %s whole', (_, sentence) => {
    expect(getChunkTexts(sentence)).toEqual([sentence]);
  });

  test.each([
    ['a numbered item', 'en', '1. Welcome everyone.'],
    ['a numbered subsection', 'en', '2.1. Scope of work'],
    ['a Roman numeral', 'en', 'II. The plan'],
    ['a title in capitals', 'en', 'I AM DR. SMITH.'],
    ['a domain in capitals', 'en', 'VISIT EXAMPLE.COM FOR MORE.'],
    ['a link', 'en', 'Open https://www.Example.com/a?Id=5 today.'],
    ['a hesitation', 'en', 'And then... nothing happened.'],
    ['an exclamation before a comma', 'es', '¡Basta!, dijo ella.'],
    ['an initial', 'fr', 'Voici M. Dupont.'],
    ['a title', 'ar', 'قال د. أحمد ذلك.'],
    ['a title', 'hi', 'आज डॉ. शर्मा आए हैं।'],
    ['an ordinal', 'de', 'Im 19. Jahrhundert war es anders.'],
    ['an ordinal', 'tr', 'Ofis 2. katta.'],
    ['an abbreviation', 'ru', 'Офис рядом, т. е. в центре.'],
  ])('does not split after %s in %s', (_, language, sentence) => {
    expect(getChunkTexts(sentence, language)).toEqual([sentence]);
  });

  test.each([
    [['Come with me.', 'We start now.']],
    [['No.', 'That was it.']],
    [['See No. 5 for more.', 'Then stop.']],
    [['She said, "Stop."', 'He did.']],
    [['“Not me.”', '“Then who?”']],
    [['"Stop!" I said.']],
    [['[Cut to the studio.]', 'Good evening.']],
    [['see you there.', 'bring the camera.']],
    [['It is new.', 'iPhone sales rose.']],
    [['Visit www.example.com.', 'It is free.']],
  ])('splits spoken English into %j', sentences => {
    expect(getChunkTexts(sentences.join(' '))).toEqual(sentences);
  });

  test.each([
    ['"', '"'],
    ['“', '”'],
    ['„', '“'],
    ['« ', ' »'],
  ])('splits a speech quoted with %s and %s', (openingMark, closingMark) => {
    const sentences = [
      `Host: ${openingMark}Welcome back to the channel, everyone.`,
      `Today we compare three cameras that cost under $500.${closingMark}`,
      'Then the music starts.',
    ];
    expect(getChunkTexts(sentences.join(' '))).toEqual(sentences);
  });

  test('splits a sentence alike at every distance from the start of its line', () => {
    const sentence = 'And then... nothing happened.';
    const lastChunks = Array.from({ length: 100 }, (_, offset) =>
      getChunkTexts(`${'A'.repeat(350 + offset)}! ${sentence}`).at(-1),
    );
    expect(new Set(lastChunks)).toEqual(new Set([sentence]));
  });

  test.each(['\n', '\r\n', '\r', '\u2028', '\n\n \n'])(
    'ends a chunk at the line break %j',
    lineBreak => {
      expect(getChunkTexts(`Opening${lineBreak}first point`)).toEqual([
        'Opening',
        'first point',
      ]);
    },
  );

  test('gives repeated sentences their own start index', () => {
    const chunks = splitIntoChunks('Ready?\nYes.\nYes. Yes.\nGo.', 'en', 100);
    expect(chunks.map(chunk => chunk.startIndex)).toEqual([0, 7, 12, 17, 22]);
  });

  test('finds every sentence of a paragraph that spans many windows', () => {
    const sentences = Array.from(
      { length: 300 },
      (_, index) => `Dr. Example measured ${index}.5 units today.`,
    );
    expect(getChunkTexts(sentences.join(' '))).toEqual(sentences);
  });

  test('keeps a sentence of 900 characters whole', () => {
    const sentence = `${'word '.repeat(179)}ends.`;
    expect(getChunkTexts(`${sentence} Next one.`)).toEqual([
      sentence,
      'Next one.',
    ]);
  });
});

describe('text that is not spoken', () => {
  test('leaves out separator lines', () => {
    expect(getChunkTexts('One\n* * *\n---\n\u200B\n...\nTwo')).toEqual([
      'One',
      'Two',
    ]);
  });

  test('keeps emoji and symbols, which engines name', () => {
    expect(getChunkTexts('🎉\n&')).toEqual(['🎉', '&']);
  });
});

describe('sentences over the length limit', () => {
  test('splits unpunctuated words between words', () => {
    const body = 'word '.repeat(1000);
    const texts = getChunkTexts(body);
    expect(texts).toHaveLength(5);
    expect(texts.join(' ')).toBe(body.trim());
  });

  test('splits unpunctuated Chinese', () => {
    const body = '字'.repeat(5000);
    expect(getChunkTexts(body, 'zh')).toEqual(Array(5).fill('字'.repeat(1000)));
  });

  test('prefers the end of a clause to a later space', () => {
    expect(
      getChunkTexts('When the lights go down, we all begin', 'en', 32),
    ).toEqual(['When the lights go down,', 'we all begin']);
  });

  test('never splits an emoji sequence', () => {
    const emoji = '👩‍👩‍👧‍👦';
    expect(getChunkTexts(emoji.repeat(3), 'en', 15)).toEqual([
      emoji,
      emoji,
      emoji,
    ]);
  });

  test.each([0, -1, NaN])('rejects a maxLength of %d', maxLength => {
    expect(() => splitIntoChunks('Hello.', 'en', maxLength)).toThrow(
      RangeError,
    );
  });
});

describe('for any text', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'Yes.',
      'Dr. ',
      '3.14',
      ' ',
      '  ',
      '. ',
      '?',
      '"',
      '“',
      '”',
      '(',
      ')',
      '[1]',
      ', ',
    ),
    fc.constantFrom(
      '\n',
      '\r\n',
      '\u2028',
      '\u00A0',
      '\u200B',
      '\uFEFF',
      '\u00AD',
      '\t',
    ),
    fc.constantFrom(
      '你好。',
      'مرحبا؟',
      'e\u0301',
      '🙂',
      '𑀓',
      '👩‍👩‍👧',
      'Ａ．',
      'word '.repeat(150),
    ),
    fc.string({ unit: 'grapheme', maxLength: 8 }),
  );
  const request = fc.record({
    text: fc
      .array(fragment, { maxLength: 40, size: 'max' })
      .map(parts => parts.join('')),
    language: fc.constantFrom('en', 'de', 'ar', 'zh', 'el', 'hy', 'my', 'xx'),
    maxLength: fc.oneof(
      fc.integer({ min: 20, max: 120 }),
      fc.constant(MAX_UTTERANCE_LENGTH),
    ),
  });

  function assertForChunks(assertion) {
    fc.assert(
      fc.property(request, ({ text, language, maxLength }) => {
        assertion(splitIntoChunks(text, language, maxLength), {
          text,
          maxLength,
        });
      }),
      { seed: 5, numRuns: 200 },
    );
  }

  test('each chunk is an exact slice', () => {
    assertForChunks((chunks, { text }) => {
      expect(
        chunks.filter(chunk => !text.startsWith(chunk.text, chunk.startIndex)),
      ).toEqual([]);
    });
  });

  test('chunks are in order and do not overlap', () => {
    assertForChunks(chunks => {
      const indexes = chunks.flatMap(({ text, startIndex }) => [
        startIndex,
        startIndex + text.length,
      ]);
      expect(indexes).toEqual(
        [...indexes].sort((first, second) => first - second),
      );
    });
  });

  test('no chunk is blank or over the limit', () => {
    assertForChunks((chunks, { maxLength }) => {
      expect(
        chunks.filter(({ text }) => !text.trim() || text.length > maxLength),
      ).toEqual([]);
    });
  });

  test('no letter, digit or symbol is left out or cut in half', () => {
    const findSpokenCharacters = text =>
      text.match(/[\p{L}\p{N}\p{S}]/gu) ?? [];
    assertForChunks((chunks, { text }) => {
      expect(
        chunks.flatMap(chunk => findSpokenCharacters(chunk.text)).join(''),
      ).toBe(findSpokenCharacters(text).join(''));
    });
  });
});
