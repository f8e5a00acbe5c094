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
  /** At a rate of 1; computed on first use. */
  private totalSeconds: number | null = null;

  constructor(
    private readonly source: SpeechSource,
    deviceLocale: string,
  ) {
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
  remapChunkIndex(previous: SpeechScript | null, chunkIndex: number): number {
    if (!previous || chunkIndex === 0) {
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

  /** Returns the fraction of the body that precedes `textOffset` in the chunk. */
  getProgress(chunkIndex: number, textOffset: number = 0): number {
    const startIndex =
      chunkIndex === 0 ? 0 : this.chunks[chunkIndex].startIndex;
    return (startIndex + textOffset) / this.source.body.length;
  }

  /** Returns the index of the last chunk that starts at or before `progress`, from 0 to 1. */
  findChunkAtProgress(progress: number): number {
    const nextIndex = this.chunks.findIndex(
      (_, chunkIndex) => this.getProgress(chunkIndex) > progress,
    );
    return (nextIndex === -1 ? this.chunks.length : nextIndex) - 1;
  }

  /** Estimates the time from the start of the script to the start of the chunk. */
  estimateStartSeconds(chunkIndex: number, rate: number): number {
    return chunkIndex === 0
      ? 0
      : this.estimateTotalSeconds(rate) * this.getProgress(chunkIndex);
  }

  /** Estimates the time from the start of the chunk to the end of the script. */
  estimateRemainingSeconds(chunkIndex: number, rate: number): number {
    return this.estimateTotalSeconds(rate) * (1 - this.getProgress(chunkIndex));
  }

  private estimateTotalSeconds(rate: number): number {
    this.totalSeconds ??= estimateReadingSeconds(this.source.body);
    return this.totalSeconds / rate;
  }
}
