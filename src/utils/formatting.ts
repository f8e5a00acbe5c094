const integerFormat = new Intl.NumberFormat('en-US');

/** Formats a count with its noun: "1 word", "1,180 words". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${integerFormat.format(count)} ${count === 1 ? singular : plural}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats as "1:26", or as "1:02:05" from one hour. */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.round(durationSeconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}
