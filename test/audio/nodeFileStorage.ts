import { createReadStream, createWriteStream } from 'node:fs';
import { appendFile, rm, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { ByteRange, FileStorage } from '../../src/types/export';

const BUFFER_SIZE = 1024 * 1024;

function openRange(path: string, { offset, length }: ByteRange) {
  return createReadStream(path, {
    start: offset,
    end: offset + length - 1,
    highWaterMark: BUFFER_SIZE,
  });
}

/** The operations that joining needs, on real files. */
export const nodeFileStorage = {
  getFileSize: async path => (await stat(path)).size,
  readBytes: (path, range) => buffer(openRange(path, range)),
  appendBytes: (path, bytes) => appendFile(path, bytes),
  appendFileRange: (path, sourcePath, range) =>
    pipeline(
      openRange(sourcePath, range),
      createWriteStream(path, { flags: 'a' }),
    ),
  removePath: path => rm(path, { recursive: true, force: true }),
} satisfies Partial<FileStorage>;
