import { screen } from '@testing-library/react-native';
import { PROMPTER_RANGES } from '../../src/constants/preferences';
import { enterScriptText } from '../../test/editorDriver';
import { generateProse } from '../../test/generateProse';
import {
  actAndFlush,
  doublePressButton,
  pressButton,
  renderApp,
  restartApp,
} from '../../test/renderApp';

const SENTENCE = 'This is where the reader stopped.';
const BODY = `Launch talk\n${generateProse(500, 1)} ${SENTENCE} ${generateProse(500, 2)}`;
const SENTENCE_INDEX = BODY.indexOf(SENTENCE);
const FRAME = { x: 20, y: 300, width: 240, height: 180 };

async function renderEditor(body = BODY) {
  const app = await renderApp({ bodies: [body] });
  const host = app.adapters.overlayHost;
  host.isPermissionGranted = true;
  await pressButton(/^Launch talk/);
  return { ...app, host, scriptId: app.seededScripts[0].id };
}

async function renderOpenOverlay(body = BODY) {
  const app = await renderEditor(body);
  await pressButton('Prompter');
  return app;
}

/** Returns the request that the next process sends for the same script. */
async function reopenAfterRestart(adapters) {
  const { overlayHost } = (await restartApp(adapters)).adapters;
  overlayHost.isPermissionGranted = true;
  await pressButton('Prompter');
  return overlayHost.window.getState();
}

async function saveBody(services, body) {
  await enterScriptText(body);
  await actAndFlush(() => services.drafts.flushDrafts());
}

describe('starting', () => {
  test('the first request carries the default settings and their ranges', async () => {
    const { host } = await renderOpenOverlay();

    expect(host.window.getState()).toMatchObject({
      script: { body: BODY, characterIndex: 0, wordCount: 1008 },
      settings: { speed: 1, fontSize: 28, lineSpacing: 1.4, opacity: 0.9 },
      ranges: PROMPTER_RANGES,
      portraitFrame: null,
    });
  });

  test('text typed just before the tap is in the window', async () => {
    const { host } = await renderEditor();
    await enterScriptText('Last keystroke');

    await pressButton('Prompter');

    expect(host.window.getState().script.body).toBe('Last keystroke');
  });

  test('a Chinese script hides words per minute', async () => {
    const { host } = await renderOpenOverlay(
      `Launch talk\n${'今天我们发布新产品。'.repeat(5)}`,
    );

    expect(host.window.getState().script.hasWordSpacing).toBe(false);
  });

  test('a double tap starts one window', async () => {
    const { host } = await renderEditor();

    await doublePressButton('Prompter');

    expect(host.calls).toEqual(['startOverlay']);
  });

  test('a failed start shows a message', async () => {
    const { host } = await renderEditor();
    host.startErrorCode = 'start_failed';

    await pressButton('Prompter');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Couldn’t open the prompter/,
    );
  });

  test('a cancelled start shows no message', async () => {
    const { host } = await renderEditor();
    host.startErrorCode = 'start_cancelled';

    await pressButton('Prompter');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a permission revoked during the start leads to the gate', async () => {
    const { host } = await renderEditor();
    host.startErrorCode = 'permission_denied';

    await pressButton('Prompter');

    expect(screen.getByText('Read over any app')).toBeOnTheScreen();
  });
});

