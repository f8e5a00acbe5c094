import { formatCount, formatDuration } from '../../src/utils/formatting';

test.each([
  [0, '0 words'],
  [1, '1 word'],
  [1180, '1,180 words'],
])('formatCount(%d) is %j', (count, expected) => {
  expect(formatCount(count, 'word')).toBe(expected);
});

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [86, '1:26'],
  [3725, '1:02:05'],
])('formatDuration(%d) is %j', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
