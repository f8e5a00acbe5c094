import fc from 'fast-check';
import {
  countWords,
  deriveAutoTitle,
  estimateReadingSeconds,
  getDisplayTitle,
  isBlankText,
} from '../../src/utils/scriptText';

const CLEAN_TEXT = 'Café opening tonight\nWelcome to the final show.';

const PASTED_VARIANTS = [
  ['CRLF', CLEAN_TEXT.replace('\n', '\r\n')],
  ['a lone CR', CLEAN_TEXT.replace('\n', '\r')],
  ['a line separator', CLEAN_TEXT.replace('\n', '\u2028')],
  ['a next-line control', CLEAN_TEXT.replace('\n', '\u0085')],
  ['a leading BOM', `\uFEFF${CLEAN_TEXT}`],
  ['a BOM inside a word', CLEAN_TEXT.replace('opening', 'open\uFEFFing')],
  ['no-break spaces', CLEAN_TEXT.replaceAll(' ', '\u00A0')],
  ['a soft hyphen', CLEAN_TEXT.replace('opening', 'open\u00ADing')],
  ['a line of invisible marks', `\u200B\u200F\n${CLEAN_TEXT}`],
  ['the placeholder of an image', `\uFFFC\n${CLEAN_TEXT}`],
  ['a line with a blank Braille pattern', `\u2800\n${CLEAN_TEXT}`],
  ['bidi marks', CLEAN_TEXT.replace('tonight', '\u202Atonight\u202C')],
  ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
];

describe('countWords', () => {
  test.each([
    ['', 0],
    ['Welcome everyone\nToday we launch.', 5],
    ['wait — what ... 🎉', 2],
    ['3.14% of well-known', 3],
    ['مساء الخير وأهلاً بكم ٢٠٢٥', 5],
    ['今天我们发布新产品', 1],
    ['𠮷 𝒜', 2],
  ])('counts %j as %i', (text, expectedCount) => {
    expect(countWords(text)).toBe(expectedCount);
  });

  test.each(PASTED_VARIANTS)('is unaffected by %s', (_, text) => {
    expect(countWords(text)).toBe(8);
  });
});

describe('deriveAutoTitle', () => {
  test('takes the first non-blank line, trimmed', () => {
    expect(deriveAutoTitle('\n \t\n  Opening remarks \nBody')).toBe(
      'Opening remarks',
    );
  });

  test('is "Untitled" for blank text', () => {
    expect(deriveAutoTitle(' \n\u200B')).toBe('Untitled');
  });

  test('cuts a long line at 60 characters', () => {
    expect(deriveAutoTitle('a'.repeat(400_000))).toBe('a'.repeat(60));
  });

  test.each(['👩‍👩‍👧', '🇪🇬', 'q\u0301', 'कि'])(
    'drops %s whole when the cut falls inside it',
    grapheme => {
      expect(deriveAutoTitle('a'.repeat(59) + grapheme)).toBe('a'.repeat(59));
    },
  );

  test.each(['👩‍💻 Demo ❤️', 'می\u200Cخواهم'])(
    'keeps the joiners of %s',
    title => {
      expect(deriveAutoTitle(title)).toBe(title);
    },
  );

  test.each(PASTED_VARIANTS)('is unaffected by %s', (_, text) => {
    expect(deriveAutoTitle(text)).toBe('Café opening tonight');
  });

  test('returns one non-blank, trimmed line of at most 60 characters for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', size: 'medium' }), body => {
        expect(deriveAutoTitle(body)).toMatch(/^(?!\s).{0,59}\S$/);
      }),
      { seed: 1 },
    );
  });
});

describe('estimateReadingSeconds', () => {
  test.each([
    ['150 English words', 'word '.repeat(150)],
    ['250 Han characters', '今天发布。新'.repeat(50)],
    ['400 kana', 'ひらカタ'.repeat(100)],
    ['750 Thai characters', 'สวัสดี'.repeat(125)],
  ])('gives one minute for %s', (_, text) => {
    expect(estimateReadingSeconds(text)).toBe(60);
  });

  test('counts a Latin name inside Chinese text as a word', () => {
    expect(estimateReadingSeconds('发布iPhone手机')).toBeCloseTo(
      4 * 0.24 + 0.4,
    );
  });

  test('handles 400,000 characters without a space', () => {
    expect(estimateReadingSeconds('字'.repeat(400_000))).toBe(96_000);
  });
});

describe('isBlankText', () => {
  test.each(['', ' \r\n\t', '\uFEFF\u200B\u00AD\u00A0', '\0'])(
    'is true for %j',
    text => {
      expect(isBlankText(text)).toBe(true);
    },
  );

  test.each(['.', ' 🎉 ', 'a'])('is false for %j', text => {
    expect(isBlankText(text)).toBe(false);
  });
});

describe('getDisplayTitle', () => {
  test('prefers the custom title', () => {
    expect(getDisplayTitle({ customTitle: 'Take 2', autoTitle: 'Hello' })).toBe(
      'Take 2',
    );
  });

  test('falls back to the automatic title', () => {
    expect(getDisplayTitle({ customTitle: null, autoTitle: 'Hello' })).toBe(
      'Hello',
    );
  });
});
