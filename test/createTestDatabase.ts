import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { WasmDatabase } from './fakes/WasmDatabase';

let sqlitePromise: Promise<Sqlite3Static> | undefined;

/** Uses Node's own `require`: Jest's cannot load an ES module that reads `import.meta`. */
function loadSqlite(): Promise<Sqlite3Static> {
  const { createRequire } = process.getBuiltinModule('node:module');
  return createRequire(__filename)('@sqlite.org/sqlite-wasm').default();
}

/** Returns an empty in-memory database with no migration applied. */
export async function createTestDatabase(): Promise<WasmDatabase> {
  sqlitePromise ??= loadSqlite();
  const sqlite = await sqlitePromise;
  return new WasmDatabase(new sqlite.oo1.DB(':memory:'));
}
