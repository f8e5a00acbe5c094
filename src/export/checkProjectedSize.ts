import type { FileStorage } from '../types/export';
import { ExportError } from './ExportError';
import { MAX_DATA_LENGTH } from './wavFormat';

/** Fails an export that cannot fit after its first chunk, instead of after filling the phone. */
export async function checkProjectedSize(
  fileStorage: FileStorage,
  writtenLength: number,
  completedFraction: number,
): Promise<void> {
  const projectedLength = Math.round(writtenLength / completedFraction);
  if (projectedLength > MAX_DATA_LENGTH) {
    throw new ExportError(
      'size_limit_exceeded',
      `projectedLength=${projectedLength} exceeds ${MAX_DATA_LENGTH} bytes.`,
    );
  }
  // The audio exists twice while it is copied from the cache to Downloads.
  const requiredByteCount = 2 * projectedLength - writtenLength;
  const freeByteCount = await fileStorage.getFreeByteCount();
  if (requiredByteCount > freeByteCount) {
    throw new ExportError(
      'storage_full',
      `requiredByteCount=${requiredByteCount} exceeds freeByteCount=${freeByteCount}.`,
    );
  }
}
