import { useCallback, useEffect, useState } from 'react';
import type { ScriptSummary } from '../types/library';
import { isPartlyRead } from '../utils/scrollOffset';
import { useServices } from './useServices';

interface ScriptList {
  /** Null until the first read succeeds. Each read produces a new array. */
  summaries: ScriptSummary[] | null;
  hasFailed: boolean;
  /** Resolves to whether the read succeeded. */
  loadSummaries: () => Promise<boolean>;
}

/** The overlay saves a position every 2 s; only one that changes a card makes a new array. */
function applyScrollOffset(
  summaries: ScriptSummary[],
  scriptId: string,
  lastScrollOffset: number,
): ScriptSummary[] {
  const target = summaries.find(summary => summary.id === scriptId);
  if (!target || isPartlyRead(target) === isPartlyRead({ lastScrollOffset })) {
    return summaries;
  }
  return summaries.map(summary =>
    summary === target ? { ...summary, lastScrollOffset } : summary,
  );
}

/** Reads the list on gaining focus and keeps it current until focus is lost. */
export function useScriptList(isFocused: boolean): ScriptList {
  const { scripts, lifecycle } = useServices();
  const [summaries, setSummaries] = useState<ScriptSummary[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const loadSummaries = useCallback(async () => {
    try {
      setSummaries(await scripts.listScripts());
      setHasFailed(false);
      return true;
    } catch {
      setHasFailed(true);
      return false;
    }
  }, [scripts]);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    loadSummaries();
    const unsubscribeScripts = scripts.subscribe(event => {
      if (event.type === 'positionSaved') {
        const { scriptId, lastScrollOffset } = event;
        setSummaries(
          current =>
            current && applyScrollOffset(current, scriptId, lastScrollOffset),
        );
      } else {
        loadSummaries();
      }
    });
    // "Today" and "Yesterday" go out of date while the app is in the background.
    const unsubscribeLifecycle = lifecycle.subscribe(isForeground => {
      if (isForeground) {
        loadSummaries();
      }
    });
    return () => {
      unsubscribeScripts();
      unsubscribeLifecycle();
    };
  }, [isFocused, lifecycle, loadSummaries, scripts]);

  return { summaries, hasFailed, loadSummaries };
}
