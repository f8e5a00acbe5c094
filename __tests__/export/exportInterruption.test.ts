import {
  createExportFixture,
  createExportRequest,
} from '../../test/createExportFixture';

type Fixture = ReturnType<typeof createExportFixture>;

/** Exports two chunks, calling `onStep` at the start of each adapter call. */
async function runExport(
  onStep: (stepIndex: number, fixture: Fixture) => void | Promise<void>,
) {
  const fixture = createExportFixture();
  const stepNames: string[] = [];
  const beforeOperation = (name: string) =>
    onStep(stepNames.push(name) - 1, fixture);
  fixture.fileStorage.beforeOperation = beforeOperation;
  fixture.audioExporter.beforeOperation = beforeOperation;
  await fixture.wavExporter.exportWav(createExportRequest(2));
  return { fixture, stepNames };
}

async function listStepNames() {
  const { stepNames } = await runExport(() => undefined);
  expect(stepNames).toEqual(
    expect.arrayContaining([
      'openEngine',
      'synthesizeToFile',
      'readBytes',
      'appendFileRange',
      'publishFile',
    ]),
  );
  return stepNames;
}

async function interruptAtStep(
  targetIndex: number,
  interrupt: (fixture: Fixture) => void | Promise<void>,
) {
  const { fixture, stepNames } = await runExport((stepIndex, runningFixture) =>
    stepIndex === targetIndex ? interrupt(runningFixture) : undefined,
  );
  return {
    stepName: stepNames[targetIndex],
    status: fixture.wavExporter.getState().status,
    hasToast: fixture.getToastText() !== undefined,
    paths: fixture.listAllPaths(),
    isEngineOpen: fixture.audioExporter.isOpen,
    isScreenKeptOn: fixture.appWindow.isScreenKeptOn,
  };
}

const injectFailure = () => Promise.reject(new Error('Injected failure.'));

const NO_HELD_RESOURCES = {
  paths: [],
  isEngineOpen: false,
  isScreenKeptOn: false,
};

afterEach(() => jest.restoreAllMocks());

describe('an interrupted export', () => {
  test('leaves nothing behind after a failure at any step before the cleanup', async () => {
    for (const [stepIndex, stepName] of (await listStepNames())
      .slice(0, -1)
      .entries()) {
      expect(await interruptAtStep(stepIndex, injectFailure)).toEqual({
        stepName,
        status: 'failed',
        hasToast: true,
        ...NO_HELD_RESOURCES,
      });
    }
  });

  test('leaves nothing behind after a cancellation at any step', async () => {
    for (const [stepIndex, stepName] of (await listStepNames()).entries()) {
      expect(
        await interruptAtStep(stepIndex, ({ wavExporter }) =>
          wavExporter.cancelExport(),
        ),
      ).toEqual({
        stepName,
        status: 'idle',
        hasToast: false,
        ...NO_HELD_RESOURCES,
      });
    }
  });

  test('still succeeds when only the cleanup fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const cleanupIndex = (await listStepNames()).length - 1;
    expect(await interruptAtStep(cleanupIndex, injectFailure)).toMatchObject({
      status: 'done',
    });
  });

  test('cancels without waiting for an engine that never answers', async () => {
    const synthesisIndex = (await listStepNames()).indexOf('synthesizeToFile');
    const outcome = await interruptAtStep(
      synthesisIndex,
      ({ wavExporter }) => new Promise(() => wavExporter.cancelExport()),
    );
    expect(outcome).toMatchObject({ status: 'idle' });
  });

  test('does not affect the next export', async () => {
    const { wavExporter } = createExportFixture();
    const cancelledExport = wavExporter.exportWav(createExportRequest());
    wavExporter.cancelExport();
    await cancelledExport;

    await wavExporter.exportWav(createExportRequest());

    expect(wavExporter.getState().status).toBe('done');
  });
});
