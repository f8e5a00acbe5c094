import { ScriptSharer } from '../src/export/ScriptSharer';
import { WavExporter } from '../src/export/WavExporter';
import { ToastStore } from '../src/services/ToastStore';
import type { WavExportRequest } from '../src/types/export';
import { FakeAppWindow } from './fakes/FakeAppWindow';
import { FakeAudioExporter } from './fakes/FakeAudioExporter';
import { FakeClipboard } from './fakes/FakeClipboard';
import { FakeFileStorage } from './fakes/FakeFileStorage';
import { FakePrinter } from './fakes/FakePrinter';
import { FakeRuntimePermissions } from './fakes/FakeRuntimePermissions';

/** Four of these lines fill one chunk. */
const LONG_LINE = `${'word '.repeat(180)}end.\n`;

export function createExportRequest(chunkCount: number = 1): WavExportRequest {
  return {
    scriptId: 'script-1',
    title: 'Launch',
    body: LONG_LINE.repeat(4 * chunkCount),
    language: 'en',
    voiceId: 'en-us-local',
    pitch: 1.3,
    rate: 0.8,
  };
}

/** Returns both export services with the fakes that they share. */
export function createExportFixture() {
  const fileStorage = new FakeFileStorage();
  const dependencies = {
    appWindow: new FakeAppWindow(),
    audioExporter: new FakeAudioExporter(fileStorage),
    clipboard: new FakeClipboard(),
    fileStorage,
    permissions: new FakeRuntimePermissions(),
    printer: new FakePrinter(),
    toasts: new ToastStore(),
  };
  return {
    ...dependencies,
    wavExporter: new WavExporter(dependencies),
    scriptSharer: new ScriptSharer(dependencies),
    getToastText: () => dependencies.toasts.getState()?.text,
    listAllPaths: () => [
      ...fileStorage.temporaryDirectories,
      ...fileStorage.temporaryFiles.keys(),
      ...fileStorage.publishedFiles.keys(),
    ],
  };
}
