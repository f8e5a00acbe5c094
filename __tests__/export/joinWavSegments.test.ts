import { joinWavSegments } from '../../src/export/joinWavSegments';
import { readWavSegment } from '../../src/export/readWavSegment';
import { MAX_DATA_LENGTH, buildWavHeader } from '../../src/export/wavFormat';
import { SPEECH_FORMAT, buildWavFile } from '../../test/audio/wavFixtures';
import { FakeFileStorage } from '../../test/fakes/FakeFileStorage';

async function joinFiles(files: Uint8Array[]) {
  const fileStorage = new FakeFileStorage();
  const directoryPath = await fileStorage.createTemporaryDirectory();
  const segments = await Promise.all(
    files.map((file, index) => {
      fileStorage.writeFile(`${directoryPath}/${index}.wav`, file);
      return readWavSegment(fileStorage, `${directoryPath}/${index}.wav`);
    }),
  );
  const outputPath = `${directoryPath}/output.wav`;
  await joinWavSegments(
    fileStorage,
    segments.filter(segment => segment !== null),
    outputPath,
  );
  return {
    output: fileStorage.readFile(outputPath),
    fileCount: fileStorage.temporaryFiles.size,
  };
}

describe('joinWavSegments', () => {
  const files = [
    buildWavFile(Uint8Array.of(1, 2)),
    buildWavFile(Uint8Array.of(3, 4, 5, 6)),
  ];

  test('writes all samples in order under one header', async () => {
    expect((await joinFiles(files)).output).toEqual(
      buildWavFile(Uint8Array.of(1, 2, 3, 4, 5, 6)),
    );
  });

  test('removes the input files', async () => {
    expect((await joinFiles(files)).fileCount).toBe(1);
  });

  test('pads an odd data length once, at the end', async () => {
    const format = { ...SPEECH_FORMAT, bitsPerSample: 8 };
    const { output } = await joinFiles(
      [1, 2, 3].map(sample => buildWavFile(Uint8Array.of(sample), format)),
    );
    expect(output).toEqual(buildWavFile(Uint8Array.of(1, 2, 3), format));
  });

  test.each([
    { sampleRate: 16_000 },
    { channelCount: 2 },
    { bitsPerSample: 8 },
  ])('rejects a segment that differs by %j', async changes => {
    const otherFile = buildWavFile(new Uint8Array(8), {
      ...SPEECH_FORMAT,
      ...changes,
    });
    await expect(joinFiles([...files, otherFile])).rejects.toMatchObject({
      code: 'format_mismatch',
    });
  });
});

describe('buildWavHeader', () => {
  test('does not overflow the RIFF size at the maximum data length', () => {
    const header = new DataView(
      buildWavHeader(SPEECH_FORMAT, MAX_DATA_LENGTH).buffer,
    );
    expect(header.getUint32(4, true)).toBeGreaterThan(MAX_DATA_LENGTH);
  });

  test('throws above the maximum data length', () => {
    expect(() => buildWavHeader(SPEECH_FORMAT, MAX_DATA_LENGTH + 1)).toThrow(
      RangeError,
    );
  });
});
