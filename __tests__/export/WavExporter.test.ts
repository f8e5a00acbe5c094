import { SPEECH_FORMAT, buildWavFile } from '../../test/audio/wavFixtures';
import {
  createExportFixture,
  createExportRequest,
} from '../../test/createExportFixture';

const OTHER_FORMAT = { ...SPEECH_FORMAT, sampleRate: 16_000 };
const OTHER_FORMAT_FILE = buildWavFile(Uint8Array.of(9, 9), OTHER_FORMAT);
const EMPTY_FILE = new Uint8Array();
const EXPECTED_URI = 'Download/Launch-20260314-0926.wav';

/** Returns a file with one 16-bit sample per value. */
const buildFile = (...samples: number[]) =>
  buildWavFile(new Uint8Array(Int16Array.from(samples).buffer));

let fixture: ReturnType<typeof createExportFixture>;

async function exportOutputs(chunkCount: number, outputs: Uint8Array[]) {
  fixture.audioExporter.queuedOutputs = outputs;
  await fixture.wavExporter.exportWav(createExportRequest(chunkCount));
  return fixture.fileStorage.publishedFiles.get(EXPECTED_URI);
}

// Timers stay frozen, as they are while the Activity is paused.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 2, 14, 9, 26) });
  fixture = createExportFixture();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('a successful export', () => {
  test('leaves only a file named after the title and time', async () => {
    await fixture.wavExporter.exportWav(createExportRequest(3));
    expect(fixture.listAllPaths()).toEqual([EXPECTED_URI]);
  });

  test('holds the samples of every chunk in order', async () => {
    expect(
      await exportOutputs(3, [buildFile(1), buildFile(2, 3), buildFile(4)]),
    ).toEqual(buildFile(1, 2, 3, 4));
  });

  test('uses the requested voice, pitch and rate', async () => {
    await fixture.wavExporter.exportWav(createExportRequest());
    expect(fixture.audioExporter.requests).toMatchObject([
      { voiceId: 'en-us-local', pitch: 1.3, rate: 0.8 },
    ]);
  });

  test('numbers a second export within the same minute', async () => {
    await fixture.wavExporter.exportWav(createExportRequest());
    await fixture.wavExporter.exportWav(createExportRequest());
    expect(fixture.listAllPaths()).toEqual([
      EXPECTED_URI,
      'Download/Launch-20260314-0926 (2).wav',
    ]);
  });

  test('ignores a second request while it runs', async () => {
    const request = createExportRequest();
    await Promise.all([
      fixture.wavExporter.exportWav(request),
      fixture.wavExporter.exportWav(request),
    ]);
    expect(fixture.listAllPaths()).toEqual([EXPECTED_URI]);
  });

  test('keeps the screen on only while it runs', async () => {
    const completion = fixture.wavExporter.exportWav(createExportRequest());
    expect(fixture.appWindow.isScreenKeptOn).toBe(true);
    await completion;
    expect(fixture.appWindow.isScreenKeptOn).toBe(false);
  });

  test('reports rising progress within a single chunk', async () => {
    const percents: number[] = [];
    fixture.wavExporter.subscribe(
      state => state.status === 'running' && percents.push(state.percent),
    );
    fixture.audioExporter.synthesisDurationMs = 2000;

    await Promise.all([
      fixture.wavExporter.exportWav(createExportRequest()),
      jest.advanceTimersByTimeAsync(3000),
    ]);

    expect(percents.length).toBeGreaterThan(8);
    expect(percents).toEqual(
      [...new Set(percents)].sort((first, second) => first - second),
    );
  });
});

