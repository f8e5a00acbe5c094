import { ExportError } from '../../src/export/ExportError';
import type {
  AudioExporter,
  ExportErrorCode,
  SynthesisVoice,
} from '../../src/types/export';
import type { Listener } from '../../src/types/subscription';
import { SPEECH_FORMAT, buildWavFile } from '../audio/wavFixtures';
import type { FakeFileStorage } from './FakeFileStorage';

const SAMPLES_PER_CHARACTER = 16;

const ENGINE_INPUT_LIMIT = 4000;
const PROGRESS_INTERVAL_MS = 250;
/** Progress events report the size of real speech, not that of the short tone. */
const SPEECH_BYTES_PER_CHARACTER = 3200;

function buildTone(sampleCount: number): Uint8Array {
  const samples = Int16Array.from(
    { length: sampleCount },
    (_, index) =>
      8000 * Math.sin((2 * Math.PI * 440 * index) / SPEECH_FORMAT.sampleRate),
  );
  return buildWavFile(new Uint8Array(samples.buffer));
}

/** Writes a short PCM tone whose length is proportional to the text. */
export class FakeAudioExporter implements AudioExporter {
  readonly requests: ({ text: string } & SynthesisVoice)[] = [];
  /** Files to write instead of the tone, one per request; null selects the tone. */
  queuedOutputs: (Uint8Array | null)[] = [];
  openErrorCode: ExportErrorCode | null = null;
  synthesisErrorCode: ExportErrorCode | null = null;
  /** How long each request takes. With 0, no timer runs and no progress is reported. */
  synthesisDurationMs = 0;
  /** Runs at the start of each asynchronous method, and may delay or fail it. */
  beforeOperation?: (name: keyof AudioExporter) => void | Promise<void>;
  private readonly fileStorage: FakeFileStorage;
  private voice: SynthesisVoice | null = null;
  private rejectPendingCall?: (error: Error) => void;

  constructor(fileStorage: FakeFileStorage) {
    this.fileStorage = fileStorage;
  }

  get isOpen(): boolean {
    return this.voice !== null;
  }

  async openEngine({ voiceId, pitch, rate }: SynthesisVoice): Promise<void> {
    this.voice = { voiceId, pitch, rate };
    await this.runUntilClosed(() => this.beforeOperation?.('openEngine'));
    if (this.openErrorCode) {
      throw new ExportError(this.openErrorCode, 'openErrorCode is set.');
    }
  }

  async synthesizeToFile(
    text: string,
    outputPath: string,
    onProgress: Listener<number>,
  ): Promise<void> {
    if (!this.voice || this.openErrorCode) {
      throw new ExportError('engine_unavailable', 'No voice is selected.');
    }
    if (text.length >= ENGINE_INPUT_LIMIT) {
      throw new ExportError(
        'synthesis_failed',
        `text.length=${text.length} is not below ${ENGINE_INPUT_LIMIT}.`,
      );
    }
    this.requests.push({ text, ...this.voice });
    // Android creates the file before the engine starts, so a failure leaves it behind.
    this.fileStorage.writeFile(outputPath, new Uint8Array());
    await this.runUntilClosed(() => this.beforeOperation?.('synthesizeToFile'));
    await this.simulateProgress(
      text.length * SPEECH_BYTES_PER_CHARACTER,
      onProgress,
    );
    if (this.synthesisErrorCode) {
      throw new ExportError(
        this.synthesisErrorCode,
        'synthesisErrorCode is set.',
      );
    }
    this.fileStorage.writeFile(
      outputPath,
      this.queuedOutputs.shift() ??
        buildTone(text.length * SAMPLES_PER_CHARACTER),
    );
  }

  closeEngine(): void {
    this.voice = null;
    this.rejectPendingCall?.(new Error('closeEngine was called.'));
  }

  private async simulateProgress(
    totalByteCount: number,
    onProgress: Listener<number>,
  ): Promise<void> {
    const eventCount = Math.ceil(
      this.synthesisDurationMs / PROGRESS_INTERVAL_MS,
    );
    for (let index = 1; index <= eventCount; index++) {
      await this.runUntilClosed(
        () => new Promise(resolve => setTimeout(resolve, PROGRESS_INTERVAL_MS)),
      );
      onProgress((totalByteCount * index) / eventCount);
    }
  }

  private runUntilClosed(operation: () => void | Promise<void>): Promise<void> {
    return new Promise((resolve, reject) => {
      this.rejectPendingCall = reject;
      Promise.resolve(operation()).then(resolve, reject);
    });
  }
}
