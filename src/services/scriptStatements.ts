import type { SqlStatement } from '../types/database';
import type { ScriptSummary, StoredScript } from '../types/library';
import { getDisplayTitle } from '../utils/scriptText';
import { getTextDirection } from '../utils/writingSystem';
import { buildUpsertStatement } from './buildUpsertStatement';
import { derivePreview } from './derivePreview';

const COMMON_COLUMNS = {
  id: 'id',
  customTitle: 'custom_title',
  autoTitle: 'auto_title',
  wordCount: 'word_count',
  readingTimeMs: 'reading_time_ms',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
  lastScrollOffset: 'last_scroll_offset',
};

const SUMMARY_COLUMNS: Record<keyof ScriptSummary, string> = {
  ...COMMON_COLUMNS,
  preview: 'preview',
  textDirection: 'text_direction',
};

const SCRIPT_COLUMNS: Record<keyof StoredScript, string> = {
  ...COMMON_COLUMNS,
  body: 'body',
  bodyRevision: 'body_revision',
  language: 'language',
};

function buildSelectList(columnByField: Record<string, string>): string {
  return Object.entries(columnByField)
    .map(([field, column]) => `${column} AS ${field}`)
    .join(', ');
}

function buildJsonObject(columnByField: Record<string, string>): string {
  const pairs = Object.entries(columnByField).map(
    ([field, column]) => `'${field}', ${column}`,
  );
  return `json_object(${pairs.join(', ')})`;
}

/** The key that `scripts`, `script_bodies` and `script_index` share. Parameter: script id. */
export const ROW_ID_SUBQUERY = '(SELECT row_id FROM scripts WHERE id = ?)';

/** Unordered: SQLite's sorter would copy every object, which triples the time. */
export const SELECT_SUMMARIES_AS_JSON = `SELECT json_group_array(${buildJsonObject(SUMMARY_COLUMNS)})
  AS json FROM scripts`;

/** Parameter: a JSON array of script ids, whose order the rows keep. */
export const SELECT_SUMMARIES_WITH_BODIES = `SELECT ${buildSelectList(SUMMARY_COLUMNS)}, body,
    (SELECT body FROM script_index WHERE rowid = scripts.row_id) AS indexText
  FROM (SELECT key AS position, value AS id FROM json_each(?))
  JOIN scripts USING (id) JOIN script_bodies USING (row_id)
  ORDER BY position`;

/** Parameter: script id. */
export const SELECT_SCRIPT = `SELECT ${buildSelectList(SCRIPT_COLUMNS)}
  FROM scripts JOIN script_bodies USING (row_id) WHERE id = ?`;

/** A version 4 UUID. Hermes has no `crypto`; SQLite seeds its generator from the system. */
export const SELECT_UUID = `SELECT lower(
  hex(randomblob(4)) || '-' || hex(randomblob(2)) || '-4' || substr(hex(randomblob(2)), 2) ||
  '-' || substr('89ab', 1 + (random() & 3), 1) || substr(hex(randomblob(2)), 2) ||
  '-' || hex(randomblob(6))
) AS id`;

/**
 * Parameters: character index, script id, body revision.
 * The driver binds a whole number as INTEGER, so without the cast the division truncates.
 */
export const UPDATE_READING_POSITION = `UPDATE scripts
  SET last_scroll_offset = min(1, max(0, CAST(? AS REAL) / max(1, body_length)))
  WHERE id = ? AND body_revision = ?
  RETURNING last_scroll_offset AS lastScrollOffset`;

export function buildRowUpsert(script: StoredScript): SqlStatement {
  return buildUpsertStatement('scripts', {
    id: script.id,
    custom_title: script.customTitle,
    auto_title: script.autoTitle,
    preview: derivePreview(script.body, getDisplayTitle(script)),
    text_direction: getTextDirection(script.body),
    word_count: script.wordCount,
    reading_time_ms: script.readingTimeMs,
    language: script.language,
    created_at: script.createdAt,
    updated_at: script.updatedAt,
    last_scroll_offset: script.lastScrollOffset,
    body_revision: script.bodyRevision,
    body_length: script.body.length,
  });
}

export function buildBodyUpsert(script: StoredScript): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO script_bodies (row_id, body) VALUES (${ROW_ID_SUBQUERY}, ?)`,
    parameters: [script.id, script.body],
  };
}

export function buildDeleteStatements(scriptId: string): SqlStatement[] {
  return [
    `DELETE FROM script_index WHERE rowid = ${ROW_ID_SUBQUERY}`,
    `DELETE FROM script_bodies WHERE row_id = ${ROW_ID_SUBQUERY}`,
    'DELETE FROM scripts WHERE id = ?',
  ].map(sql => ({ sql, parameters: [scriptId] }));
}
