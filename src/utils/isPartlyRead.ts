import type { Script } from '../types/script';

export function isPartlyRead({
  lastScrollOffset,
}: Pick<Script, 'lastScrollOffset'>): boolean {
  return lastScrollOffset > 0 && lastScrollOffset < 1;
}
