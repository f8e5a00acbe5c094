import type { Preferences } from '../types/preferences';
import type { SpeechEngine, VoiceOptions } from '../types/speech';
import type { AppLifecycle, AppWindow } from '../types/system';
import { Store } from '../utils/Store';
import { keepScreenOnWhileActive } from './keepScreenOnWhileActive';
import { selectVoice } from './offlineVoices';
import {
  INITIAL_PLAYBACK_STATE,
  isActiveStatus,
  type PlaybackState,
  type PlaybackStatus,
} from './playbackState';
import { SpeechScript, type SpeechSource } from './SpeechScript';
import { SpokenWordStore } from './SpokenWordStore';
import { Stopwatch } from './Stopwatch';
import { type QueueEvent, UtteranceQueue } from './UtteranceQueue';
import type { VoiceCatalog } from './VoiceCatalog';

interface Dependencies {
  engine: SpeechEngine;
  voices: VoiceCatalog;
  preferences: Store<Preferences>;
  appWindow: AppWindow;
  lifecycle: AppLifecycle;
  deviceLocale: string;
}

/** Reads one script aloud. It advances on engine events only, because timers stop in the background. */
export class SpeechPlayer extends Store<PlaybackState> {
  readonly spokenWord: SpokenWordStore;
  private readonly queue: UtteranceQueue;
  private readonly chunkStopwatch = new Stopwatch();

  constructor(private readonly dependencies: Dependencies) {
    super(INITIAL_PLAYBACK_STATE);
    const { engine, voices, preferences, appWindow, lifecycle } = dependencies;
    this.spokenWord = new SpokenWordStore(lifecycle);
    this.queue = new UtteranceQueue(engine, event => this.handleEvent(event));
    voices.subscribe(() => this.updateVoice());
    preferences.subscribe(() => this.updateVoice());
    keepScreenOnWhileActive(this, appWindow);
  }

  /** Moves to the start of the current sentence, wherever an edit has put it in `source`. */
  loadScript(source: SpeechSource): void {
    const { script: previous, chunkIndex } = this.getState();
    if (previous?.hasSource(source)) {
      this.restartChunk();
      return;
    }
    const script = new SpeechScript(source, this.dependencies.deviceLocale);
    this.queue.stopRequest();
    this.updateState({ script, chunkIndex: 0 });
    this.updateVoice();
    this.jumpToChunk(script, script.remapChunkIndex(previous, chunkIndex));
  }

  unloadScript(): void {
    this.stopPlayback();
    this.setState(INITIAL_PLAYBACK_STATE);
  }

  /** Starts, or resumes from the last reported word. Never rejects; the state reports a failure. */
  async startPlayback(): Promise<void> {
    if (isActiveStatus(this.getState().status)) {
      return;
    }
    this.setStatus('starting');
    if (!this.getState().voice) {
      await this.dependencies.voices.loadVoices();
    }
    // Another call may have queued the script while the voices loaded.
    if (!this.queue.isRunning()) {
      this.requeueIfActive();
    }
  }

  pausePlayback(): void {
    if (isActiveStatus(this.getState().status)) {
      this.setStatus('paused');
    }
  }

  stopPlayback(): void {
    this.setStatus('stopped');
    this.setPosition(0, 0);
  }

  /** Ignores a `chunkIndex` outside the script. */
  seekToChunk(chunkIndex: number): void {
    const { script, status } = this.getState();
    if (script?.chunks[chunkIndex]) {
      this.setStatus(isActiveStatus(status) ? status : 'paused');
      this.jumpToChunk(script, chunkIndex);
    }
  }

  getElapsedSeconds(): number {
    const { chunkStartSeconds } = this.getState();
    return chunkStartSeconds + this.chunkStopwatch.getElapsedSeconds();
  }

  private handleEvent(event: QueueEvent): void {
    switch (event.type) {
      case 'started':
        this.setStatus('playing');
        break;
      case 'word':
        this.spokenWord.setRange(event.range);
        break;
      case 'advanced':
        this.setPosition(event.chunkIndex, this.getElapsedSeconds());
        break;
      case 'interrupted':
        this.setStatus('paused');
        break;
      case 'finished':
        this.updateState({ finishSeconds: this.getElapsedSeconds() });
        this.setStatus('finished');
        this.setPosition(0, 0);
        break;
      case 'failed':
        this.setStatus(event.failure);
        // Error codes do not tell whether the voice was uninstalled; only the voice list does.
        this.dependencies.voices.loadVoices();
        break;
    }
  }

  private updateVoice(): void {
    const { voices, preferences, deviceLocale } = this.dependencies;
    const language = this.getState().script?.language;
    if (language === undefined) {
      return;
    }
    const voice = selectVoice(voices.getState().voices, {
      language,
      deviceLocale,
      preferredVoiceId: preferences.getState().voice.voiceOverrides[language],
    });
    this.updateState({ voice });
    if (this.queue.hasStaleOptions(this.getVoiceOptions())) {
      this.restartChunk();
    }
  }

  private getVoiceOptions(): VoiceOptions | null {
    const { voice } = this.getState();
    const { pitch, rate } = this.dependencies.preferences.getState().voice;
    return voice && { voiceId: voice.id, pitch, rate };
  }

  private jumpToChunk(script: SpeechScript, chunkIndex: number): void {
    const { rate } = this.dependencies.preferences.getState().voice;
    this.setPosition(chunkIndex, script.estimateStartSeconds(chunkIndex, rate));
    this.requeueIfActive();
  }

  private restartChunk(): void {
    const { chunkIndex, chunkStartSeconds } = this.getState();
    this.setPosition(chunkIndex, chunkStartSeconds);
    this.requeueIfActive();
  }

  private requeueIfActive(): void {
    const { status, script, chunkIndex } = this.getState();
    const options = this.getVoiceOptions();
    if (isActiveStatus(status) && options && script?.chunks.length) {
      const { chunks } = script;
      const textOffset = this.spokenWord.getLatestRange()?.startIndex ?? 0;
      this.queue.startRequest({ chunks, chunkIndex, textOffset, options });
    } else if (this.dependencies.voices.getState().status !== 'notLoaded') {
      this.pausePlayback();
    }
  }

  private setPosition(chunkIndex: number, chunkStartSeconds: number): void {
    this.chunkStopwatch.resetElapsedTime();
    this.spokenWord.setRange(null);
    this.updateState({ chunkIndex, chunkStartSeconds });
  }

  private setStatus(status: PlaybackStatus): void {
    if (!isActiveStatus(status)) {
      this.queue.stopRequest();
    }
    this.chunkStopwatch.setRunning(status === 'playing');
    this.updateState({ status });
  }

  private updateState(changes: Partial<PlaybackState>): void {
    this.setState({ ...this.getState(), ...changes });
  }
}
