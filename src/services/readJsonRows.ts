import type { Database, SqlValue } from '../types/database';

/**
 * Runs a query whose only value, named `json`, is a JSON array. For thousands of rows, parsing
 * one string is several times faster than the driver's conversion of each cell.
 */
export async function readJsonRows<Row>(
  database: Database,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row[]> {
  const [{ json }] = await database.executeQuery<{ json: string }>(
    sql,
    parameters,
  );
  return JSON.parse(json);
}
