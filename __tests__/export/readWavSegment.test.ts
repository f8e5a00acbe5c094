import fc from 'fast-check';
import { readWavSegment } from '../../src/export/readWavSegment';
import {
  SPEECH_FORMAT,
  buildFormatChunk,
  buildRiffChunk,
  buildRiffFile,
  buildWavFile,
} from '../../test/audio/wavFixtures';
import { FakeFileStorage } from '../../test/fakes/FakeFileStorage';

const SAMPLES = Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9, 10);
const METADATA_CHUNK = buildRiffChunk('LIST', new Uint8Array(27));

async function parseFile(file: Uint8Array) {
  const fileStorage = new FakeFileStorage();
  fileStorage.temporaryFiles.set('input.wav', file);
  const segment = await readWavSegment(fileStorage, 'input.wav');
  const { offset, length } = segment?.dataRange ?? { offset: 0, length: 0 };
  return {
    segment,
    data: file.slice(offset, offset + length),
    readByteCount: fileStorage.readByteCount,
  };
}

describe('readWavSegment', () => {
  test.each([0, 0x7fff_f000, 0x7fff_ffff, 0xffff_ffff])(
    'reads to the end of the file for the placeholder size %d',
    async declaredLength => {
      const file = buildRiffFile([
        buildFormatChunk(),
        buildRiffChunk('data', SAMPLES, declaredLength),
      ]);
      expect((await parseFile(file)).data).toEqual(SAMPLES);
    },
  );

  test('drops a partial last frame', async () => {
    expect((await parseFile(buildWavFile(SAMPLES.slice(0, 5)))).data).toEqual(
      SAMPLES.slice(0, 4),
    );
  });

  test('takes the format tag of an extensible header from its subformat', async () => {
    const extension = new Uint8Array(24);
    extension[8] = SPEECH_FORMAT.formatTag;
    const file = buildRiffFile([
      buildFormatChunk({ ...SPEECH_FORMAT, formatTag: 0xfffe }, extension),
      buildRiffChunk('data', SAMPLES),
    ]);
    expect((await parseFile(file)).segment?.format).toEqual(SPEECH_FORMAT);
  });

  test.each([
    ['an empty file', new Uint8Array()],
    ['a header that was never filled in', new Uint8Array(44)],
    ['a header without samples', buildWavFile(new Uint8Array())],
    [
      'an empty data chunk before metadata',
      buildRiffFile([
        buildFormatChunk(),
        buildRiffChunk('data', new Uint8Array()),
        METADATA_CHUNK,
      ]),
    ],
  ])('finds no samples in %s', async (_, file) => {
    expect((await parseFile(file)).segment).toBeNull();
  });

  test.each([
    ['another container', new Uint8Array(100).fill(7)],
    [
      'compressed audio',
      buildWavFile(SAMPLES, { ...SPEECH_FORMAT, formatTag: 0x55 }),
    ],
    [
      'zero channels',
      buildWavFile(SAMPLES, { ...SPEECH_FORMAT, channelCount: 0 }),
    ],
    ['a truncated data chunk', buildWavFile(SAMPLES).slice(0, -2)],
    [
      'a missing data chunk',
      buildRiffFile([buildFormatChunk(), METADATA_CHUNK]),
    ],
    [
      'a missing fmt chunk',
      buildRiffFile([METADATA_CHUNK, buildRiffChunk('data', SAMPLES)]),
    ],
  ])('rejects %s', async (_, file) => {
    await expect(parseFile(file)).rejects.toMatchObject({
      code: 'invalid_audio',
    });
  });

  describe('with any format and extra chunks', () => {
    const extraChunks = fc.array(
      fc
        .tuple(fc.constantFrom('LIST', 'JUNK', 'fact'), fc.nat(9000))
        .map(([id, length]) => buildRiffChunk(id, new Uint8Array(length))),
      { maxLength: 3 },
    );
    const formats = fc.record({
      formatTag: fc.constant(1),
      channelCount: fc.integer({ min: 1, max: 2 }),
      sampleRate: fc.integer({ min: 8000, max: 96_000 }),
      bitsPerSample: fc.constantFrom(8, 16, 24, 32),
    });
    // 48 bytes are a whole number of frames in each of these formats.
    const inputs = fc
      .tuple(
        formats,
        fc.uint8Array({ minLength: 48, maxLength: 48 }),
        extraChunks,
        extraChunks,
        extraChunks,
      )
      .map(([format, data, leadingChunks, middleChunks, trailingChunks]) => ({
        format,
        data,
        file: buildRiffFile([
          ...leadingChunks,
          buildFormatChunk(format),
          ...middleChunks,
          buildRiffChunk('data', data),
          ...trailingChunks,
        ]),
      }));
    const parameters = { seed: 64, numRuns: 200 };

    test('finds the exact format and samples', async () => {
      await fc.assert(
        fc.asyncProperty(inputs, async ({ format, data, file }) => {
          expect(await parseFile(file)).toMatchObject({
            segment: { format },
            data,
          });
        }),
        parameters,
      );
    });

    test('reads at most 4 KB', async () => {
      await fc.assert(
        fc.asyncProperty(inputs, async ({ file }) => {
          expect((await parseFile(file)).readByteCount).toBeLessThanOrEqual(
            4096,
          );
        }),
        parameters,
      );
    });
  });

  test('either stays inside a corrupted file or rejects it as invalid', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.nat(43),
        fc.nat(255),
        fc.nat(54),
        async (index, value, length) => {
          const file = buildWavFile(SAMPLES)
            .with(index, value)
            .slice(0, length);
          const outcome = await parseFile(file).then(
            ({ segment, data }) =>
              data.length === (segment?.dataRange.length ?? 0)
                ? 'in_bounds'
                : 'out_of_bounds',
            error => error.code,
          );
          expect(['in_bounds', 'invalid_audio']).toContain(outcome);
        },
      ),
      { seed: 65, numRuns: 1000 },
    );
  });
});
