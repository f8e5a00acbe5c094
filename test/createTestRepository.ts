import { migrateDatabase } from '../src/services/migrations';
import { ScriptRepository } from '../src/services/ScriptRepository';
import { createTestDatabase } from './createTestDatabase';
import type { WasmDatabase } from './fakes/WasmDatabase';

export async function createMigratedDatabase(): Promise<WasmDatabase> {
  const database = await createTestDatabase();
  await migrateDatabase(database);
  return database;
}

export async function createTestRepository(): Promise<ScriptRepository> {
  return new ScriptRepository(await createMigratedDatabase());
}
