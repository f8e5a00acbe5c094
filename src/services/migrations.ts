import type { Database } from '../types/database';

export interface Migration {
  /** The value of `PRAGMA user_version` after this migration. */
  version: number;
  statements: string[];
}

/** In ascending order. Never edit a released migration: append a new one. */
export const MIGRATIONS: Migration[] = [
  {
    version: 1,
    statements: [
      `CREATE TABLE scripts (
        row_id INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        custom_title TEXT,
        auto_title TEXT NOT NULL,
        preview TEXT NOT NULL,
        text_direction TEXT NOT NULL,
        word_count INTEGER NOT NULL,
        reading_time_ms INTEGER NOT NULL,
        language TEXT,
        created_at INTEGER NOT NULL,
        updated_at INTEGER NOT NULL,
        last_scroll_offset REAL NOT NULL,
        body_revision INTEGER NOT NULL,
        body_length INTEGER NOT NULL
      ) STRICT`,
      // A table of their own, so that listing and saving a reading position touch no body.
      `CREATE TABLE script_bodies (
        row_id INTEGER PRIMARY KEY,
        body TEXT NOT NULL
      ) STRICT`,
      // The text arrives normalized; the ascii tokenizer only splits it at ASCII separators.
      `CREATE VIRTUAL TABLE script_index USING fts5(
        title, body, tokenize = 'ascii', prefix = '1 2 3'
      )`,
    ],
  },
  {
    version: 2,
    statements: [
      `CREATE TABLE overlay_settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        speed REAL NOT NULL,
        font_size INTEGER NOT NULL,
        line_spacing REAL NOT NULL,
        opacity REAL NOT NULL,
        countdown_seconds INTEGER NOT NULL,
        mirrored INTEGER NOT NULL,
        text_rotation INTEGER NOT NULL,
        adjust_panel_open INTEGER NOT NULL,
        portrait_x INTEGER,
        portrait_y INTEGER,
        portrait_width INTEGER,
        portrait_height INTEGER,
        landscape_x INTEGER,
        landscape_y INTEGER,
        landscape_width INTEGER,
        landscape_height INTEGER,
        last_script_id TEXT
      )`,
      `CREATE TABLE voice_settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        pitch REAL NOT NULL,
        rate REAL NOT NULL,
        voice_overrides TEXT NOT NULL CHECK (json_type(voice_overrides) = 'object')
      )`,
      `CREATE TABLE app_preferences (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        sort_order TEXT NOT NULL,
        theme_mode TEXT NOT NULL,
        last_opened_script_id TEXT
      )`,
    ],
  },
];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database schema version ${storedVersion} is newer than supported version ${supportedVersion}.`,
    );
    this.name = 'NewerSchemaError';
  }
}

/**
 * Applies each pending migration, with its version number, in one transaction.
 * Rejects with `NewerSchemaError`, before any write, if a newer app created the database.
 */
export async function migrateDatabase(
  database: Database,
  migrations: Migration[] = MIGRATIONS,
): Promise<void> {
  const [{ user_version: storedVersion }] = await database.executeQuery<{
    user_version: number;
  }>('PRAGMA user_version');
  const supportedVersion = migrations[migrations.length - 1].version;
  if (storedVersion > supportedVersion) {
    throw new NewerSchemaError(storedVersion, supportedVersion);
  }
  for (const { version, statements } of migrations) {
    if (version > storedVersion) {
      await database.executeBatch([
        ...statements.map(sql => ({ sql })),
        { sql: `PRAGMA user_version = ${version}` },
      ]);
    }
  }
}
