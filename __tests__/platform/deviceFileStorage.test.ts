import {
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { NativeModules } from 'react-native';
import type { FileStorage } from '../../src/types/export';
import { createBlobUtilNativeModule } from '../../test/createBlobUtilNativeModule';

const cacheDirectory = mkdtempSync(`${tmpdir()}/glidecue-cache-`);
const blobUtilModule = createBlobUtilNativeModule(cacheDirectory);
const mediaStoreModule = {
  publishFile: jest.fn(),
  removePendingFiles: jest.fn(),
};

// Native modules are looked up on import, so the fakes are registered first.
NativeModules.ReactNativeBlobUtil = blobUtilModule;
NativeModules.MediaStore = mediaStoreModule;
const {
  createDeviceFileStorage,
} = require('../../src/platform/deviceFileStorage');

const fileStorage: FileStorage = createDeviceFileStorage();
let directoryPath: string;
let sourcePath: string;
let outputPath: string;

beforeEach(async () => {
  directoryPath = await fileStorage.createTemporaryDirectory();
  sourcePath = `${directoryPath}/source`;
  outputPath = `${directoryPath}/output`;
  writeFileSync(sourcePath, Uint8Array.of(0, 1, 127, 128, 255));
});

afterEach(() => jest.restoreAllMocks());

afterAll(() => rmSync(cacheDirectory, { recursive: true }));

test('a file size is a number', async () => {
  expect(await fileStorage.getFileSize(sourcePath)).toBe(5);
});

test.each([
  [{ offset: 0, length: 2 }, [0, 1]],
  [{ offset: 3, length: 48 }, [128, 255]],
])(
  'the range %j is read as the unsigned bytes %j',
  async (range, expectedBytes) => {
    expect([...(await fileStorage.readBytes(sourcePath, range))]).toEqual(
      expectedBytes,
    );
  },
);

test('bytes and ranges are appended in call order', async () => {
  await fileStorage.appendBytes(outputPath, Uint8Array.of(200));
  await fileStorage.appendFileRange(outputPath, sourcePath, {
    offset: 2,
    length: 2,
  });

  expect([...readFileSync(outputPath)]).toEqual([200, 127, 128]);
});

test('appending a range reads nothing into JavaScript', async () => {
  const readFile = jest.spyOn(blobUtilModule, 'readFile');

  await fileStorage.appendFileRange(outputPath, sourcePath, {
    offset: 1,
    length: 4,
  });

  expect(readFile).not.toHaveBeenCalled();
});

test('a failed append leaves no slice file', async () => {
  jest
    .spyOn(blobUtilModule, 'writeFile')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(
    fileStorage.appendFileRange(outputPath, sourcePath, {
      offset: 1,
      length: 4,
    }),
  ).rejects.toThrow('ENOSPC');

  expect(readdirSync(directoryPath)).toEqual(['source']);
});

test('text is written as UTF-8 without a byte order mark', async () => {
  await fileStorage.writeText(outputPath, 'é');

  expect([...readFileSync(outputPath)]).toEqual([0xc3, 0xa9]);
});

test('removing a missing path is not an error', async () => {
  await expect(fileStorage.removePath(outputPath)).resolves.toBeUndefined();
});

test('removing temporary files spares the rest of the cache', async () => {
  writeFileSync(`${cacheDirectory}/other`, '');

  await fileStorage.removeTemporaryFiles();

  expect(readdirSync(cacheDirectory)).toEqual(['other']);
});

test.each(['Download', 'Documents/Glidecue'])(
  'removing temporary files covers pending files in %s',
  async directory => {
    mediaStoreModule.removePendingFiles.mockClear();

    await fileStorage.removeTemporaryFiles();

    expect(mediaStoreModule.removePendingFiles).toHaveBeenCalledWith(directory);
  },
);

test('publishing passes the source path, directory and name in that order', async () => {
  await fileStorage.publishFile(sourcePath, 'Download', 'Talk.wav');

  expect(mediaStoreModule.publishFile).toHaveBeenCalledWith(
    sourcePath,
    'Download',
    'Talk.wav',
  );
});
