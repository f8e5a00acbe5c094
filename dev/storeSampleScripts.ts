import { migrateDatabase } from '../src/services/migrations';
import { ScriptRepository } from '../src/services/ScriptRepository';
import type { Database } from '../src/types/database';
import { SAMPLE_SCRIPTS } from './sampleScripts';

const STORAGE_KEY = 'hasSampleScripts';
const HOUR_MS = 3_600_000;

/** Adds the samples once per install, so that edits and deletions survive a reload. */
export async function storeSampleScripts(database: Database): Promise<void> {
  if (localStorage.getItem(STORAGE_KEY)) {
    return;
  }
  await migrateDatabase(database);
  const scripts = new ScriptRepository(database);
  for (const { customTitle = null, ageHours, paragraphs } of SAMPLE_SCRIPTS) {
    const script = await scripts.createScript(paragraphs.join('\n\n'), {
      customTitle,
    });
    const timestamp = Date.now() - ageHours * HOUR_MS;
    await scripts.restoreScript({
      ...script,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
  }
  localStorage.setItem(STORAGE_KEY, 'true');
}
