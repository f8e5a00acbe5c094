import fc from 'fast-check';
import { measureText } from '../../src/utils/scriptText';
import { updateStatistics } from '../../src/utils/updateStatistics';
import { generateProse } from '../../test/generateProse';

const fragment = fc.string({
  unit: fc.constantFrom(
    ...'ab1 \n.—字かกم🎉𠮷𠮟',
    '\u00A0',
    '\uFEFF',
    '\u0301',
    '\u0E31',
  ),
  maxLength: 12,
});

const edit = fc.record({
  position: fc.nat(),
  deletedLength: fc.nat(8),
  insertedText: fragment,
});

describe('updateStatistics', () => {
  test.each([
    ['empty text', ''],
    ['a long script', generateProse(2000, 1)],
  ])('equals a full measurement after any edits to %s', (_, initialText) => {
    fc.assert(
      fc.property(fc.array(edit), edits => {
        let text = initialText;
        let statistics = measureText(text);
        for (const { position, deletedLength, insertedText } of edits) {
          const index = position % (text.length + 1);
          const nextText =
            text.slice(0, index) +
            insertedText +
            text.slice(index + deletedLength);
          statistics = updateStatistics(statistics, text, nextText);
          text = nextText;
        }
        expect(statistics).toEqual(measureText(text));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('returns to zero when all text is deleted', () => {
    const text = 'Hello 世界';
    expect(updateStatistics(measureText(text), text, '')).toEqual({
      wordCount: 0,
      readingTimeMs: 0,
    });
  });
});
