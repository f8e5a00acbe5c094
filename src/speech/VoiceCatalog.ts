import { NO_ENGINE_ERROR_CODE } from '../constants/speech';
import type { SpeechEngine } from '../types/speech';
import type { AppLifecycle } from '../types/system';
import { getErrorCode } from '../utils/getErrorCode';
import { Store } from '../utils/Store';
import { listOfflineVoices, type OfflineVoice } from './offlineVoices';
import { parseLocale } from './parseLocale';

export interface VoiceCatalogState {
  /** The result of the last completed load. */
  status: 'notLoaded' | 'loaded' | 'noEngine' | 'failed';
  voices: OfflineVoice[];
  /** Primary subtags of the languages with an offline voice, installed or not. */
  supportedLanguages: string[];
  hasInstallerFailed: boolean;
}

interface Dependencies {
  engine: SpeechEngine;
  lifecycle: AppLifecycle;
}

const INITIAL_STATE: VoiceCatalogState = {
  status: 'notLoaded',
  voices: [],
  supportedLanguages: [],
  hasInstallerFailed: false,
};

/** The engine's voices. Once loaded, they are read again on each return to the app. */
export class VoiceCatalog extends Store<VoiceCatalogState> {
  private readonly engine: SpeechEngine;
  private pendingLoad: Promise<void> | null = null;

  constructor({ engine, lifecycle }: Dependencies) {
    super(INITIAL_STATE);
    this.engine = engine;
    lifecycle.subscribe(isForeground => {
      if (isForeground && this.getState().status !== 'notLoaded') {
        this.loadVoices();
      }
    });
  }

  /** Never rejects; `status` reports a failure. Concurrent calls share one read. */
  loadVoices(): Promise<void> {
    this.pendingLoad ??= this.readCatalog().then(state => {
      this.pendingLoad = null;
      this.setState(state);
    });
    return this.pendingLoad;
  }

  /** Never rejects; `hasInstallerFailed` reports a failure until the next load. */
  async openInstaller(): Promise<void> {
    try {
      await this.engine.openVoiceInstaller();
    } catch {
      this.setState({ ...this.getState(), hasInstallerFailed: true });
    }
  }

  private async readCatalog(): Promise<VoiceCatalogState> {
    try {
      const engineVoices = await this.engine.listVoices();
      const languages = engineVoices
        .filter(voice => !voice.requiresNetwork)
        .map(voice => parseLocale(voice.locale).language);
      return {
        ...INITIAL_STATE,
        status: 'loaded',
        voices: listOfflineVoices(engineVoices),
        supportedLanguages: [...new Set(languages)],
      };
    } catch (error) {
      const hasNoEngine = getErrorCode(error) === NO_ENGINE_ERROR_CODE;
      return { ...INITIAL_STATE, status: hasNoEngine ? 'noEngine' : 'failed' };
    }
  }
}
