export type SqlValue = string | number | null;

export interface SqlStatement {
  /** Exactly one statement. */
  sql: string;
  parameters?: SqlValue[];
}

export interface Database {
  /** Opens the connection. May be called again after a failed start-up. */
  openConnection(): Promise<void>;
  /** Runs one statement and resolves to its rows. */
  executeQuery<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs a non-empty list of statements in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
