import { MAX_UTTERANCE_LENGTH } from '../constants/speech';
import type { ScriptContent } from '../types/script';
import type { SpeechChunk } from '../types/speech';
import { remapCharacterIndex } from '../utils/remapCharacterIndex';
import { estimateReadingSeconds } from '../utils/scriptText';
import { detectLanguage } from './languageDetection';
import { parseLocale } from './parseLocale';
import { splitIntoChunks } from './speechChunks';

export type SpeechSource = Pick<ScriptContent, 'body' | 'language'>;

/** One revision of a script, with its language and chunks. */
export class SpeechScript {
  /** Primary subtag of the override, or else of `detectedLanguage`. */
  readonly language: string;
  readonly detectedLanguage: string;
  readonly chunks: SpeechChunk[];
  private readonly source: SpeechSource;
  /** Computed on first use, which is after the first utterance is requested. */
  private totalSeconds: number | null = null;

  constructor(source: SpeechSource, deviceLocale: string) {
    this.source = source;
    this.detectedLanguage = detectLanguage(source.body, deviceLocale);
    this.language = parseLocale(
      source.language ?? this.detectedLanguage,
    ).language;
    this.chunks = splitIntoChunks(
      source.body,
      this.language,
      MAX_UTTERANCE_LENGTH,
    );
  }

  hasSource({ body, language }: SpeechSource): boolean {
    return body === this.source.body && language === this.source.language;
  }

  /** Returns the index of the chunk that corresponds to `chunkIndex` of `previous`. */
  remapChunkIndex(previous: SpeechScript, chunkIndex: number): number {
    if (chunkIndex === 0) {
      return 0;
    }
    const characterIndex = remapCharacterIndex(
      previous.source.body,
      this.source.body,
      previous.chunks[chunkIndex].startIndex,
    );
    const remappedIndex = this.chunks.findIndex(
      ({ text, startIndex }) => characterIndex < startIndex + text.length,
    );
    const lastIndex = Math.max(0, this.chunks.length - 1);
    return remappedIndex === -1 ? lastIndex : remappedIndex;
  }

  /** Estimates the time from the start of `chunkIndex` to the end of the script. */
  estimateRemainingSeconds(chunkIndex: number, rate: number): number {
    const { body } = this.source;
    this.totalSeconds ??= estimateReadingSeconds(body);
    const spokenFraction =
      chunkIndex === 0 ? 0 : this.chunks[chunkIndex].startIndex / body.length;
    return (this.totalSeconds * (1 - spokenFraction)) / rate;
  }

  /** Estimates the time from the start of the script to the start of `chunkIndex`. */
  estimateStartSeconds(chunkIndex: number, rate: number): number {
    return chunkIndex === 0
      ? 0
      : this.estimateRemainingSeconds(0, rate) -
          this.estimateRemainingSeconds(chunkIndex, rate);
  }
}
