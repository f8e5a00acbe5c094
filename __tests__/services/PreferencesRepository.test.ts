import { DEFAULT_PREFERENCES } from '../../src/constants/preferences';
import { PreferencesRepository } from '../../src/services/PreferencesRepository';
import { ToastStore } from '../../src/services/ToastStore';
import { createMigratedDatabase } from '../../test/createTestRepository';

let database;
let toasts;
let preferences;

async function loadRepository() {
  const repository = new PreferencesRepository(database, toasts);
  await repository.loadPreferences();
  return repository;
}

async function readStoredState() {
  return (await loadRepository()).getState();
}

beforeEach(async () => {
  database = await createMigratedDatabase();
  toasts = new ToastStore();
  preferences = await loadRepository();
});

test('a fresh install has the defaults', () => {
  expect(preferences.getState()).toEqual(DEFAULT_PREFERENCES);
});

test('every field survives a restart', async () => {
  const expected = {
    overlay: {
      speed: 2.35,
      fontSize: 40,
      lineSpacing: 2,
      opacity: 0.55,
      countdownSeconds: 0,
      mirrored: true,
      textRotation: 270,
      adjustPanelOpen: false,
      portraitFrame: { x: 0, y: 20, width: 300, height: 400 },
      landscapeFrame: { x: 50, y: 0, width: 500, height: 200 },
      lastScriptId: 'overlay-script',
    },
    voice: { pitch: 0.5, rate: 1.7, voiceOverrides: { ar: 'ar-"x\'-local' } },
    app: {
      sortOrder: 'title',
      themeMode: 'dark',
      lastOpenedScriptId: 'editor-script',
    },
  };

  await preferences.updateOverlaySettings(expected.overlay);
  await preferences.updateVoiceSettings(expected.voice);
  await preferences.updateAppPreferences(expected.app);

  expect(await readStoredState()).toEqual(expected);
});

test('a frame can be reset to null', async () => {
  await preferences.updateOverlaySettings({
    portraitFrame: { x: 1, y: 2, width: 300, height: 400 },
  });

  await preferences.updateOverlaySettings({ portraitFrame: null });

  expect((await readStoredState()).overlay.portraitFrame).toBeNull();
});

test('the state changes before the write finishes', () => {
  preferences.updateVoiceSettings({ pitch: 2 });

  expect(preferences.getState().voice.pitch).toBe(2);
});

test('an undefined field keeps its value', async () => {
  await preferences.updateOverlaySettings({ speed: undefined, fontSize: 30 });

  expect((await readStoredState()).overlay).toMatchObject({
    speed: 1,
    fontSize: 30,
  });
});

test('a burst of updates stores the last value in one write', async () => {
  const executeBatch = jest.spyOn(database, 'executeBatch');

  await Promise.all(
    [30, 32, 34].map(fontSize =>
      preferences.updateOverlaySettings({ fontSize }),
    ),
  );

  expect(executeBatch).toHaveBeenCalledTimes(1);
  expect((await readStoredState()).overlay.fontSize).toBe(34);
});

test('a failed write shows a toast', async () => {
  database.failWrites = true;

  await preferences.updateOverlaySettings({ fontSize: 40 });

  expect(toasts.getState().text).toMatch('Couldn’t save your settings');
});

test('a failed write keeps the state', async () => {
  database.failWrites = true;

  await preferences.updateOverlaySettings({ fontSize: 40 });

  expect(preferences.getState().overlay.fontSize).toBe(40);
});

test('a failed write of the last opened script shows no toast', async () => {
  database.failWrites = true;

  await preferences.setLastOpenedScriptId('script-id');

  expect(toasts.getState()).toBeNull();
});

test('the next write includes the change of a failed one', async () => {
  database.failWrites = true;
  await preferences.updateOverlaySettings({ fontSize: 40 });
  database.failWrites = false;

  await preferences.updateVoiceSettings({ rate: 2 });

  expect((await readStoredState()).overlay.fontSize).toBe(40);
});

test('after a failed load, an update does not overwrite the stored preferences', async () => {
  await preferences.updateOverlaySettings({ fontSize: 40 });
  const unloadedPreferences = new PreferencesRepository(database, toasts);
  database.failReads = true;
  await expect(unloadedPreferences.loadPreferences()).rejects.toThrow(
    'SQLITE_IOERR',
  );
  database.failReads = false;

  await unloadedPreferences.updateVoiceSettings({ rate: 2 });

  expect(await readStoredState()).toEqual(preferences.getState());
});
