import { packSentences } from '../../src/export/packSentences';
import { generateProse } from '../../test/generateProse';

describe('packSentences', () => {
  const prose = generateProse(5000, 63);

  test('ends a chunk at the last sentence that fits', () => {
    expect(packSentences('One two. Three four. Five six.', 'en', 20)).toEqual([
      'One two. Three four.',
      'Five six.',
    ]);
  });

  test.each(['\n', '\r\n', '\u2028', '\n\n\n\n'])(
    'turns %j into one paragraph pause',
    lineBreak => {
      expect(
        packSentences(`Heading${lineBreak}First line.`, 'en', 100),
      ).toEqual(['Heading\n\nFirst line.']);
    },
  );

  test('keeps every word in order', () => {
    expect(packSentences(prose, 'en', 3900).join(' ').split(/\s+/)).toEqual(
      prose.trim().split(/\s+/),
    );
  });

  test('adds no space to text that has none', () => {
    const body = '字'.repeat(2500);
    expect(packSentences(body, 'zh', 3900)).toEqual([body]);
  });

  test('keeps every chunk within the limit', () => {
    const lengths = packSentences(prose, 'en', 3900).map(chunk => chunk.length);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(3900);
  });

  test('fills every chunk but the last to within 10% of the limit', () => {
    const lengths = packSentences(prose, 'en', 3900).map(chunk => chunk.length);
    expect(Math.min(...lengths.slice(0, -1))).toBeGreaterThan(3510);
  });

  test('returns no chunk for text with nothing to speak', () => {
    expect(packSentences(' \n* * *\n', 'en', 100)).toEqual([]);
  });
});
