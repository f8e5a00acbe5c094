import { ScriptSharer } from './export/ScriptSharer';
import { WavExporter } from './export/WavExporter';
import { OverlayController } from './overlay/OverlayController';
import { AppStartup } from './services/AppStartup';
import { DraftManager } from './services/DraftManager';
import { PreferencesRepository } from './services/PreferencesRepository';
import { ScriptRepository } from './services/ScriptRepository';
import { ToastStore } from './services/ToastStore';
import { SpeechPlayer } from './speech/SpeechPlayer';
import { VoiceCatalog } from './speech/VoiceCatalog';
import type { Adapters } from './types/adapters';

export interface AppServices extends Pick<
  Adapters,
  'appWindow' | 'clipboard' | 'deviceLocale' | 'lifecycle' | 'linkOpener'
> {
  drafts: DraftManager;
  overlay: OverlayController;
  preferences: PreferencesRepository;
  scripts: ScriptRepository;
  scriptSharer: ScriptSharer;
  speechPlayer: SpeechPlayer;
  startup: AppStartup;
  toasts: ToastStore;
  voices: VoiceCatalog;
  wavExporter: WavExporter;
}

/**
 * Builds the services and starts opening storage. Call it once per process, outside React:
 * Android unmounts React when it destroys the Activity, while the overlay keeps reporting.
 */
export function createAppServices({
  appWindow,
  audioExporter,
  clipboard,
  database,
  deviceLocale,
  fileStorage,
  lifecycle,
  linkOpener,
  overlayHost,
  permissions,
  printer,
  speechEngine,
}: Adapters): AppServices {
  const toasts = new ToastStore();
  const scripts = new ScriptRepository(database);
  const preferences = new PreferencesRepository(database, toasts);
  const voices = new VoiceCatalog({ engine: speechEngine, lifecycle });

  const services: AppServices = {
    appWindow,
    clipboard,
    deviceLocale,
    lifecycle,
    linkOpener,
    preferences,
    scripts,
    toasts,
    voices,
    startup: new AppStartup(database, preferences),
    drafts: new DraftManager({ scripts, preferences, lifecycle, toasts }),
    overlay: new OverlayController({
      host: overlayHost,
      scripts,
      preferences,
      permissions,
      lifecycle,
      toasts,
    }),
    speechPlayer: new SpeechPlayer({
      engine: speechEngine,
      voices,
      preferences,
      appWindow,
      lifecycle,
      deviceLocale,
    }),
    wavExporter: new WavExporter({
      audioExporter,
      fileStorage,
      permissions,
      appWindow,
      toasts,
    }),
    scriptSharer: new ScriptSharer({
      clipboard,
      fileStorage,
      printer,
      permissions,
      toasts,
    }),
  };
  services.startup.openStorage();
  services.wavExporter.removeTemporaryFiles();
  return services;
}
