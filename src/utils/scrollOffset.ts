import type { Script } from '../types/script';

export function isPartlyRead({
  lastScrollOffset,
}: Pick<Script, 'lastScrollOffset'>): boolean {
  return lastScrollOffset > 0 && lastScrollOffset < 1;
}

/** Converts `lastScrollOffset` back to the character index that it was computed from. */
export function getSavedCharacterIndex({
  body,
  lastScrollOffset,
}: Pick<Script, 'body' | 'lastScrollOffset'>): number {
  return Math.round(lastScrollOffset * body.length);
}
