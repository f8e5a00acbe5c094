import fc from 'fast-check';
import {
  buildAudioBaseName,
  chooseUnusedName,
  sanitizeFileName,
} from '../../src/export/fileNames';

const FAMILY_EMOJI = '👨\u200D👩\u200D👧';

describe('sanitizeFileName', () => {
  test.each([
    'Q3 review',
    'نشرة المساء',
    '你好，世界',
    'می\u200Cخواهم',
    `${FAMILY_EMOJI} ❤\uFE0F`,
    'v1.2 (draft) 100%',
  ])('keeps the valid title %j', title => {
    expect(sanitizeFileName(title)).toBe(title);
  });

  test.each([...'/\\:*?"<>|\0\t\n\x7F\x85\u2028', '\r\n', '\uD83D'])(
    'replaces %j with an underscore',
    character => {
      expect(sanitizeFileName(`a${character}b`)).toBe('a_b');
    },
  );

  test.each([
    ['../x', '_x'],
    ['.hidden', 'hidden'],
    ['\u200D . .hidden', 'hidden'],
    ['Welcome everyone.', 'Welcome everyone'],
  ])('removes the outer dots of %j', (title, expectedName) => {
    expect(sanitizeFileName(title)).toBe(expectedName);
  });

  test.each(['', '...', '\u00A0 ', '\u200B\u200D\uFEFF'])(
    'names %j Untitled',
    title => {
      expect(sanitizeFileName(title)).toBe('Untitled');
    },
  );

  test('gives pasted text the name of clean text', () => {
    expect(sanitizeFileName('\uFEFFCafe\u0301\u00A0o\u00ADpen\u202Eing')).toBe(
      'Café opening',
    );
  });

  test('cuts 60 emoji to 200 bytes', () => {
    expect(sanitizeFileName('😀'.repeat(60))).toBe('😀'.repeat(50));
  });

  test('never cuts inside an emoji sequence', () => {
    expect(sanitizeFileName(`abcd${FAMILY_EMOJI.repeat(20)}`)).toBe(
      `abcd${FAMILY_EMOJI.repeat(10)}`,
    );
  });

  describe('for any title', () => {
    const titles = fc.string({
      unit: fc.oneof(
        fc.constantFrom(
          ...'. /\\\0\n\u200D\u200B\u0301\u00A0e',
          '\uD83D',
          FAMILY_EMOJI,
        ),
        fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      ),
      maxLength: 150,
      size: 'max',
    });
    const assertForNames = (check: (name: string) => void) =>
      fc.assert(
        fc.property(titles, title => check(sanitizeFileName(title))),
        { seed: 61, numRuns: 300 },
      );

    test('returns at most 200 UTF-8 bytes', () => {
      assertForNames(name =>
        expect(new TextEncoder().encode(name).length).toBeLessThanOrEqual(200),
      );
    });

    test('returns no illegal character', () => {
      assertForNames(name =>
        expect(name).not.toMatch(/[\p{Cc}\p{Cs}"*/:<>?\\|]/u),
      );
    });

    test('starts with a visible character other than a dot', () => {
      assertForNames(name => expect(name).toMatch(/^[^.\s\u200B-\u200F]/));
    });

    test('is idempotent', () => {
      assertForNames(name => expect(sanitizeFileName(name)).toBe(name));
    });
  });
});

describe('buildAudioBaseName', () => {
  test('appends the zero-padded local date and time', () => {
    expect(buildAudioBaseName('A/B', new Date(2026, 0, 5, 7, 3))).toBe(
      'A_B-20260105-0703',
    );
  });
});

describe('chooseUnusedName', () => {
  test.each([
    [['Talk.wav'], 'Talk.txt'],
    [['Talk.txt'], 'Talk (2).txt'],
    [['Talk.txt', 'Talk (2).txt', 'Talk (4).txt'], 'Talk (3).txt'],
  ])('after %j chooses %j', (existingNames, expectedName) => {
    expect(chooseUnusedName('Talk', 'txt', existingNames)).toBe(expectedName);
  });

  test('ignores case and Unicode normalization', () => {
    expect(chooseUnusedName('Café', 'txt', ['CAFE\u0301.TXT'])).toBe(
      'Café (2).txt',
    );
  });
});
