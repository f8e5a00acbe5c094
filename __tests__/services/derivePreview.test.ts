import {
  MAX_PREVIEW_LENGTH,
  derivePreview,
} from '../../src/services/derivePreview';
import { deriveAutoTitle } from '../../src/utils/scriptText';

test.each(['\n', '\r\n', '\r', '\u2028', '\n \u200B\n'])(
  'shows the two lines after the title line, separated by %j',
  separator => {
    const body = ['\uFEFFTitle', 'One', 'Two', 'Three'].join(separator);

    expect(derivePreview(body, 'Title')).toBe('One Two');
  },
);

test('keeps the first line under a custom title', () => {
  expect(derivePreview('One\nTwo\nThree', 'Keynote')).toBe('One Two');
});

test('keeps a first line that the title cuts short', () => {
  const body = 'word '.repeat(20).trim();

  expect(derivePreview(body, deriveAutoTitle(body))).toBe(body);
});

test('is empty when the title shows the whole script', () => {
  expect(derivePreview('Title\n\n', 'Title')).toBe('');
});

test('cuts a long line between emoji', () => {
  const preview = derivePreview(`a${'🎉'.repeat(MAX_PREVIEW_LENGTH)}`, 'Title');

  expect(preview).toBe(`a${'🎉'.repeat(MAX_PREVIEW_LENGTH / 2 - 1)}`);
});
