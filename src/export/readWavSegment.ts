import type { ByteRange, FileStorage } from '../types/export';
import { ExportError } from './ExportError';
import {
  BASIC_FORMAT_LENGTH,
  CHUNK_HEADER_LENGTH,
  FORMAT_TAG_FLOAT,
  FORMAT_TAG_PCM,
  WAV_HEADER_LENGTH,
  type WavFormat,
  getFrameLength,
  getPadLength,
} from './wavFormat';

/** The samples of one WAV file. */
export interface WavSegment {
  path: string;
  format: WavFormat;
  /** A positive, whole number of frames. */
  dataRange: ByteRange;
}

const RIFF_HEADER_LENGTH = 12;
const FORMAT_TAG_EXTENSIBLE = 0xfffe;
const EXTENSIBLE_FORMAT_LENGTH = 40;
const SUBFORMAT_OFFSET = 24;

/** These two limit the bytes read from one file to about 3 KB. */
const CHUNK_READ_LENGTH = CHUNK_HEADER_LENGTH + EXTENSIBLE_FORMAT_LENGTH;
const MAX_RIFF_CHUNK_COUNT = 64;

/** Streaming writers declare a data size of zero, or of about 2 or 4 GB. */
const MIN_PLACEHOLDER_SIZE = 2 ** 30;

const CHUNK_ID_PATTERN = /^[\w ]{4}$/;

function createParseError(message: string): ExportError {
  return new ExportError('invalid_audio', message);
}

function readId(view: DataView, offset: number): string {
  return String.fromCharCode(
    ...new Uint8Array(view.buffer, view.byteOffset + offset, 4),
  );
}

function parseFormat(content: DataView, declaredLength: number): WavFormat {
  const length = Math.min(content.byteLength, declaredLength);
  if (length < BASIC_FORMAT_LENGTH) {
    throw createParseError(`The fmt chunk is too short: length=${length}.`);
  }
  const isExtensible =
    content.getUint16(0, true) === FORMAT_TAG_EXTENSIBLE &&
    length >= EXTENSIBLE_FORMAT_LENGTH;
  const format = {
    formatTag: content.getUint16(isExtensible ? SUBFORMAT_OFFSET : 0, true),
    channelCount: content.getUint16(2, true),
    sampleRate: content.getUint32(4, true),
    bitsPerSample: content.getUint16(14, true),
  };
  const isSupported =
    [FORMAT_TAG_PCM, FORMAT_TAG_FLOAT].includes(format.formatTag) &&
    [8, 16, 24, 32].includes(format.bitsPerSample) &&
    format.channelCount > 0 &&
    format.sampleRate > 0;
  if (!isSupported) {
    throw createParseError(`Unsupported format=${JSON.stringify(format)}.`);
  }
  return format;
}

function startsWithChunk(content: DataView, remainingLength: number): boolean {
  return (
    content.byteLength >= CHUNK_HEADER_LENGTH &&
    CHUNK_ID_PATTERN.test(readId(content, 0)) &&
    CHUNK_HEADER_LENGTH + content.getUint32(4, true) <= remainingLength
  );
}

function resolveDataLength(
  content: DataView,
  declaredLength: number,
  remainingLength: number,
): number {
  const isPlaceholder =
    declaredLength >= MIN_PLACEHOLDER_SIZE ||
    (declaredLength === 0 && !startsWithChunk(content, remainingLength));
  if (isPlaceholder) {
    return remainingLength;
  }
  if (declaredLength > remainingLength) {
    throw createParseError(
      `The data chunk is truncated: declaredLength=${declaredLength}, remainingLength=${remainingLength}.`,
    );
  }
  return declaredLength;
}

/**
 * Locates the samples of the WAV file at `path` by reading its chunk headers.
 * Resolves to null when it has none, and rejects with `invalid_audio` when it is malformed.
 */
export async function readWavSegment(
  fileStorage: Pick<FileStorage, 'getFileSize' | 'readBytes'>,
  path: string,
): Promise<WavSegment | null> {
  async function readView(offset: number, length: number): Promise<DataView> {
    const bytes = await fileStorage.readBytes(path, { offset, length });
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  const fileSize = await fileStorage.getFileSize(path);
  if (fileSize <= WAV_HEADER_LENGTH) {
    return null;
  }
  const riffHeader = await readView(0, RIFF_HEADER_LENGTH);
  if (readId(riffHeader, 0) !== 'RIFF' || readId(riffHeader, 8) !== 'WAVE') {
    throw createParseError(`No RIFF WAVE signature in path=${path}.`);
  }

  let format: WavFormat | null = null;
  let chunkOffset = RIFF_HEADER_LENGTH;
  for (let index = 0; index < MAX_RIFF_CHUNK_COUNT; index++) {
    const offset = chunkOffset + CHUNK_HEADER_LENGTH;
    if (offset > fileSize) {
      break;
    }
    const chunk = await readView(chunkOffset, CHUNK_READ_LENGTH);
    const id = readId(chunk, 0);
    const declaredLength = chunk.getUint32(4, true);
    const content = new DataView(
      chunk.buffer,
      chunk.byteOffset + CHUNK_HEADER_LENGTH,
      chunk.byteLength - CHUNK_HEADER_LENGTH,
    );

    if (id === 'fmt ') {
      format = parseFormat(content, declaredLength);
    } else if (id === 'data' && format) {
      const dataLength = resolveDataLength(
        content,
        declaredLength,
        fileSize - offset,
      );
      // A partial frame would misalign every sample of the following segments.
      const length = dataLength - (dataLength % getFrameLength(format));
      return length > 0
        ? { path, format, dataRange: { offset, length } }
        : null;
    }
    chunkOffset = offset + declaredLength + getPadLength(declaredLength);
  }
  throw createParseError(`No data chunk after a fmt chunk in path=${path}.`);
}
