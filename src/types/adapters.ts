import type { Database } from './database';
import type { AudioExporter, FileStorage, Printer } from './export';
import type { OverlayHost } from './overlay';
import type { SpeechEngine } from './speech';
import type {
  AppLifecycle,
  AppWindow,
  LinkOpener,
  RuntimePermissions,
  TextClipboard,
} from './system';

/** Everything the app needs from the device. */
export interface Adapters {
  appWindow: AppWindow;
  audioExporter: AudioExporter;
  clipboard: TextClipboard;
  database: Database;
  /** BCP-47. */
  deviceLocale: string;
  fileStorage: FileStorage;
  lifecycle: AppLifecycle;
  linkOpener: LinkOpener;
  overlayHost: OverlayHost;
  permissions: RuntimePermissions;
  printer: Printer;
  speechEngine: SpeechEngine;
}
