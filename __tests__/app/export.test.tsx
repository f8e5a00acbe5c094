import { screen } from '@testing-library/react-native';
import { createFakeAdapters } from '../../test/createFakeAdapters';
import { actAndFlush, pressButton, renderApp } from '../../test/renderApp';

const BODY = 'Welcome everyone\n  Today we launch <R&D>. \n';
const WAV_NAME_PATTERN = /Welcome everyone-\d{8}-\d{4}\.wav$/;

async function openSheet(buttonName: 'Share' | 'Speak') {
  const app = await renderApp({ bodies: ['Other script', BODY] });
  await pressButton(/^Welcome everyone/);
  await pressButton(buttonName);
  return { ...app.adapters, services: app.services };
}

/** Starts an export whose synthesis stays pending until `finishSynthesis` is called. */
async function startPendingExport() {
  const app = await openSheet('Speak');
  let resolveSynthesis: () => void;
  const synthesis = new Promise<void>(resolve => {
    resolveSynthesis = resolve;
  });
  app.audioExporter.beforeOperation = name =>
    name === 'synthesizeToFile' ? synthesis : undefined;
  await pressButton('Export .wav');
  return { ...app, finishSynthesis: () => actAndFlush(resolveSynthesis) };
}

describe('Export .wav', () => {
  it('puts a file named after the title in Downloads', async () => {
    const { fileStorage } = await openSheet('Speak');

    await pressButton('Export .wav');

    expect(await fileStorage.listPublishedNames('Download')).toEqual([
      expect.stringMatching(WAV_NAME_PATTERN),
    ]);
  });

  it('uses the voice, pitch and rate of the panel', async () => {
    const { audioExporter, services } = await openSheet('Speak');
    await actAndFlush(() =>
      services.preferences.updateVoiceSettings({ pitch: 1.4, rate: 0.7 }),
    );

    await pressButton('Export .wav');

    const voiceId = services.speechPlayer.getState().voice?.id;
    expect(audioExporter.requests).toMatchObject([
      { voiceId, pitch: 1.4, rate: 0.7 },
    ]);
  });

  it('stops playback first', async () => {
    await startPendingExport();

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('shows progress, then the saved name', async () => {
    const { finishSynthesis } = await startPendingExport();
    expect(
      screen.getByRole('progressbar', { name: 'Export progress' }),
    ).toBeOnTheScreen();

    await finishSynthesis();

    expect(screen.getByText(WAV_NAME_PATTERN)).toBeOnTheScreen();
  });

  it('is offered again once the saved name is dismissed', async () => {
    await openSheet('Speak');
    await pressButton('Export .wav');

    await pressButton('Dismiss');

    expect(screen.getByRole('button', { name: 'Export .wav' })).toBeEnabled();
  });

  it('is offered again when the script is reopened', async () => {
    await openSheet('Speak');
    await pressButton('Export .wav');

    await pressButton('Close');
    await pressButton('Back');
    await pressButton(/^Welcome everyone/);
    await pressButton('Speak');

    expect(screen.getByRole('button', { name: 'Export .wav' })).toBeEnabled();
  });

  it('leaves no file after Cancel', async () => {
    const { fileStorage, finishSynthesis } = await startPendingExport();

    await pressButton('Cancel');
    await finishSynthesis();

    expect([
      ...fileStorage.temporaryFiles,
      ...fileStorage.publishedFiles,
    ]).toEqual([]);
  });

  it('continues after the sheet closes', async () => {
    const { finishSynthesis } = await startPendingExport();

    await pressButton('Close');
    await finishSynthesis();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Audio saved to Downloads',
    );
  });

  it('names the script being exported in the sheet of another script', async () => {
    await startPendingExport();

    await pressButton('Close');
    await pressButton('Back');
    await pressButton(/^Other script/);
    await pressButton('Speak');

    expect(screen.getByText('Exporting “Welcome everyone”')).toBeOnTheScreen();
  });

  it('toasts the reason for a failure and offers a retry', async () => {
    const { audioExporter } = await openSheet('Speak');
    audioExporter.synthesisErrorCode = 'synthesis_failed';

    await pressButton('Export .wav');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /speech engine stopped/,
    );
    expect(screen.getByRole('button', { name: 'Retry export' })).toBeEnabled();
  });

  it('removes the temporary files of a killed process at start-up', async () => {
    const adapters = await createFakeAdapters();
    adapters.fileStorage.temporaryFiles.set(
      '/cache/export/0/0.wav',
      new Uint8Array(100),
    );

    await renderApp({ adapters });

    expect(adapters.fileStorage.temporaryFiles.size).toBe(0);
  });
});

describe('Share', () => {
  it('copies the exact body', async () => {
    const { clipboard } = await openSheet('Share');

    await pressButton('Copy');

    expect(clipboard.text).toBe(BODY);
  });

  it('saves the text in Documents/Glidecue', async () => {
    const { fileStorage } = await openSheet('Share');

    await pressButton('Save text');

    expect([...fileStorage.publishedFiles]).toEqual([
      [
        'Documents/Glidecue/Welcome everyone.txt',
        new TextEncoder().encode(BODY),
      ],
    ]);
  });

  it('names the numbered file of a second save', async () => {
    await openSheet('Share');
    await pressButton('Save text');

    await pressButton('Share');
    await pressButton('Save text');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Welcome everyone \(2\)\.txt/,
    );
  });

  it('sends the watermark, title and body to the print dialog', async () => {
    const { printer } = await openSheet('Share');

    await pressButton('Print PDF');

    expect(printer.jobs[0].html).toMatch(
      /Teleprompter script.*Welcome everyone<\/h1>.*Today we launch &lt;R&amp;D&gt;/s,
    );
  });
});
