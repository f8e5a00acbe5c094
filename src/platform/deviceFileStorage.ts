import ReactNativeBlobUtil from 'react-native-blob-util';
import { AUDIO_DIRECTORY, TEXT_DIRECTORY } from '../constants/export';
import NativeMediaStore from '../specs/NativeMediaStore';
import type { ByteRange, FileStorage } from '../types/export';

const { fs } = ReactNativeBlobUtil;

function getTemporaryRoot(): string {
  return `${fs.dirs.CacheDir}/export`;
}

async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** The library cannot seek, so a range is copied to a file of its own for `consumeSlice`. */
async function withSlice<Result>(
  path: string,
  { offset, length }: ByteRange,
  consumeSlice: (slicePath: string) => Promise<Result>,
): Promise<Result> {
  const slicePath = `${path}.slice`;
  try {
    await fs.slice(path, slicePath, offset, offset + length);
    return await consumeSlice(slicePath);
  } finally {
    await removePath(slicePath);
  }
}

export function createDeviceFileStorage(): FileStorage {
  let directoryCount = 0;

  return {
    getFreeByteCount: () => NativeMediaStore.getFreeByteCount(),

    async createTemporaryDirectory() {
      const path = `${getTemporaryRoot()}/${Date.now()}-${directoryCount++}`;
      await fs.mkdir(path);
      return path;
    },

    async removeTemporaryFiles() {
      await Promise.all([
        removePath(getTemporaryRoot()),
        NativeMediaStore.removePendingFiles(AUDIO_DIRECTORY),
        NativeMediaStore.removePendingFiles(TEXT_DIRECTORY),
      ]);
    },

    removePath,

    getFileSize: async path => (await fs.stat(path)).size,

    // The library's "ascii" encoding is an array of bytes, signed when read.
    readBytes: (path, range) =>
      withSlice(path, range, async slicePath =>
        Uint8Array.from(await fs.readFile(slicePath, 'ascii')),
      ),

    async writeText(path, text) {
      await fs.writeFile(path, text, 'utf8');
    },

    async appendBytes(path, bytes) {
      await fs.appendFile(path, Array.from(bytes), 'ascii');
    },

    async appendFileRange(path, sourcePath, range) {
      await withSlice(sourcePath, range, slicePath =>
        fs.appendFile(path, slicePath, 'uri'),
      );
    },

    listPublishedNames: directory =>
      NativeMediaStore.listPublishedNames(directory),

    publishFile: (sourcePath, directory, name) =>
      NativeMediaStore.publishFile(sourcePath, directory, name),

    removePublishedFile: uri => NativeMediaStore.removePublishedFile(uri),
  };
}
