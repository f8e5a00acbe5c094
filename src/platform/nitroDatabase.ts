import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import type { NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { Database, SqlValue } from '../types/database';

const DATABASE_NAME = 'glidecue.sqlite';

/** The native connection outlives a JavaScript reload and must be closed before it reopens. */
function openNativeConnection(): NitroSQLiteConnection {
  try {
    return open({ name: DATABASE_NAME });
  } catch (error) {
    if (!String(error).includes('already open')) {
      throw error;
    }
    NitroSQLite.native.close(DATABASE_NAME);
    return open({ name: DATABASE_NAME });
  }
}

/**
 * Uses only `executeAsync` and `executeBatchAsync`: the synchronous calls throw while
 * asynchronous work is queued, and `transaction` skips ROLLBACK when COMMIT fails.
 */
export function createNitroDatabase(): Database {
  let connection: NitroSQLiteConnection | null = null;

  function getConnection(): NitroSQLiteConnection {
    if (connection === null) {
      throw new Error(`Database ${DATABASE_NAME} is not open.`);
    }
    return connection;
  }

  return {
    async openConnection() {
      connection ??= openNativeConnection();
      // Large statements spill to a temporary file by default, and Android has no writable /tmp.
      await connection.executeAsync('PRAGMA temp_store = MEMORY');
    },

    async executeQuery<Row>(sql: string, parameters?: SqlValue[]) {
      const result = await getConnection().executeAsync(sql, parameters);
      return result.rows._array as Row[];
    },

    async executeBatch(statements) {
      await getConnection().executeBatchAsync(
        statements.map(({ sql, parameters }) => ({
          query: sql,
          // `params` may also be a list of parameter lists, which makes [] ambiguous.
          params: parameters?.length ? parameters : undefined,
        })),
      );
    },
  };
}
