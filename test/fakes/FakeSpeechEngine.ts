import {
  AUDIO_FOCUS_ERROR_CODE,
  MAX_UTTERANCE_LENGTH,
  NO_ENGINE_ERROR_CODE,
} from '../../src/constants/speech';
import type {
  SpeechEngine,
  SpeechEvent,
  Utterance,
  Voice,
  VoiceOptions,
} from '../../src/types/speech';
import type { Listener, Unsubscribe } from '../../src/types/subscription';
import { EventEmitter } from '../../src/utils/EventEmitter';
import { SAMPLE_VOICES } from './sampleVoices';

export type RecordedUtterance = Utterance & VoiceOptions;

function createEngineError(code: string): Error {
  return Object.assign(new Error(`Speech engine error: ${code}`), { code });
}

/** Starts the first queued utterance at once; the caller reports its words and its end. */
export class FakeSpeechEngine implements SpeechEngine {
  voices: Voice[] = SAMPLE_VOICES;
  isEngineInstalled = true;
  isInstallerAvailable = true;
  isAudioFocusAvailable = true;
  failListVoices = false;
  /** When true, queued utterances never start. */
  isStalled = false;

  installerOpenCount = 0;
  /** Every utterance that was enqueued, in order. */
  readonly receivedUtterances: RecordedUtterance[] = [];
  /** The utterance being spoken, followed by those waiting. */
  readonly queue: RecordedUtterance[] = [];

  private readonly events = new EventEmitter<SpeechEvent>();
  private options: VoiceOptions | null = null;

  async listVoices(): Promise<Voice[]> {
    if (!this.isEngineInstalled) {
      throw createEngineError(NO_ENGINE_ERROR_CODE);
    }
    if (this.failListVoices) {
      throw createEngineError('service_error');
    }
    return this.voices;
  }

  async configureVoice(options: VoiceOptions): Promise<void> {
    if (!this.voices.some(voice => voice.id === options.voiceId)) {
      throw createEngineError('not_found');
    }
    this.options = options;
  }

  async enqueueUtterance(utterance: Utterance): Promise<void> {
    if (!this.isAudioFocusAvailable) {
      throw createEngineError(AUDIO_FOCUS_ERROR_CODE);
    }
    if (!this.options || utterance.text.length > MAX_UTTERANCE_LENGTH) {
      throw createEngineError('invalid_request');
    }
    const recordedUtterance = { ...utterance, ...this.options };
    this.receivedUtterances.push(recordedUtterance);
    this.queue.push(recordedUtterance);
    if (this.queue.length === 1) {
      this.startNextUtterance();
    }
  }

  async stopSpeaking(): Promise<void> {
    for (const { id } of this.queue.splice(0)) {
      this.emitEvent({ type: 'cancel', utteranceId: id });
    }
  }

  async openVoiceInstaller(): Promise<void> {
    if (!this.isInstallerAvailable) {
      throw createEngineError(NO_ENGINE_ERROR_CODE);
    }
    this.installerOpenCount += 1;
  }

  subscribe(listener: Listener<SpeechEvent>): Unsubscribe {
    return this.events.subscribe(listener);
  }

  emitEvent(event: SpeechEvent): void {
    this.events.emit(event);
  }

  /** Reports the first occurrence of `word` in the utterance being spoken. */
  reportWord(word: string): void {
    const { id, text } = this.queue[0];
    const startIndex = text.indexOf(word);
    if (startIndex < 0) {
      throw new Error(`word "${word}" is not in the utterance "${text}"`);
    }
    const range = { startIndex, endIndex: startIndex + word.length };
    this.emitEvent({ type: 'word', utteranceId: id, range });
  }

  finishUtterance(): void {
    this.endUtterance('finish');
  }

  failUtterance(): void {
    this.endUtterance('error');
  }

  private endUtterance(type: 'finish' | 'error'): void {
    const [{ id }] = this.queue.splice(0, 1);
    this.emitEvent({ type, utteranceId: id });
    this.startNextUtterance();
  }

  private startNextUtterance(): void {
    if (this.queue.length > 0 && !this.isStalled) {
      this.emitEvent({ type: 'start', utteranceId: this.queue[0].id });
    }
  }
}
