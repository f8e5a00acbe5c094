import type { SqlStatement } from '../types/database';
import type { StoredScript } from '../types/library';
import { getDisplayTitle } from '../utils/scriptText';
import { getTextDirection } from '../utils/writingSystem';
import { buildUpsertStatement } from './buildUpsertStatement';
import { derivePreview } from './derivePreview';

const COMMON_COLUMNS = `id, custom_title AS customTitle, auto_title AS autoTitle,
  word_count AS wordCount, reading_time_ms AS readingTimeMs, created_at AS createdAt,
  updated_at AS updatedAt, last_scroll_offset AS lastScrollOffset`;

export const SUMMARY_COLUMNS = `${COMMON_COLUMNS}, preview, text_direction AS textDirection`;

/** The key that `scripts`, `script_bodies` and `script_index` share. Parameter: script id. */
export const ROW_ID_SUBQUERY = '(SELECT row_id FROM scripts WHERE id = ?)';

export const SELECT_SUMMARIES = `SELECT ${SUMMARY_COLUMNS} FROM scripts
  ORDER BY updated_at DESC, row_id DESC`;

/** Parameter: script id. */
export const SELECT_SCRIPT = `SELECT ${COMMON_COLUMNS}, body, language,
  body_revision AS bodyRevision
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
