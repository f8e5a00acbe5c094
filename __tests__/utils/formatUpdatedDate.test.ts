import { formatUpdatedDate } from '../../src/utils/formatUpdatedDate';

test.each([
  ['2027-01-09T09:05', '2027-01-09T23:59', 'Today 9:05'],
  ['2027-01-08T23:59', '2027-01-09T00:01', 'Yesterday'],
  ['2026-12-31T08:00', '2027-01-01T20:00', 'Yesterday'],
  ['2027-01-07T23:59', '2027-01-09T00:01', '7 Jan'],
  ['2026-01-09T12:00', '2027-01-09T12:00', '9 Jan 2026'],
])('%s, seen at %s, is "%s"', (date, now, expected) => {
  expect(formatUpdatedDate(new Date(date), new Date(now))).toBe(expected);
});
