import { FakeOverlayHost } from '../dev/FakeOverlayHost';
import type { Adapters } from '../src/types/adapters';
import { createTestDatabase } from './createTestDatabase';
import { FakeAppLifecycle } from './fakes/FakeAppLifecycle';
import { FakeAppWindow } from './fakes/FakeAppWindow';
import { FakeAudioExporter } from './fakes/FakeAudioExporter';
import { FakeClipboard } from './fakes/FakeClipboard';
import { FakeFileStorage } from './fakes/FakeFileStorage';
import { FakeLinkOpener } from './fakes/FakeLinkOpener';
import { FakePrinter } from './fakes/FakePrinter';
import { FakeRuntimePermissions } from './fakes/FakeRuntimePermissions';
import { FakeSpeechEngine } from './fakes/FakeSpeechEngine';

export type FakeAdapters = Awaited<ReturnType<typeof createFakeAdapters>>;

/** Returns the adapters of a fresh install. */
export async function createFakeAdapters() {
  const lifecycle = new FakeAppLifecycle();
  const fileStorage = new FakeFileStorage();
  return {
    appWindow: new FakeAppWindow(),
    audioExporter: new FakeAudioExporter(fileStorage),
    clipboard: new FakeClipboard(),
    database: await createTestDatabase(),
    deviceLocale: 'en-US',
    fileStorage,
    lifecycle,
    linkOpener: new FakeLinkOpener(),
    overlayHost: new FakeOverlayHost(lifecycle),
    permissions: new FakeRuntimePermissions(),
    printer: new FakePrinter(),
    speechEngine: new FakeSpeechEngine(),
  } satisfies Adapters;
}
