/** Two texts differ only between a common prefix and a common suffix, which never overlap. */
export interface TextChange {
  prefixLength: number;
  suffixLength: number;
}

/** Comparing slices runs in native code, far faster than a loop over characters. */
const BLOCK_LENGTHS = [4096, 64, 1];

function measureCommonLength(
  maxLength: number,
  isBlockEqual: (startOffset: number, endOffset: number) => boolean,
): number {
  let length = 0;
  for (const blockLength of BLOCK_LENGTHS) {
    while (
      length + blockLength <= maxLength &&
      isBlockEqual(length, length + blockLength)
    ) {
      length += blockLength;
    }
  }
  return length;
}

export function findTextChange(previous: string, next: string): TextChange {
  const maxLength = Math.min(previous.length, next.length);
  const prefixLength = measureCommonLength(
    maxLength,
    (start, end) => previous.slice(start, end) === next.slice(start, end),
  );
  const suffixLength = measureCommonLength(
    maxLength - prefixLength,
    (start, end) =>
      previous.slice(previous.length - end, previous.length - start) ===
      next.slice(next.length - end, next.length - start),
  );
  return { prefixLength, suffixLength };
}
