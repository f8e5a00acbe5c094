import type { TextDirection } from '../types/text';
import { memoizeFunction } from './memoizeFunction';
import {
  COMBINING_MARK_PATTERN,
  LETTER_PATTERN,
  WRITING_SYSTEM_PATTERNS,
} from './unicodePatterns';

export type WritingSystem = keyof typeof WRITING_SYSTEM_PATTERNS;

const WRITING_SYSTEMS = Object.keys(WRITING_SYSTEM_PATTERNS) as WritingSystem[];

const UNSPACED_WRITING_SYSTEMS: ReadonlySet<WritingSystem> = new Set([
  'han',
  'kana',
  'thai',
  'lao',
  'khmer',
  'myanmar',
  'tibetan',
]);

/**
 * Approximate number of Latin letters that spell the sound of one character; 1 if absent.
 * Unweighted, a Latin brand name outnumbers a short Chinese or Arabic sentence.
 */
const CHARACTER_WEIGHTS: Partial<Record<WritingSystem, number>> = {
  han: 3,
  hangul: 2.5,
  kana: 2,
  arabic: 1.7,
  hebrew: 1.7,
};

const SAMPLE_SLICE_COUNT = 31;
const SAMPLE_SLICE_LENGTH = 48;

/** A link, a part of one, or a handle. These are Latin in every language, so each counts as one letter. */
const ADDRESS_PATTERN = /(?:https?:|www\.|[@#/])[!-~]*[a-z]/gi;

function classifyCharacter(character: string): WritingSystem | null {
  const isWordCharacter =
    LETTER_PATTERN.test(character) || COMBINING_MARK_PATTERN.test(character);
  if (!isWordCharacter) {
    return null;
  }
  return (
    WRITING_SYSTEMS.find(writingSystem =>
      WRITING_SYSTEM_PATTERNS[writingSystem].test(character),
    ) ?? null
  );
}

const getCharacterWritingSystem = memoizeFunction(classifyCharacter);

/** Returns short text whole, and evenly spaced slices of long text. */
function sampleText(text: string): string {
  if (text.length <= SAMPLE_SLICE_COUNT * SAMPLE_SLICE_LENGTH) {
    return text;
  }
  const stride = text.length / SAMPLE_SLICE_COUNT;
  return Array.from({ length: SAMPLE_SLICE_COUNT }, (_, sliceIndex) => {
    const startIndex = Math.floor(sliceIndex * stride);
    return text.slice(startIndex, startIndex + SAMPLE_SLICE_LENGTH);
  }).join(' ');
}

/**
 * Counts the letters and vowel signs of each writing system that occurs in `text`.
 * Above about 1,500 characters, the counts are those of an evenly spaced sample.
 */
export function countWritingSystems(text: string): Map<WritingSystem, number> {
  const counts = new Map<WritingSystem, number>();
  const sample = sampleText(text)
    .normalize('NFKC')
    .replace(ADDRESS_PATTERN, 'x');
  for (const character of sample) {
    const writingSystem = getCharacterWritingSystem(character);
    if (writingSystem !== null) {
      counts.set(writingSystem, (counts.get(writingSystem) ?? 0) + 1);
    }
  }
  return counts;
}

/** Returns null when `text` has no letter of a known writing system. */
export function getDominantWritingSystem(text: string): WritingSystem | null {
  let dominantSystem: WritingSystem | null = null;
  let maxWeight = 0;
  for (const [writingSystem, count] of countWritingSystems(text)) {
    const weight = count * (CHARACTER_WEIGHTS[writingSystem] ?? 1);
    if (weight > maxWeight) {
      dominantSystem = writingSystem;
      maxWeight = weight;
    }
  }
  return dominantSystem;
}

/** Follows the dominant writing system, not the first letter. */
export function getTextDirection(text: string): TextDirection {
  const writingSystem = getDominantWritingSystem(text);
  return writingSystem === 'arabic' || writingSystem === 'hebrew'
    ? 'rtl'
    : 'ltr';
}

export function hasWordSpacing(text: string): boolean {
  const writingSystem = getDominantWritingSystem(text);
  return writingSystem === null || !UNSPACED_WRITING_SYSTEMS.has(writingSystem);
}
