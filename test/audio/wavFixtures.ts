// Builds WAV files without the app's header writer, so that tests compare two implementations.
import type { WavFormat } from '../../src/export/wavFormat';
import { concatenateBytes } from './concatenateBytes';

export const SPEECH_FORMAT: WavFormat = {
  formatTag: 1,
  channelCount: 1,
  sampleRate: 24_000,
  bitsPerSample: 16,
};

function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, character => character.charCodeAt(0));
}

function encodeLittleEndian(value: number, length: number): Uint8Array {
  return Uint8Array.from(
    { length },
    (_, index) => Math.floor(value / 256 ** index) % 256,
  );
}

export function buildRiffChunk(
  id: string,
  content: Uint8Array,
  declaredLength: number = content.length,
): Uint8Array {
  const isPadded =
    declaredLength === content.length && content.length % 2 === 1;
  return concatenateBytes([
    encodeAscii(id),
    encodeLittleEndian(declaredLength, 4),
    content,
    new Uint8Array(isPadded ? 1 : 0),
  ]);
}

export function buildFormatChunk(
  format: WavFormat = SPEECH_FORMAT,
  extension: Uint8Array = new Uint8Array(),
): Uint8Array {
  const frameLength = (format.channelCount * format.bitsPerSample) / 8;
  return buildRiffChunk(
    'fmt ',
    concatenateBytes([
      encodeLittleEndian(format.formatTag, 2),
      encodeLittleEndian(format.channelCount, 2),
      encodeLittleEndian(format.sampleRate, 4),
      encodeLittleEndian(format.sampleRate * frameLength, 4),
      encodeLittleEndian(frameLength, 2),
      encodeLittleEndian(format.bitsPerSample, 2),
      extension,
    ]),
  );
}

export function buildRiffFile(chunks: Uint8Array[]): Uint8Array {
  return buildRiffChunk(
    'RIFF',
    concatenateBytes([encodeAscii('WAVE'), ...chunks]),
  );
}

export function buildWavFile(
  data: Uint8Array,
  format: WavFormat = SPEECH_FORMAT,
): Uint8Array {
  return buildRiffFile([
    buildFormatChunk(format),
    buildRiffChunk('data', data),
  ]);
}
