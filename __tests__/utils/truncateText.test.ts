import fc from 'fast-check';
import {
  findGraphemeBoundary,
  truncateText,
} from '../../src/utils/truncateText';

const GRAPHEMES = [
  'a',
  ' ',
  '\r\n',
  'e\u0301',
  '👍🏽',
  '👩‍👩‍👧',
  '🇪🇬',
  '1️⃣',
  '𠮷',
  'कि',
  'น้ำ',
  '한'.normalize('NFD'),
];

describe('truncateText', () => {
  test('returns text within the limit unchanged', () => {
    expect(truncateText('Hello', 5)).toBe('Hello');
  });

  test('keeps the most whole graphemes that fit', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(...GRAPHEMES), { size: 'medium' }),
        fc.nat(200),
        (graphemes, maxLength) => {
          const prefixes = graphemes.map((_, index) =>
            graphemes.slice(0, index + 1).join(''),
          );
          const expected =
            prefixes.findLast(prefix => prefix.length <= maxLength) ?? '';
          expect(truncateText(graphemes.join(''), maxLength)).toBe(expected);
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('findGraphemeBoundary', () => {
  test('keeps flags paired deep inside a long run of them', () => {
    expect(findGraphemeBoundary('🇪🇬'.repeat(100), 302)).toBe(300);
  });

  test('makes progress inside an unbounded run of combining marks', () => {
    expect(findGraphemeBoundary(`a${'\u0301'.repeat(5000)}`, 3000)).toBe(3000);
  });
});
