import type { SettingRange } from '../types/overlay';

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the nearest step inside `range`, free of floating-point residue. */
export function snapToRange(value: number, range: SettingRange): number {
  'worklet';
  const stepCount = Math.round((value - range.min) / range.step);
  const snapped = Number((range.min + stepCount * range.step).toFixed(4));
  return clampValue(snapped, range.min, range.max);
}
