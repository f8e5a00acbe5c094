import type { Database, SqlStatement } from '../../types/database';
import type {
  LibraryItem,
  ScriptSummary,
  SearchMatch,
} from '../../types/library';
import type { Script } from '../../types/script';
import { getDisplayTitle } from '../../utils/scriptText';
import { removeTitleLine } from '../derivePreview';
import { readJsonRows } from '../readJsonRows';
import {
  ROW_ID_SUBQUERY,
  SELECT_SUMMARIES_WITH_BODIES,
} from '../scriptStatements';
import { findHighlights } from './findHighlights';
import { findPassage } from './findPassage';
import { IndexTextBuilder, buildIndexText } from './IndexTextBuilder';
import { buildMatchExpression, parseSearchQuery } from './searchQuery';
import type { SearchTerm } from './searchQuery';

/**
 * bm25 saturates with term frequency. A weight above the token count of the longest script
 * makes one occurrence in a title outrank any number of occurrences in a body.
 */
const TITLE_WEIGHT = 1_000_000;

/** MATERIALIZED, because bm25 cannot be called from an aggregate. */
const SELECT_MATCHING_IDS_AS_JSON = `WITH matches AS MATERIALIZED (
    SELECT rowid AS row_id, bm25(script_index, ${TITLE_WEIGHT}, 1) AS score
    FROM script_index WHERE script_index MATCH ?
  )
  SELECT json_group_array(id ORDER BY score, updated_at DESC) AS json
  FROM matches JOIN scripts USING (row_id)`;

interface ResultRow extends ScriptSummary {
  body: string;
  indexText: string;
}

function buildResult(
  { body, indexText, ...summary }: ResultRow,
  terms: SearchTerm[],
): LibraryItem {
  const title = getDisplayTitle(summary);
  const passage =
    findPassage(removeTitleLine(body, title), indexText, terms) ??
    summary.preview;
  const excerpt = {
    title: { text: title, highlights: findHighlights(title, terms) },
    passage: { text: passage, highlights: findHighlights(passage, terms) },
  };
  return { ...summary, excerpt };
}

/** The FTS5 index over the displayed title and the body of each script. */
export class SearchIndex {
  private readonly textBuilder = new IndexTextBuilder();

  constructor(private readonly database: Database) {}

  /** The statement belongs in the transaction that writes the script's row, after that write. */
  buildUpsert(script: Script): SqlStatement {
    return {
      sql: `INSERT OR REPLACE INTO script_index (rowid, title, body)
        VALUES (${ROW_ID_SUBQUERY}, ?, ?)`,
      parameters: [
        script.id,
        buildIndexText(getDisplayTitle(script)),
        this.textBuilder.buildBodyText(script.body),
      ],
    };
  }

  async findMatches(query: string): Promise<SearchMatch[]> {
    const terms = parseSearchQuery(query);
    if (terms.length === 0) {
      return [];
    }
    const ids = await readJsonRows<string>(
      this.database,
      SELECT_MATCHING_IDS_AS_JSON,
      [buildMatchExpression(terms)],
    );
    return ids.map(id => ({ id }));
  }

  async readResults(
    query: string,
    matches: SearchMatch[],
  ): Promise<LibraryItem[]> {
    const terms = parseSearchQuery(query);
    const rows = await this.database.executeQuery<ResultRow>(
      SELECT_SUMMARIES_WITH_BODIES,
      [JSON.stringify(matches.map(match => match.id))],
    );
    return rows.map(row => buildResult(row, terms));
  }
}
