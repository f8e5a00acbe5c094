import type {
  Database as WasmConnection,
  PreparedStatement,
} from '@sqlite.org/sqlite-wasm';
import type {
  Database,
  SqlStatement,
  SqlValue,
} from '../../src/types/database';

const READ_STATEMENT = /^\s*(SELECT |WITH |PRAGMA \w+$)/i;

const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

function readColumn(
  statement: PreparedStatement,
  columnIndex: number,
): unknown {
  const value = statement.get(columnIndex);
  if (typeof value !== 'string') {
    return value;
  }
  // sqlite-wasm drops a leading U+FEFF when it decodes text; the phone's driver keeps it.
  const bytes = statement.getBlob(columnIndex);
  const hasByteOrderMark = UTF8_BYTE_ORDER_MARK.every(
    (byte, index) => bytes?.[index] === byte,
  );
  const [textBeforeNull] = value.split('\0', 1);
  return hasByteOrderMark ? `\uFEFF${textBeforeNull}` : textBeforeNull;
}

/**
 * Real SQLite with the restrictions of react-native-nitro-sqlite: only the first statement of a
 * string runs, an `undefined` parameter or an empty batch throws, and text ends at U+0000 on
 * read. Both builds of SQLite reject double-quoted string literals.
 */
export class WasmDatabase implements Database {
  failOpen = false;
  failReads = false;
  failWrites = false;

  constructor(private readonly connection: WasmConnection) {}

  async openConnection(): Promise<void> {
    if (this.failOpen) {
      throw new Error('SQLITE_CANTOPEN: unable to open database file');
    }
  }

  async executeQuery<Row>(
    sql: string,
    parameters?: SqlValue[],
  ): Promise<Row[]> {
    return this.runStatement({ sql, parameters }) as Row[];
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    if (statements.length === 0) {
      throw new Error('No SQL batch commands provided');
    }
    this.connection.transaction(() => {
      statements.forEach(statement => this.runStatement(statement));
    });
  }

  private runStatement({ sql, parameters = [] }: SqlStatement): unknown[] {
    this.throwIfFailing(sql);
    if (parameters.some(parameter => parameter === undefined)) {
      throw new TypeError(`A parameter is undefined in: ${sql}`);
    }
    const statement = this.connection.prepare(sql);
    try {
      if (parameters.length > 0) {
        statement.bind(parameters);
      }
      const columnNames =
        statement.columnCount > 0 ? statement.getColumnNames() : [];
      const rows = [];
      while (statement.step()) {
        // Built here because under Jest the library's own objects belong to another realm.
        const row: Record<string, unknown> = {};
        columnNames.forEach((columnName, columnIndex) => {
          row[columnName] = readColumn(statement, columnIndex);
        });
        rows.push(row);
      }
      return rows;
    } finally {
      statement.finalize();
    }
  }

  private throwIfFailing(sql: string): void {
    const isRead = READ_STATEMENT.test(sql);
    if (isRead && this.failReads) {
      throw new Error('SQLITE_IOERR: disk I/O error');
    }
    if (!isRead && this.failWrites) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
  }
}
