import type { Listener } from './subscription';

export interface SynthesisVoice {
  voiceId: string;
  pitch: number;
  rate: number;
}

export interface WavExportRequest extends SynthesisVoice {
  scriptId: string | null;
  title: string;
  body: string;
  /** BCP-47 tag that selects the sentence rules. */
  language: string;
}

/** Values of `error.code` that have their own message. The Kotlin modules use the same strings. */
export type ExportErrorCode =
  | 'engine_unavailable'
  | 'voice_unavailable'
  | 'synthesis_failed'
  | 'invalid_audio'
  | 'empty_audio'
  | 'format_mismatch'
  | 'size_limit_exceeded'
  | 'storage_full'
  | 'permission_denied';

/** A speech engine connection that writes files. It runs one call at a time. */
export interface AudioExporter {
  /** Rejects with `voice_unavailable` unless the voice is installed and needs no network. */
  openEngine(voice: SynthesisVoice): Promise<void>;
  /** Resolves once the WAV file is complete. `onProgress` receives its current size in bytes. */
  synthesizeToFile(
    text: string,
    outputPath: string,
    onProgress: Listener<number>,
  ): Promise<void>;
  /** Releases the engine and rejects the pending call. Does nothing when already closed. */
  closeEngine(): void;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** Relative to the root of shared storage. */
export type PublicDirectory = 'Download' | 'Documents/Glidecue';

export interface PublishedFile {
  /** The name on disk, which differs from the requested one after a collision. */
  name: string;
  uri: string;
}

/** Temporary files in the app's cache, and their publication to shared storage. */
export interface FileStorage {
  getFreeByteCount(): Promise<number>;
  /** Resolves to the path of a new, empty directory. */
  createTemporaryDirectory(): Promise<string>;
  /** Removes every temporary directory and every incompletely published file. */
  removeTemporaryFiles(): Promise<void>;
  /** Removes a file, or a directory with its content. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  getFileSize(path: string): Promise<number>;
  /** Resolves to fewer than `range.length` bytes at the end of the file. */
  readBytes(path: string, range: ByteRange): Promise<Uint8Array>;
  /** Writes UTF-8 without a byte order mark. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates the file when it does not exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies natively: the bytes never enter JavaScript. */
  appendFileRange(
    path: string,
    sourcePath: string,
    range: ByteRange,
  ): Promise<void>;
  /** On Android 10+, omits files that another app or an earlier install created. */
  listPublishedNames(directory: PublicDirectory): Promise<string[]>;
  /** Copies `sourcePath`. Never overwrites, and leaves no file when it rejects. */
  publishFile(
    sourcePath: string,
    directory: PublicDirectory,
    name: string,
  ): Promise<PublishedFile>;
  removePublishedFile(uri: string): Promise<void>;
}

export interface Printer {
  /** Resolves once the system print dialog opens. Its outcome is not reported. */
  printHtml(html: string, jobName: string): Promise<void>;
}
