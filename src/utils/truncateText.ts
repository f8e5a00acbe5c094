import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** In UTF-16 code units; several times the longest emoji sequence. */
const LOOKBEHIND_LENGTH = 64;

function findCodePointBoundary(text: string, index: number): number {
  const splitsSurrogatePair = (text.codePointAt(index - 1) ?? 0) > 0xffff;
  return splitsSurrogatePair ? index - 1 : index;
}

function isRegionalIndicator(codePoint: number = 0): boolean {
  return codePoint >= 0x1f1e6 && codePoint <= 0x1f1ff;
}

/**
 * Returns the last grapheme cluster boundary at or before `index`. Inside a cluster that
 * starts more than `LOOKBEHIND_LENGTH` before `index`, returns a code point boundary.
 */
export function findGraphemeBoundary(text: string, index: number): number {
  if (index >= text.length) {
    return text.length;
  }
  let startIndex = findCodePointBoundary(
    text,
    Math.max(0, index - LOOKBEHIND_LENGTH),
  );
  // Regional indicators pair into flags counting from the start of their run.
  while (isRegionalIndicator(text.codePointAt(startIndex - 2))) {
    startIndex -= 2;
  }
  let boundary = startIndex;
  for (const grapheme of splitGraphemes(text.slice(startIndex, index + 2))) {
    if (boundary + grapheme.length > index) {
      break;
    }
    boundary += grapheme.length;
  }
  const isOversizedCluster = startIndex > 0 && boundary === startIndex;
  return isOversizedCluster ? findCodePointBoundary(text, index) : boundary;
}

/** Cuts `text` to at most `maxLength` UTF-16 code units, between grapheme clusters. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, findGraphemeBoundary(text, maxLength));
}
