import type { Listener, Unsubscribe } from './subscription';
import type { TextRange } from './text';

export interface Voice {
  id: string;
  /** BCP-47 tag as reported by the engine, such as "en-US". */
  locale: string;
  /** Android's scale, from 100 (very low) to 500 (very high). */
  quality: number;
  isInstalled: boolean;
  requiresNetwork: boolean;
}

export interface VoiceOptions {
  voiceId: string;
  /** Multiplier; 1 is the voice's normal pitch. */
  pitch: number;
  /** Multiplier; 1 is the voice's normal speed. */
  rate: number;
}

/** An exact slice of a script body, normally one sentence. */
export interface SpeechChunk {
  text: string;
  startIndex: number;
}

export interface Utterance {
  /** Unique within the process. */
  id: string;
  text: string;
}

export type SpeechEvent =
  | { type: 'start' | 'finish' | 'cancel' | 'error'; utteranceId: string }
  /** `range` indexes the utterance's text. Some engines never send this event. */
  | { type: 'word'; utteranceId: string; range: TextRange }
  | { type: 'audioFocusLoss' };

export interface SpeechEngine {
  /** Rejects with `NO_ENGINE_ERROR_CODE` when the device has no speech engine. */
  listVoices(): Promise<Voice[]>;
  /** Applies to utterances that are enqueued afterwards. */
  configureVoice(options: VoiceOptions): Promise<void>;
  /** Requests audio focus, and rejects with `AUDIO_FOCUS_ERROR_CODE` when it is denied. */
  enqueueUtterance(utterance: Utterance): Promise<void>;
  /** Discards every queued utterance and releases audio focus. */
  stopSpeaking(): Promise<void>;
  /** Rejects when the engine has no installer. */
  openVoiceInstaller(): Promise<void>;
  subscribe(listener: Listener<SpeechEvent>): Unsubscribe;
}