describe('persistence', () => {
  test('the frame and font size return after closing and restarting', async () => {
    const { adapters, host } = await renderOpenOverlay();
    await actAndFlush(() => {
      host.simulateFrameChange(FRAME);
      host.simulateSettingsChange({ fontSize: 40 });
      host.simulateClose();
    });

    expect(await reopenAfterRestart(adapters)).toMatchObject({
      portraitFrame: FRAME,
      settings: { fontSize: 40 },
    });
  });

  test('a landscape frame is stored apart from the portrait frame', async () => {
    const { adapters, host } = await renderOpenOverlay();
    await actAndFlush(() =>
      host.simulateFrameChange(FRAME, { isLandscape: true }),
    );

    expect(await reopenAfterRestart(adapters)).toMatchObject({
      portraitFrame: null,
      landscapeFrame: FRAME,
    });
  });

  test('the reading position returns after the process is killed', async () => {
    const { adapters, host } = await renderOpenOverlay();
    await actAndFlush(() => host.simulateScroll(SENTENCE_INDEX));

    const { script } = await reopenAfterRestart(adapters);

    expect(script.characterIndex).toBe(SENTENCE_INDEX);
  });

  test('a script that was read to its end reopens at the top', async () => {
    const { adapters, host } = await renderOpenOverlay();
    await actAndFlush(() => host.simulateScroll(BODY.length));

    const { script } = await reopenAfterRestart(adapters);

    expect(script.characterIndex).toBe(0);
  });

  test('events that arrive after React has unmounted are stored', async () => {
    const { adapters, host } = await renderOpenOverlay();
    screen.unmount();

    await actAndFlush(() => {
      host.simulateScroll(SENTENCE_INDEX);
      host.simulateSettingsChange({ speed: 2.5 });
    });

    expect(await reopenAfterRestart(adapters)).toMatchObject({
      script: { characterIndex: SENTENCE_INDEX },
      settings: { speed: 2.5 },
    });
  });

  test('a speed change in the window sends no command back to it', async () => {
    const { host } = await renderOpenOverlay();

    await actAndFlush(() => host.simulateSettingsChange({ speed: 2.5 }));

    expect(host.calls).toEqual(['startOverlay']);
  });

  test('a reading position that cannot be written shows a message', async () => {
    const { adapters, host } = await renderOpenOverlay();
    adapters.database.failWrites = true;

    await actAndFlush(() => host.simulateScroll(SENTENCE_INDEX));

    expect(screen.getByRole('alert')).toHaveTextContent(
      /where you stopped reading/,
    );
  });
});

describe('changes to scripts', () => {
  test('after 100 words are inserted above, it reopens at the same sentence', async () => {
    const { host, services } = await renderOpenOverlay();
    await actAndFlush(() => {
      host.simulateScroll(SENTENCE_INDEX);
      host.simulateClose();
    });
    const editedBody = `${generateProse(100, 3)}\n${BODY}`;

    await saveBody(services, editedBody);
    await pressButton('Prompter');

    expect(host.window.getState().script.characterIndex).toBe(
      editedBody.indexOf(SENTENCE),
    );
  });

  test('an edit reaches the open window with the remapped position', async () => {
    const { host, services } = await renderOpenOverlay();
    await actAndFlush(() => host.simulateScroll(SENTENCE_INDEX));

    await saveBody(services, `Hello. ${BODY}`);

    expect(host.window.getState().script).toMatchObject({
      body: `Hello. ${BODY}`,
      characterIndex: SENTENCE_INDEX + 'Hello. '.length,
    });
  });

  test('renaming the open script does not interrupt the window', async () => {
    const { host, services, scriptId } = await renderOpenOverlay();

    await actAndFlush(() =>
      services.scripts.updateScript(scriptId, { customTitle: 'Keynote' }),
    );

    expect(host.calls).toEqual(['startOverlay']);
  });

  test('deleting the open script closes the window', async () => {
    const { host, services, scriptId } = await renderOpenOverlay();
    await pressButton('Back');

    await actAndFlush(() => services.scripts.deleteScript(scriptId));

    expect(host.window.getState()).toBeNull();
  });

  test('changes to another script do not reach the window', async () => {
    const { host, services } = await renderOpenOverlay();

    await actAndFlush(async () => {
      const otherScript = await services.scripts.createScript('Other');
      await services.scripts.deleteScript(otherScript.id);
    });

    expect(host.calls).toEqual(['startOverlay']);
  });
});

describe('status banner', () => {
  test('its button closes the window', async () => {
    const { host } = await renderOpenOverlay();

    await pressButton('Close prompter');

    expect(host.window.getState()).toBeNull();
  });

  test('it disappears when the window closes itself', async () => {
    const { host } = await renderOpenOverlay();
    const banner = screen.getByText('Prompter active');

    await actAndFlush(() => host.simulateClose());

    expect(banner).not.toBeOnTheScreen();
  });
});
