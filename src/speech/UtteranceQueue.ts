import { AUDIO_FOCUS_ERROR_CODE } from '../constants/speech';
import type {
  SpeechChunk,
  SpeechEngine,
  SpeechEvent,
  VoiceOptions,
} from '../types/speech';
import type { Listener } from '../types/subscription';
import type { TextRange } from '../types/text';
import { getErrorCode } from '../utils/getErrorCode';

export type PlaybackFailure = 'engineError' | 'audioFocusDenied';

export type QueueEvent =
  | { type: 'started' | 'interrupted' | 'finished' }
  | { type: 'advanced'; chunkIndex: number }
  /** `range` indexes the current chunk's text. */
  | { type: 'word'; range: TextRange }
  | { type: 'failed'; failure: PlaybackFailure };

export interface QueueRequest {
  chunks: SpeechChunk[];
  chunkIndex: number;
  /** Index in the first chunk's text at which speech begins. */
  textOffset: number;
  options: VoiceOptions;
}

interface PendingUtterance {
  id: string;
  chunkIndex: number;
  textOffset: number;
  /** Null until the engine reports the end of the utterance. */
  outcome: 'finish' | 'error' | null;
}

/** The engine synthesizes the waiting utterances while the first one plays, so there is no gap. */
const MAX_PENDING_UTTERANCES = 3;

/** Feeds chunks to the engine and drops every event of a stopped or replaced request. */
export class UtteranceQueue {
  private request: QueueRequest | null = null;
  private pendingUtterances: PendingUtterance[] = [];
  private nextUtteranceId = 0;

  constructor(
    private readonly engine: SpeechEngine,
    private readonly listener: Listener<QueueEvent>,
  ) {
    engine.subscribe(event => this.handleEngineEvent(event));
  }

  isRunning(): boolean {
    return this.request !== null;
  }

  /** True when a request is running with options that differ from `options`. */
  hasStaleOptions(options: VoiceOptions | null): boolean {
    const current = this.request?.options;
    return (
      current !== undefined &&
      (current.voiceId !== options?.voiceId ||
        current.pitch !== options.pitch ||
        current.rate !== options.rate)
    );
  }

  /** Replaces the running request. Never rejects; a failure becomes an event. */
  async startRequest(request: QueueRequest): Promise<void> {
    this.stopRequest();
    this.request = request;
    try {
      await this.engine.configureVoice(request.options);
      for (let offset = 0; offset < MAX_PENDING_UTTERANCES; offset++) {
        this.enqueueChunk(request, request.chunkIndex + offset);
      }
    } catch (error) {
      this.handleRejection(request, error);
    }
  }

  stopRequest(): void {
    if (!this.request) {
      return;
    }
    this.request = null;
    this.pendingUtterances = [];
    // Only a disconnected engine rejects, and that engine is already silent.
    this.engine
      .stopSpeaking()
      .catch(error => console.warn('stopSpeaking failed', error));
  }

  private enqueueChunk(request: QueueRequest, chunkIndex: number): void {
    if (request !== this.request || chunkIndex >= request.chunks.length) {
      return;
    }
    const id = String(this.nextUtteranceId++);
    const textOffset =
      chunkIndex === request.chunkIndex ? request.textOffset : 0;
    const text = request.chunks[chunkIndex].text.slice(textOffset);
    this.pendingUtterances.push({
      id,
      chunkIndex,
      textOffset,
      outcome: null,
    });
    this.engine
      .enqueueUtterance({ id, text })
      .catch(error => this.handleRejection(request, error));
  }

  private handleEngineEvent(event: SpeechEvent): void {
    if (!this.request) {
      return;
    }
    if (event.type === 'audioFocusLoss') {
      this.endRequest({ type: 'interrupted' });
      return;
    }
    const utterance = this.pendingUtterances.find(
      ({ id }) => id === event.utteranceId,
    );
    if (!utterance) {
      return;
    }
    switch (event.type) {
      case 'start':
        this.listener({ type: 'started' });
        break;
      case 'word':
        this.reportWord(this.request, utterance, event.range);
        break;
      case 'cancel':
        // Another client of the engine, such as TalkBack, flushed its queue.
        this.endRequest({ type: 'interrupted' });
        break;
      case 'finish':
      case 'error':
        utterance.outcome = event.type;
        this.advanceQueue(this.request);
        break;
    }
  }

  /** Ignores a range outside the text, from which playback could not resume. */
  private reportWord(
    request: QueueRequest,
    utterance: PendingUtterance,
    range: TextRange,
  ): void {
    const startIndex = utterance.textOffset + range.startIndex;
    const endIndex = utterance.textOffset + range.endIndex;
    const { text } = request.chunks[utterance.chunkIndex];
    const isValidRange =
      range.startIndex >= 0 && startIndex < Math.min(endIndex, text.length);
    if (isValidRange && utterance === this.pendingUtterances[0]) {
      this.listener({ type: 'word', range: { startIndex, endIndex } });
    }
  }

  /**
   * Reports outcomes in queue order. A waiting utterance that fails or yields no audio can end
   * while an earlier one is still playing.
   */
  private advanceQueue(request: QueueRequest): void {
    while (this.pendingUtterances[0]?.outcome) {
      const [{ chunkIndex, outcome }] = this.pendingUtterances.splice(0, 1);
      if (outcome === 'error') {
        this.endRequest({ type: 'failed', failure: 'engineError' });
      } else if (chunkIndex === request.chunks.length - 1) {
        this.endRequest({ type: 'finished' });
      } else {
        this.enqueueChunk(request, chunkIndex + MAX_PENDING_UTTERANCES);
        this.listener({ type: 'advanced', chunkIndex: chunkIndex + 1 });
      }
    }
  }

  private handleRejection(request: QueueRequest, error: unknown): void {
    if (request === this.request) {
      const isFocusDenied = getErrorCode(error) === AUDIO_FOCUS_ERROR_CODE;
      const failure = isFocusDenied ? 'audioFocusDenied' : 'engineError';
      this.endRequest({ type: 'failed', failure });
    }
  }

  private endRequest(event: QueueEvent): void {
    this.stopRequest();
    this.listener(event);
  }
}
