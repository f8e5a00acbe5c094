import type { ScriptSummary } from '../types/library';
import type { SortOrder } from '../types/preferences';
import { getDisplayTitle } from './scriptText';

type Comparator = (first: ScriptSummary, second: ScriptSummary) => number;

/** Uses the device locale. `numeric` puts "Take 2" before "Take 10". */
const titleCollator = new Intl.Collator(undefined, { numeric: true });

const COMPARATORS: Record<SortOrder, Comparator> = {
  newest: (first, second) => second.updatedAt - first.updatedAt,
  oldest: (first, second) => first.createdAt - second.createdAt,
  title: (first, second) =>
    titleCollator.compare(getDisplayTitle(first), getDisplayTitle(second)),
};

/** Returns a sorted copy. Scripts that compare equal keep their order. */
export function sortScripts(
  scripts: ScriptSummary[],
  sortOrder: SortOrder,
): ScriptSummary[] {
  return [...scripts].sort(COMPARATORS[sortOrder]);
}
