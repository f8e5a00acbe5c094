export interface TokenAlignment {
  isMatch: boolean;
  /** Without a match, the range holds the tokens that replaced the target and may be empty. */
  startIndex: number;
  endIndex: number;
}

/** The parts of both token lists that are still unaligned around the target. */
interface SearchWindow {
  previous: string[];
  next: string[];
  /** Index into `previous`. */
  targetIndex: number;
  /** Index of `next[0]` in the complete list. */
  nextOffset: number;
}

/** Each pass is linear in the token count, so this bounds the total cost. */
const MAX_PASS_COUNT = 8;

/** Neighbors compared on each side to tell the occurrences of a repeated token apart. */
const CONTEXT_TOKEN_COUNT = 8;

function indexOccurrences(tokens: string[]): Map<string, number[]> {
  const occurrences = new Map<string, number[]>();
  tokens.forEach((token, index) => {
    const indexes = occurrences.get(token);
    if (indexes) {
      indexes.push(index);
    } else {
      occurrences.set(token, [index]);
    }
  });
  return occurrences;
}

/** Pairs the tokens of the common prefix and suffix, as previous index to next index. */
function pairCommonEnds({ previous, next }: SearchWindow): Map<number, number> {
  const pairs = new Map<number, number>();
  const maxPairCount = Math.min(previous.length, next.length);
  for (
    let index = 0;
    index < maxPairCount && previous[index] === next[index];
    index++
  ) {
    pairs.set(index, index);
  }
  const shift = next.length - previous.length;
  for (
    let index = previous.length - 1;
    pairs.size < maxPairCount && previous[index] === next[index + shift];
    index--
  ) {
    pairs.set(index, index + shift);
  }
  return pairs;
}

/**
 * Pairs tokens by the most reliable rule that finds any: one occurrence on each side,
 * then the common prefix and suffix, then equally many occurrences on each side.
 */
function pairTokens(searchWindow: SearchWindow): Map<number, number> {
  const uniquePairs = new Map<number, number>();
  const repeatedPairs = new Map<number, number>();
  const nextOccurrences = indexOccurrences(searchWindow.next);
  indexOccurrences(searchWindow.previous).forEach((previousIndexes, token) => {
    const nextIndexes = nextOccurrences.get(token);
    if (nextIndexes?.length === previousIndexes.length) {
      const pairs = nextIndexes.length === 1 ? uniquePairs : repeatedPairs;
      previousIndexes.forEach((previousIndex, ordinal) =>
        pairs.set(previousIndex, nextIndexes[ordinal]),
      );
    }
  });
  if (uniquePairs.size > 0) {
    return uniquePairs;
  }
  const endPairs = pairCommonEnds(searchWindow);
  return endPairs.size > 0 ? endPairs : repeatedPairs;
}

/** Shrinks the window to the tokens between the nearest pair on each side of the target. */
function narrowWindow(
  { previous, next, targetIndex, nextOffset }: SearchWindow,
  pairs: Map<number, number>,
): SearchWindow {
  let previousStart = targetIndex;
  while (previousStart > 0 && !pairs.has(previousStart - 1)) {
    previousStart--;
  }
  const nextStart = (pairs.get(previousStart - 1) ?? -1) + 1;
  let previousEnd = targetIndex + 1;
  while (
    previousEnd < previous.length &&
    (pairs.get(previousEnd) ?? -1) < nextStart
  ) {
    previousEnd++;
  }
  return {
    previous: previous.slice(previousStart, previousEnd),
    next: next.slice(nextStart, pairs.get(previousEnd)),
    targetIndex: targetIndex - previousStart,
    nextOffset: nextOffset + nextStart,
  };
}

function countEqualNeighbors(
  { previous, next, targetIndex }: SearchWindow,
  nextIndex: number,
  step: 1 | -1,
): number {
  for (let count = 0; count < CONTEXT_TOKEN_COUNT; count++) {
    const offset = step * (count + 1);
    const neighbor = previous[targetIndex + offset];
    if (neighbor === undefined || neighbor !== next[nextIndex + offset]) {
      return count;
    }
  }
  return CONTEXT_TOKEN_COUNT;
}

/** Returns the target's occurrence with the most equal neighbors; the nearest wins a tie. */
function findBestOccurrence(searchWindow: SearchWindow): number | undefined {
  const { previous, next, targetIndex } = searchWindow;
  let bestIndex: number | undefined;
  let bestScore = -Infinity;
  next.forEach((token, nextIndex) => {
    if (token !== previous[targetIndex]) {
      return;
    }
    const relativeDistance =
      Math.abs(nextIndex - targetIndex) / (previous.length + next.length);
    const score =
      countEqualNeighbors(searchWindow, nextIndex, -1) +
      countEqualNeighbors(searchWindow, nextIndex, 1) -
      relativeDistance;
    if (score > bestScore) {
      bestIndex = nextIndex;
      bestScore = score;
    }
  });
  return bestIndex;
}

function createAlignment(
  { next, nextOffset }: SearchWindow,
  matchIndex: number | undefined,
): TokenAlignment {
  const isMatch = matchIndex !== undefined;
  const startIndex = nextOffset + (matchIndex ?? 0);
  return {
    isMatch,
    startIndex,
    endIndex: startIndex + (isMatch ? 1 : next.length),
  };
}

/**
 * Locates `previous[targetIndex]` in `next`. This is an anchor-based diff that descends
 * only into the gap holding the target, so its cost does not grow with the edit distance.
 */
export function alignToken(
  previous: string[],
  next: string[],
  targetIndex: number,
): TokenAlignment {
  let searchWindow: SearchWindow = {
    previous,
    next,
    targetIndex,
    nextOffset: 0,
  };
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    const pairs = pairTokens(searchWindow);
    if (pairs.size === 0) {
      break;
    }
    if (pairs.has(searchWindow.targetIndex)) {
      return createAlignment(searchWindow, pairs.get(searchWindow.targetIndex));
    }
    searchWindow = narrowWindow(searchWindow, pairs);
  }
  return createAlignment(searchWindow, findBestOccurrence(searchWindow));
}
