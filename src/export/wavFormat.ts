export const FORMAT_TAG_PCM = 1;
export const FORMAT_TAG_FLOAT = 3;

export const WAV_HEADER_LENGTH = 44;

/** A RIFF chunk starts with a four-character id and a 32-bit size. */
export const CHUNK_HEADER_LENGTH = 8;

export const BASIC_FORMAT_LENGTH = 16;

/** The 32-bit RIFF size also counts the header and a pad byte. */
export const MAX_DATA_LENGTH = 0xffff_ffff - WAV_HEADER_LENGTH;

export interface WavFormat {
  formatTag: number;
  channelCount: number;
  sampleRate: number;
  bitsPerSample: number;
}

/** Returns the length in bytes of one sample of every channel. */
export function getFrameLength(format: WavFormat): number {
  return (format.channelCount * format.bitsPerSample) / 8;
}

export function isSameFormat(first: WavFormat, second: WavFormat): boolean {
  return (
    first.formatTag === second.formatTag &&
    first.channelCount === second.channelCount &&
    first.sampleRate === second.sampleRate &&
    first.bitsPerSample === second.bitsPerSample
  );
}

/** RIFF follows a chunk of odd length with one pad byte. */
export function getPadLength(chunkLength: number): number {
  return chunkLength % 2;
}

export function buildWavHeader(
  format: WavFormat,
  dataLength: number,
): Uint8Array {
  if (dataLength > MAX_DATA_LENGTH) {
    throw new RangeError(
      `dataLength=${dataLength} exceeds ${MAX_DATA_LENGTH} bytes.`,
    );
  }
  const header = new Uint8Array(WAV_HEADER_LENGTH);
  const view = new DataView(header.buffer);
  const writeId = (offset: number, id: string): void =>
    header.set(
      Array.from(id, character => character.charCodeAt(0)),
      offset,
    );
  const fileSize = WAV_HEADER_LENGTH + dataLength + getPadLength(dataLength);
  const frameLength = getFrameLength(format);

  writeId(0, 'RIFF');
  view.setUint32(4, fileSize - CHUNK_HEADER_LENGTH, true);
  writeId(8, 'WAVE');
  writeId(12, 'fmt ');
  view.setUint32(16, BASIC_FORMAT_LENGTH, true);
  view.setUint16(20, format.formatTag, true);
  view.setUint16(22, format.channelCount, true);
  view.setUint32(24, format.sampleRate, true);
  view.setUint32(28, format.sampleRate * frameLength, true);
  view.setUint16(32, frameLength, true);
  view.setUint16(34, format.bitsPerSample, true);
  writeId(36, 'data');
  view.setUint32(40, dataLength, true);
  return header;
}
