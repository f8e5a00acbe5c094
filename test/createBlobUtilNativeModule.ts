import { Buffer } from 'node:buffer';
import fs from 'node:fs';

type Callback = (...results: unknown[]) => void;

/** The Android side of react-native-blob-util on real files, with the result shapes of its Java source. */
export function createBlobUtilNativeModule(cacheDirectory: string) {
  function writeBytes(path: string, bytes: Buffer, isAppend: boolean): number {
    fs.writeFileSync(path, bytes, { flag: isAppend ? 'a' : 'w' });
    return bytes.length;
  }

  function rejectNetworkAccess(): never {
    throw new Error('The app must not call the network methods.');
  }

  return {
    getConstants: () => ({ CacheDir: cacheDirectory }),
    addListener: () => undefined,
    removeListeners: () => undefined,
    fetchBlob: rejectNetworkAccess,
    fetchBlobForm: rejectNetworkAccess,

    exists: (path: string, callback: Callback) =>
      callback(fs.existsSync(path), false),
    stat: (path: string, callback: Callback) =>
      callback(null, { size: String(fs.statSync(path).size) }),
    mkdir: async (path: string) => fs.mkdirSync(path, { recursive: true }),

    unlink(path: string, callback: Callback) {
      if (!fs.existsSync(path)) {
        return callback(`Failed to delete '${path}'`, false);
      }
      fs.rmSync(path, { recursive: true });
      return callback(null, true);
    },

    async slice(sourcePath: string, path: string, start: number, end: number) {
      writeBytes(path, fs.readFileSync(sourcePath).subarray(start, end), false);
      return path;
    },

    async readFile(path: string, encoding: string) {
      const bytes = fs.readFileSync(path);
      return encoding === 'ascii'
        ? [...Int8Array.from(bytes)]
        : bytes.toString();
    },

    writeFile: async (
      path: string,
      encoding: string,
      data: string,
      _isTransformed: boolean,
      isAppend: boolean,
    ) =>
      writeBytes(
        path,
        encoding === 'uri' ? fs.readFileSync(data) : Buffer.from(data),
        isAppend,
      ),

    writeFileArray: async (path: string, data: number[], isAppend: boolean) =>
      writeBytes(path, Buffer.from(data), isAppend),
  };
}
