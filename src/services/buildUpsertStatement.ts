import type { SqlStatement, SqlValue } from '../types/database';

/**
 * Builds a statement that inserts `row`, or updates the row that has the same `id`.
 * `tableName` and the keys of `row` become SQL, so they must not come from user input.
 */
export function buildUpsertStatement(
  tableName: string,
  row: { id: SqlValue } & Record<string, SqlValue>,
): SqlStatement {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const assignments = columns.map(column => `${column} = excluded.${column}`);
  return {
    sql: `INSERT INTO ${tableName} (${columns.join(', ')})
      VALUES (${placeholders.join(', ')})
      ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    parameters: Object.values(row),
  };
}
