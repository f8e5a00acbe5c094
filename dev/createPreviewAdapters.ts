import initializeSqlite from '@sqlite.org/sqlite-wasm';
import type { Adapters } from '../src/types/adapters';
import { FakeAppLifecycle } from '../test/fakes/FakeAppLifecycle';
import { FakeAppWindow } from '../test/fakes/FakeAppWindow';
import { FakeAudioExporter } from '../test/fakes/FakeAudioExporter';
import { FakeLinkOpener } from '../test/fakes/FakeLinkOpener';
import { WasmDatabase } from '../test/fakes/WasmDatabase';
import { BrowserClipboard } from './BrowserClipboard';
import { BrowserFileStorage } from './BrowserFileStorage';
import { BrowserOverlayHost } from './BrowserOverlayHost';
import { BrowserPermissions } from './BrowserPermissions';
import { BrowserPrinter } from './BrowserPrinter';
import { BrowserSpeechEngine } from './BrowserSpeechEngine';
import type { SystemPrompts } from './system/SystemPrompts';

export type PreviewAdapters = Awaited<ReturnType<typeof createPreviewAdapters>>;

// On the main thread SQLite always warns that OPFS is unavailable; the preview uses localStorage.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
const sqlitePromise = initializeSqlite();

/** For scenarios that damage the database. */
export async function createTemporaryDatabase(): Promise<WasmDatabase> {
  const sqlite = await sqlitePromise;
  return new WasmDatabase(new sqlite.oo1.DB(':memory:'));
}

export async function createPreviewAdapters(prompts: SystemPrompts) {
  const sqlite = await sqlitePromise;
  const fileStorage = new BrowserFileStorage();
  const lifecycle = new FakeAppLifecycle();
  window.addEventListener('pagehide', () => lifecycle.setForeground(false));

  return {
    appWindow: new FakeAppWindow(),
    audioExporter: new FakeAudioExporter(fileStorage),
    clipboard: new BrowserClipboard(),
    database: new WasmDatabase(new sqlite.oo1.JsStorageDb('local')),
    deviceLocale: navigator.language,
    fileStorage,
    lifecycle,
    linkOpener: new FakeLinkOpener(),
    overlayHost: new BrowserOverlayHost(lifecycle, prompts),
    permissions: new BrowserPermissions(prompts),
    printer: new BrowserPrinter(),
    speechEngine: new BrowserSpeechEngine(lifecycle),
  } satisfies Adapters;
}
