import { useEffect, useMemo } from 'react';
import { SearchSession } from '../services/search/SearchSession';
import type { SearchState } from '../services/search/SearchSession';
import type { ScriptSummary } from '../types/library';
import { useServices } from './useServices';
import { useStore } from './useStore';

interface ScriptSearch extends SearchState {
  loadNextPage: () => void;
}

/** Searches for `query`, and again whenever `summaries` changes. */
export function useScriptSearch(
  query: string,
  summaries: ScriptSummary[] | null,
): ScriptSearch {
  const { scripts } = useServices();
  const session = useMemo(() => new SearchSession(scripts), [scripts]);

  useEffect(() => {
    session.runSearch(query);
  }, [session, query, summaries]);

  return { ...useStore(session), loadNextPage: () => session.loadNextPage() };
}