describe('irregular engine output', () => {
  test('synthesizes a chunk in another format again', async () => {
    expect(
      await exportOutputs(2, [buildFile(1), OTHER_FORMAT_FILE, buildFile(2)]),
    ).toEqual(buildFile(1, 2));
  });

  test('synthesizes the first chunk again when it is the outlier', async () => {
    expect(
      await exportOutputs(2, [
        OTHER_FORMAT_FILE,
        buildFile(2),
        buildFile(2),
        buildFile(1),
      ]),
    ).toEqual(buildFile(1, 2));
  });

  test('fails when the second attempt also has another format', async () => {
    await exportOutputs(3, [
      buildFile(1),
      buildFile(2),
      OTHER_FORMAT_FILE,
      OTHER_FORMAT_FILE,
    ]);
    expect(fixture.getToastText()).toMatch(/changed its sound quality/);
    expect(fixture.listAllPaths()).toEqual([]);
  });

  test('synthesizes an empty chunk again', async () => {
    expect(await exportOutputs(1, [EMPTY_FILE, buildFile(1)])).toEqual(
      buildFile(1),
    );
  });

  test('skips a silent chunk that has no words', async () => {
    const request = createExportRequest();
    fixture.audioExporter.queuedOutputs = [
      buildFile(1),
      EMPTY_FILE,
      EMPTY_FILE,
    ];
    await fixture.wavExporter.exportWav({
      ...request,
      body: request.body + '♪'.repeat(500),
    });
    expect(fixture.audioExporter.requests).toHaveLength(3);
    expect(fixture.fileStorage.publishedFiles.get(EXPECTED_URI)).toEqual(
      buildFile(1),
    );
  });

  test('fails instead of omitting words that stay silent', async () => {
    await exportOutputs(2, [buildFile(1), EMPTY_FILE, EMPTY_FILE]);
    expect(fixture.getToastText()).toMatch(/made no sound/);
    expect(fixture.listAllPaths()).toEqual([]);
  });

  test('fails for a script with nothing to speak', async () => {
    await fixture.wavExporter.exportWav({
      ...createExportRequest(),
      body: '* * *',
    });
    expect(fixture.getToastText()).toMatch(/made no sound/);
  });

  test('fails when a chunk is not a WAV file', async () => {
    await exportOutputs(1, [new Uint8Array(100)]);
    expect(fixture.getToastText()).toMatch(/can’t be saved/);
  });
});

describe('failure messages', () => {
  test.each([
    ['engine_unavailable', /engine didn’t start/],
    ['voice_unavailable', /isn’t available offline/],
  ] as const)('explains %s', async (code, expectedMessage) => {
    fixture.audioExporter.openErrorCode = code;
    await fixture.wavExporter.exportWav(createExportRequest());
    expect(fixture.getToastText()).toMatch(expectedMessage);
  });

  test('explains a write to a full disk', async () => {
    fixture.fileStorage.failWrites = true;
    await fixture.wavExporter.exportWav(createExportRequest());
    expect(fixture.getToastText()).toMatch(/Not enough storage/);
  });

  test('explains a refused permission before any synthesis', async () => {
    fixture.permissions.isStorageGranted = false;
    await fixture.wavExporter.exportWav(createExportRequest());
    expect(fixture.getToastText()).toMatch(/needs storage access/);
    expect(fixture.audioExporter.requests).toEqual([]);
  });

  test('refuses after one chunk when the rest cannot fit on the phone', async () => {
    fixture.fileStorage.freeByteCount = 1_000_000;
    await fixture.wavExporter.exportWav(createExportRequest(10));
    expect(fixture.getToastText()).toMatch(/Not enough storage/);
    expect(fixture.audioExporter.requests).toHaveLength(1);
  });

  test('refuses after one chunk when the file would exceed 4 GB', async () => {
    await exportOutputs(100, [buildWavFile(new Uint8Array(44_000_000))]);
    expect(fixture.getToastText()).toMatch(/Too long for one .wav file/);
    expect(fixture.audioExporter.requests).toHaveLength(1);
  });
});

describe('removeTemporaryFiles', () => {
  test('spares the files of a running export', async () => {
    fixture.audioExporter.beforeOperation = () =>
      fixture.wavExporter.removeTemporaryFiles();
    await fixture.wavExporter.exportWav(createExportRequest(2));
    expect(fixture.listAllPaths()).toEqual([EXPECTED_URI]);
  });

  test('logs a storage error instead of rejecting', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    fixture.fileStorage.beforeOperation = () =>
      Promise.reject(new Error('EIO'));
    await fixture.wavExporter.removeTemporaryFiles();
    expect(warn).toHaveBeenCalledTimes(1);
  });
});
