import {
  MIGRATIONS,
  NewerSchemaError,
  migrateDatabase,
} from '../../src/services/migrations';
import { ScriptRepository } from '../../src/services/ScriptRepository';
import { createTestDatabase } from '../../test/createTestDatabase';

const LATEST_VERSION = MIGRATIONS.length;

async function readSchema(database) {
  const [{ user_version }] = await database.executeQuery('PRAGMA user_version');
  const rows = await database.executeQuery('SELECT name FROM sqlite_schema');
  return { version: user_version, names: rows.map(row => row.name) };
}

test('versions are consecutive from 1', () => {
  expect(MIGRATIONS.map(({ version }) => version)).toEqual(
    MIGRATIONS.map((_, index) => index + 1),
  );
});

test('a new database reaches the latest version', async () => {
  const database = await createTestDatabase();

  await migrateDatabase(database);

  expect((await readSchema(database)).version).toBe(LATEST_VERSION);
});

test('an upgrade keeps the scripts of an older database', async () => {
  const database = await createTestDatabase();
  await migrateDatabase(database, MIGRATIONS.slice(0, 1));
  const repository = new ScriptRepository(database);
  const script = await repository.createScript('Keep me');

  await migrateDatabase(database);

  expect(await repository.getScript(script.id)).toEqual(script);
});

test('an up-to-date database opens on a full disk', async () => {
  const database = await createTestDatabase();
  await migrateDatabase(database);
  database.failWrites = true;

  await expect(migrateDatabase(database)).resolves.toBeUndefined();
});

test('a failed migration leaves the previous version intact', async () => {
  const database = await createTestDatabase();
  const migrations = [
    { version: 1, statements: ['CREATE TABLE first (value)'] },
    { version: 2, statements: ['CREATE TABLE second (value)', 'INVALID'] },
  ];

  await expect(migrateDatabase(database, migrations)).rejects.toMatchObject({
    message: expect.stringContaining('syntax error'),
  });

  expect(await readSchema(database)).toEqual({ version: 1, names: ['first'] });
});

test('a database from a newer version is refused and not changed', async () => {
  const database = await createTestDatabase();
  await database.executeQuery('CREATE TABLE newer (value)');
  await database.executeQuery(`PRAGMA user_version = ${LATEST_VERSION + 1}`);

  await expect(migrateDatabase(database)).rejects.toThrow(NewerSchemaError);

  expect(await readSchema(database)).toEqual({
    version: LATEST_VERSION + 1,
    names: ['newer'],
  });
});
