import { formatDuration } from '../../utils/formatting';

/** A script of one word takes "0:01", not "0:00". */
export function formatReadingTime(readingTimeMs: number): string {
  const minSeconds = readingTimeMs > 0 ? 1 : 0;
  return formatDuration(Math.max(minSeconds, readingTimeMs / 1000));
}
