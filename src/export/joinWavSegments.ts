import type { FileStorage } from '../types/export';
import type { Listener } from '../types/subscription';
import { ExportError } from './ExportError';
import type { WavSegment } from './readWavSegment';
import {
  type WavFormat,
  buildWavHeader,
  getPadLength,
  isSameFormat,
} from './wavFormat';

export function sumDataLengths(segments: WavSegment[]): number {
  return segments.reduce((sum, { dataRange }) => sum + dataRange.length, 0);
}

/** Throws `format_mismatch` if one header cannot describe all `segments`. */
export function assertFormat(segments: WavSegment[], format: WavFormat): void {
  const outlier = segments.find(
    segment => !isSameFormat(segment.format, format),
  );
  if (outlier) {
    throw new ExportError(
      'format_mismatch',
      `Expected format=${JSON.stringify(format)}, received ${JSON.stringify(outlier.format)}.`,
    );
  }
}

/**
 * Writes the samples of `segments` under one header to the new file `outputPath`.
 * Removes each segment's file once it is copied, so disk usage stays near one copy of the audio.
 * `onProgress` receives the copied fraction, and may throw to abort.
 */
export async function joinWavSegments(
  fileStorage: Pick<
    FileStorage,
    'appendBytes' | 'appendFileRange' | 'removePath'
  >,
  segments: WavSegment[],
  outputPath: string,
  onProgress?: Listener<number>,
): Promise<void> {
  if (segments.length === 0) {
    throw new ExportError('empty_audio', 'segments is empty.');
  }
  const { format } = segments[0];
  assertFormat(segments, format);
  const dataLength = sumDataLengths(segments);

  await fileStorage.appendBytes(outputPath, buildWavHeader(format, dataLength));
  for (const [index, { path, dataRange }] of segments.entries()) {
    await fileStorage.appendFileRange(outputPath, path, dataRange);
    await fileStorage.removePath(path);
    onProgress?.((index + 1) / segments.length);
  }
  const padLength = getPadLength(dataLength);
  if (padLength > 0) {
    await fileStorage.appendBytes(outputPath, new Uint8Array(padLength));
  }
}
