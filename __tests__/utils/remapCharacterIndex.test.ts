import fc from 'fast-check';
import { remapCharacterIndex } from '../../src/utils/remapCharacterIndex';
import { generateProse } from '../../test/generateProse';

/** Remaps the index marked by "|" in `markedBody` and marks the result in `nextBody`. */
function remapMarker(markedBody, nextBody) {
  const index = remapCharacterIndex(
    markedBody.replace('|', ''),
    nextBody,
    markedBody.indexOf('|'),
  );
  return `${nextBody.slice(0, index)}|${nextBody.slice(index)}`;
}

function createSentences(label, count) {
  return Array.from(
    { length: count },
    (_, index) => `This is ${label} number ${index}. `,
  );
}

describe('remapCharacterIndex', () => {
  test.each([
    ['no change', 'One. |Two.', 'One. |Two.'],
    ['an insertion above', 'One. |Two.', 'Zero. One. |Two.'],
    ['an insertion below', 'One. |Two.', 'One. |Two. Three.'],
    ['a deletion above', 'One. Two. |Three.', 'One. |Three.'],
    [
      'edits above and below',
      'One. Two. |Three. Four.',
      'Intro. Two. |Three. Outro. End.',
    ],
    [
      'an insertion that starts like the sentence',
      'Hi. |Today we launch.',
      'Hi. Today is Monday. |Today we launch.',
    ],
    [
      'unpunctuated words inserted directly above',
      'Hi.\nToday |we launch.',
      `Hi.\n${'word '.repeat(100)}Today |we launch.`,
    ],
    [
      'an edit of the sentence',
      'Hi. Today we |launch it. Bye.',
      'Hi. Tomorrow we finally |launch it! Bye.',
    ],
    [
      'an edit of the first word',
      'Hi. |Today we launch the app. Bye.',
      'Hi. |So now we launch the app. Bye.',
    ],
    [
      'an edit of the sentence between new ones',
      'Hi. Today we |launch the app. Bye.',
      'Hello. Sit down. Today we finally |launch the new app. Clap. Goodbye.',
    ],
    [
      'an edit of a Chinese sentence',
      '大家好。今天我们|发布新产品。谢谢。',
      '欢迎。各位好。明天我们终于|发布新产品。再见。',
    ],
    ['a moved sentence', 'One. |Two. Three. Four.', 'One. Three. Four. |Two.'],
    [
      'a change of line endings',
      'Yes.\r\nYes.\r\n|Yes.\r\nGo.',
      'Yes.\nYes.\n|Yes.\nGo.',
    ],
    [
      'line breaks added inside every sentence',
      'Welcome back to the channel. Today we look at |three cameras (from $200) and pick the best one for you.',
      'Welcome back\nto the\nchannel. Today\nwe look\nat |three\ncameras (from\n$200) and\npick the\nbest one\nfor you.',
    ],
    [
      'a repeated sentence with edits on both sides',
      'Yes. Yes. |Yes. Yes.',
      'Ready? Yes. Yes. |Yes. Yes. Go.',
    ],
    [
      'a copy of the sentence inserted above',
      'A. Yes. B. |Yes. C.',
      'Yes. A. Yes. B. |Yes. C. D.',
    ],
    [
      'an edit of one repetition',
      'A. We sing along. B. We |sing along. C.',
      'Z. A. We sing along. B. We all |sing along. C. D.',
    ],
    [
      'a repetition with no unique sentence nearby',
      'Yes. No. No. |Yes. Go. Go.',
      'Go. Yes. Yes. No. No. |Yes. Go. Go. No.',
    ],
    [
      'edits around text without punctuation',
      'one two |three four',
      'zero one two |three four five',
    ],
  ])('follows the text through %s', (_, markedBody, expected) => {
    expect(remapMarker(markedBody, expected.replace('|', ''))).toBe(expected);
  });

  test('keeps index 0 at the top', () => {
    expect(remapMarker('|One.', 'Zero. One.')).toBe('|Zero. One.');
  });

  test('keeps a finished script finished', () => {
    expect(remapMarker('One.|', 'One. Two.')).toBe('One. Two.|');
  });

  test('moves to the following sentence when the sentence is deleted', () => {
    expect(remapMarker('One. T|wo. Three.', 'Zero. One. Three.')).toBe(
      'Zero. One. |Three.',
    );
  });

  test('does not finish a script whose last sentence is deleted', () => {
    expect(remapMarker('One. Two. |Three.', 'One. Two.')).toBe('One. |Two.');
  });

  test('returns to the top when the whole text is replaced', () => {
    expect(
      remapMarker(
        'Welcome all. Today |we launch the app.',
        'Good evening. Here is the news.',
      ),
    ).toBe('|Good evening. Here is the news.');
  });

  test('finds the same repetition in 400,000 characters of one sentence', () => {
    const body = 'Yes.\n'.repeat(79_990);
    expect(remapCharacterIndex(body, `Ready?\n${body}Go.`, 200_000)).toBe(
      200_007,
    );
  });

  test('follows a word through an edit beside it and any two insertions elsewhere', () => {
    const words = generateProse(2000, 1).split(' ');
    const wordIndex = fc.integer({ min: 1, max: words.length - 2 });
    fc.assert(
      fc.property(
        fc.uniqueArray(wordIndex, { minLength: 3, maxLength: 3 }),
        ([targetIndex, ...insertionIndexes]) => {
          const markedWords = words.with(
            targetIndex,
            '\nToday we finally |launch the product.\n',
          );
          const expected = markedWords
            .map((word, index) =>
              insertionIndexes.includes(index)
                ? `${generateProse(50, index)} ${word}`
                : word,
            )
            .join(' ')
            .replace('|launch the', '|launch our new');

          expect(
            remapMarker(markedWords.join(' '), expected.replace('|', '')),
          ).toBe(expected);
        },
      ),
      { seed: 1 },
    );
  });

  test('follows a refrain through any insertions and deletions of other verses', () => {
    const verseEdit = fc.constantFrom(
      'keep',
      'keep',
      'delete',
      'replace',
      'insert',
    );
    fc.assert(
      fc.property(
        fc.array(verseEdit, { minLength: 2, maxLength: 40 }),
        fc.nat(),
        (edits, seed) => {
          const refrain =
            'And we all sing along with the band, again and again.\n';
          const verses = createSentences('verse', edits.length);
          const additions = createSentences('addition', edits.length);
          const targetIndex = seed % edits.length;
          const previousLines = verses.map(
            (verse, index) =>
              verse + (index === targetIndex ? '|' : '') + refrain,
          );
          const expected = previousLines
            .map((line, index) => {
              const addition = additions[index] + refrain;
              const editedLines = {
                keep: line,
                delete: '',
                replace: addition,
                insert: addition + line,
              };
              return index === targetIndex ? line : editedLines[edits[index]];
            })
            .join('');

          expect(
            remapMarker(previousLines.join(''), expected.replace('|', '')),
          ).toBe(expected);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('returns an index inside the next body for any two texts', () => {
    const text = fc.string({
      unit: fc.constantFrom('a', 'b', ' ', '.', '\n', '字', '🎉'),
      size: 'medium',
    });
    fc.assert(
      fc.property(text, text, fc.nat(100), (previousBody, nextBody, index) => {
        const nextIndex = remapCharacterIndex(previousBody, nextBody, index);
        expect(nextIndex).toBeGreaterThanOrEqual(0);
        expect(nextIndex).toBeLessThanOrEqual(nextBody.length);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
