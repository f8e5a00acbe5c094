import { AUDIO_DIRECTORY } from '../constants/export';
import { MAX_UTTERANCE_LENGTH } from '../constants/speech';
import type {
  AudioExporter,
  FileStorage,
  PublishedFile,
  WavExportRequest,
} from '../types/export';
import type { Listener } from '../types/subscription';
import type { RuntimePermissions } from '../types/system';
import { countWords, estimateReadingSeconds } from '../utils/scriptText';
import { checkProjectedSize } from './checkProjectedSize';
import { ExportError } from './ExportError';
import { buildAudioBaseName } from './fileNames';
import {
  publishWithUnusedName,
  requireStoragePermission,
  withTemporaryDirectory,
} from './filePublishing';
import {
  assertFormat,
  joinWavSegments,
  sumDataLengths,
} from './joinWavSegments';
import { packSentences } from './packSentences';
import { readWavSegment, type WavSegment } from './readWavSegment';
import { isSameFormat } from './wavFormat';

export interface WavExportAdapters {
  audioExporter: AudioExporter;
  fileStorage: FileStorage;
  permissions: RuntimePermissions;
}

type SpeechSegment = WavSegment & { text: string };

/** Shares of the reported progress. Publication takes the rest. */
const SYNTHESIS_SHARE = 0.9;
const JOIN_SHARE = 0.07;

/** 24 kHz 16-bit mono. Only used to estimate the progress within a chunk. */
const TYPICAL_BYTE_RATE = 48_000;

/** One export, from text to a file in Downloads. Only promises advance it, never a timer. */
export class WavExportJob {
  private isCancelled = false;

  constructor(
    private readonly adapters: WavExportAdapters,
    private readonly request: WavExportRequest,
    private readonly onProgress: Listener<number>,
  ) {}

  /** Resolves to null after `cancelJob`. Leaves no file unless it resolves to one. */
  async runJob(): Promise<PublishedFile | null> {
    const { fileStorage, permissions } = this.adapters;
    let file: PublishedFile;
    try {
      await requireStoragePermission(permissions);
      file = await withTemporaryDirectory(fileStorage, directoryPath =>
        this.createPublishedFile(directoryPath),
      );
    } catch (error) {
      if (this.isCancelled) {
        return null;
      }
      throw error;
    }
    if (this.isCancelled) {
      await fileStorage.removePublishedFile(file.uri);
      return null;
    }
    return file;
  }

  cancelJob(): void {
    this.isCancelled = true;
    this.adapters.audioExporter.closeEngine();
  }

  private async createPublishedFile(
    directoryPath: string,
  ): Promise<PublishedFile> {
    const { audioExporter, fileStorage } = this.adapters;
    const baseName = buildAudioBaseName(this.request.title, new Date());

    this.throwIfCancelled();
    let segments: WavSegment[];
    try {
      await audioExporter.openEngine(this.request);
      segments = await this.synthesizeBody(directoryPath);
    } finally {
      audioExporter.closeEngine();
    }

    const outputPath = `${directoryPath}/output.wav`;
    await joinWavSegments(fileStorage, segments, outputPath, fraction => {
      this.throwIfCancelled();
      this.onProgress(SYNTHESIS_SHARE + JOIN_SHARE * fraction);
    });
    return publishWithUnusedName(fileStorage, outputPath, {
      directory: AUDIO_DIRECTORY,
      baseName,
      extension: 'wav',
    });
  }

  private async synthesizeBody(directoryPath: string): Promise<WavSegment[]> {
    const { body, language } = this.request;
    const chunks = packSentences(body, language, MAX_UTTERANCE_LENGTH);
    const totalLength = chunks.reduce((sum, text) => sum + text.length, 0);
    const segments: SpeechSegment[] = [];
    let completedLength = 0;

    for (const [index, text] of chunks.entries()) {
      const startLength = completedLength;
      const reportProgress = (fraction: number): void =>
        this.onProgress(
          (SYNTHESIS_SHARE * (startLength + fraction * text.length)) /
            totalLength,
        );
      const path = `${directoryPath}/${index}.wav`;
      await this.appendSegment(segments, text, path, reportProgress);
      reportProgress(1);
      completedLength += text.length;
      await checkProjectedSize(
        this.adapters.fileStorage,
        sumDataLengths(segments),
        completedLength / totalLength,
      );
    }
    return segments;
  }

  /** Synthesizes `text` a second time if the result is empty or differs in format from `segments`. */
  private async appendSegment(
    segments: SpeechSegment[],
    text: string,
    path: string,
    onProgress: Listener<number>,
  ): Promise<void> {
    const firstSegment = segments.at(0);
    const hasOtherFormat = ({ format }: WavSegment): boolean =>
      firstSegment !== undefined && !isSameFormat(format, firstSegment.format);

    let segment = await this.synthesizeChunk(text, path, onProgress);
    if (!segment || hasOtherFormat(segment)) {
      segment = await this.synthesizeChunk(text, path);
    }
    if (!segment) {
      // Symbols alone may be silent, but skipping words would leave a gap in the recording.
      if (countWords(text) > 0) {
        throw new ExportError('empty_audio', `No samples in path=${path}.`);
      }
      return;
    }
    // Two results against one: the first segment is the likelier outlier.
    if (segments.length === 1 && hasOtherFormat(segment)) {
      const [outlier] = segments;
      segments[0] =
        (await this.synthesizeChunk(outlier.text, outlier.path)) ?? outlier;
    }
    assertFormat(segments, segment.format);
    segments.push(segment);
  }

  private async synthesizeChunk(
    text: string,
    path: string,
    onProgress?: Listener<number>,
  ): Promise<SpeechSegment | null> {
    const { audioExporter, fileStorage } = this.adapters;
    const expectedSeconds = Math.max(
      1,
      estimateReadingSeconds(text) / this.request.rate,
    );
    this.throwIfCancelled();
    await audioExporter.synthesizeToFile(text, path, byteCount =>
      onProgress?.(
        Math.min(1, byteCount / TYPICAL_BYTE_RATE / expectedSeconds),
      ),
    );
    const segment = await readWavSegment(fileStorage, path);
    return segment && { ...segment, text };
  }

  private throwIfCancelled(): void {
    if (this.isCancelled) {
      throw new Error('The job was cancelled.');
    }
  }
}
