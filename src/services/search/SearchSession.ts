import type { LibraryItem, SearchMatch } from '../../types/library';
import { Store } from '../../utils/Store';
import type { ScriptRepository } from '../ScriptRepository';

/** More than one screenful of cards. */
export const SEARCH_PAGE_SIZE = 10;

export interface SearchResults {
  query: string;
  matchCount: number;
  items: LibraryItem[];
  /** The matches after `items`, which later pages load. */
  remainingMatches: SearchMatch[];
}

export interface SearchState {
  /** Null for an empty query. Earlier results stay until the next ones are ready. */
  results: SearchResults | null;
  hasFailed: boolean;
}

const IDLE_STATE: SearchState = { results: null, hasFailed: false };

/** The paged results of one search field. Only the latest request changes the state. */
export class SearchSession extends Store<SearchState> {
  private latestRequestId = 0;
  private isLoading = false;

  constructor(private readonly scripts: ScriptRepository) {
    super(IDLE_STATE);
  }

  /** Repeating the current query reloads as many items as are loaded, to keep the scroll position. */
  async runSearch(query: string): Promise<void> {
    if (query === '') {
      this.latestRequestId++;
      this.setState(IDLE_STATE);
      return;
    }
    const { results } = this.getState();
    const loadedCount = results?.query === query ? results.items.length : 0;
    await this.runRequest(async () => {
      const matches = await this.scripts.searchScripts(query);
      return this.appendItems(
        {
          query,
          matchCount: matches.length,
          items: [],
          remainingMatches: matches,
        },
        Math.max(loadedCount, SEARCH_PAGE_SIZE),
      );
    });
  }

  async loadNextPage(): Promise<void> {
    const { results } = this.getState();
    if (!this.isLoading && results && results.remainingMatches.length > 0) {
      await this.runRequest(() => this.appendItems(results, SEARCH_PAGE_SIZE));
    }
  }

  private async appendItems(
    results: SearchResults,
    itemCount: number,
  ): Promise<SearchResults> {
    const { query, items, remainingMatches } = results;
    const nextItems = await this.scripts.getSearchResults(
      query,
      remainingMatches.slice(0, itemCount),
    );
    return {
      ...results,
      items: [...items, ...nextItems],
      remainingMatches: remainingMatches.slice(itemCount),
    };
  }

  private async runRequest(
    readResults: () => Promise<SearchResults>,
  ): Promise<void> {
    const requestId = ++this.latestRequestId;
    this.isLoading = true;
    const state = await readResults().then(
      results => ({ results, hasFailed: false }),
      () => ({ results: null, hasFailed: true }),
    );
    if (requestId === this.latestRequestId) {
      this.isLoading = false;
      this.setState(state);
    }
  }
}
