import { migrateDatabase } from '../../src/services/migrations';
import { ScriptRepository } from '../../src/services/ScriptRepository';
import { createTestDatabase } from '../../test/createTestDatabase';

/** The library's native object, over real SQLite. Its JavaScript layer runs unchanged. */
class FakeNativeSqlite {
  isOpen = false;

  constructor(readonly storage) {}

  init() {}

  open(name) {
    if (this.storage.failOpen) {
      throw new Error('unable to open database file');
    }
    if (this.isOpen) {
      throw new Error(`Database ${name} is already open.`);
    }
    this.isOpen = true;
  }

  close(name) {
    if (!this.isOpen) {
      throw new Error(`${name} is not open`);
    }
    this.isOpen = false;
  }

  async executeAsync(_name, query, params) {
    return { results: await this.storage.executeQuery(query, params) };
  }

  executeBatchAsync(_name, commands) {
    return this.storage.executeBatch(
      commands.map(({ query, params }) => ({ sql: query, parameters: params })),
    );
  }
}

let mockNativeSqlite;

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNativeSqlite },
}));

/** Loads the adapter and the library afresh, as a JavaScript reload does. */
function loadDatabase() {
  jest.resetModules();
  return require('../../src/platform/nitroDatabase').createNitroDatabase();
}

async function openDatabase() {
  const database = loadDatabase();
  await database.openConnection();
  return database;
}

async function expectUsable(database) {
  expect(await database.executeQuery('SELECT ? AS value', [1])).toEqual([
    { value: 1 },
  ]);
}

beforeEach(async () => {
  mockNativeSqlite = new FakeNativeSqlite(await createTestDatabase());
});

test('a script is stored and found through the library', async () => {
  const database = await openDatabase();
  await migrateDatabase(database);
  const repository = new ScriptRepository(database);

  const { id } = await repository.createScript('Café opening');

  expect(await repository.searchScripts('cafe')).toEqual([{ id }]);
});

test('a query waits for a pending batch', async () => {
  const database = await openDatabase();

  database.executeBatch([
    { sql: 'CREATE TABLE items (value)' },
    { sql: 'INSERT INTO items VALUES (?)', parameters: ['first'] },
  ]);

  expect(await database.executeQuery('SELECT value FROM items')).toEqual([
    { value: 'first' },
  ]);
});

test('temporary data stays in memory', async () => {
  const database = await openDatabase();

  expect(await database.executeQuery('PRAGMA temp_store')).toEqual([
    { temp_store: 2 },
  ]);
});

test('a query before opening rejects', async () => {
  await expect(loadDatabase().executeQuery('SELECT 1')).rejects.toThrow(
    'is not open',
  );
});

test('opening twice keeps the connection', async () => {
  const database = await openDatabase();

  await database.openConnection();

  await expectUsable(database);
});

test('the database reopens after a JavaScript reload', async () => {
  await openDatabase();

  await expectUsable(await openDatabase());
});

test('a failed open reports its cause and can be retried', async () => {
  const database = loadDatabase();
  mockNativeSqlite.storage.failOpen = true;
  await expect(database.openConnection()).rejects.toThrow('unable to open');
  mockNativeSqlite.storage.failOpen = false;

  await database.openConnection();

  await expectUsable(database);
});
