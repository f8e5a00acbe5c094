import { DraftManager } from '../src/services/DraftManager';
import { PreferencesRepository } from '../src/services/PreferencesRepository';
import { ScriptRepository } from '../src/services/ScriptRepository';
import { ToastStore } from '../src/services/ToastStore';
import { createMigratedDatabase } from './createTestRepository';
import { FakeAppLifecycle } from './fakes/FakeAppLifecycle';

/** Opens a draft on real SQLite: of a script with `storedBody`, or else of a new script. */
export async function createDraftFixture(storedBody?: string) {
  const database = await createMigratedDatabase();
  const lifecycle = new FakeAppLifecycle();
  const toasts = new ToastStore();
  const scripts = new ScriptRepository(database);
  const preferences = new PreferencesRepository(database, toasts);
  await preferences.loadPreferences();
  const drafts = new DraftManager({ scripts, preferences, lifecycle, toasts });

  const script = storedBody ? await scripts.createScript(storedBody) : null;
  const draft = drafts.openDraft(script?.id ?? null);
  await drafts.loadDraft(draft);

  async function readStoredBodies() {
    const summaries = await scripts.listScripts();
    return Promise.all(
      summaries.map(async ({ id }) => (await scripts.getScript(id))?.body),
    );
  }

  return {
    database,
    draft,
    drafts,
    lifecycle,
    preferences,
    readStoredBodies,
    script,
    scripts,
    toasts,
  };
}
