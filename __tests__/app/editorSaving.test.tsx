import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  enterScriptText,
  getScriptInput,
  openEditor,
} from '../../test/editorDriver';
import { getCard } from '../../test/libraryQueries';
import {
  actAndFlush,
  advanceTime,
  doublePressButton,
  mountApp,
  pressButton,
  restartApp,
} from '../../test/renderApp';

const AUTOSAVE_DELAY_MS = 500;

/** Opens "Hello" and changes it to "Hello there" while every write fails. */
async function editWithFailingWrites() {
  const app = await openEditor('Hello');
  app.adapters.database.failWrites = true;
  await enterScriptText('Hello there');
  return app;
}

describe('autosave', () => {
  test('creates one script when Back is tapped twice', async () => {
    const { services } = await openEditor();
    await enterScriptText('Hello');
    await doublePressButton('Back');

    expect(await services.scripts.listScripts()).toHaveLength(1);
  });

  test.each([
    ['Saving…', AUTOSAVE_DELAY_MS - 1],
    ['Saved', AUTOSAVE_DELAY_MS],
  ])('shows "%s" %d ms after a keystroke', async (expectedText, elapsedMs) => {
    await openEditor();
    await enterScriptText('Hello');
    await advanceTime(elapsedMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each(['Prompter', 'Speak', 'Share'])('saves before %s', async name => {
    const { services, seededScripts } = await openEditor('Hello');
    await enterScriptText('Hello there');
    await pressButton(name);

    expect(await services.scripts.getScript(seededScripts[0].id)).toMatchObject(
      { body: 'Hello there' },
    );
  });
});

describe('leaving with an empty body', () => {
  async function clearScriptAndLeave() {
    await openEditor('Hello');
    await enterScriptText('');
    await pressButton('Back');
  }

  test('creates no script', async () => {
    await openEditor();
    await pressButton('Back');

    expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('deletes a saved script', async () => {
    await clearScriptAndLeave();

    expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
  });

  test('lets Undo restore the deleted script', async () => {
    await clearScriptAndLeave();
    await pressButton('Undo');

    expect(getCard('Hello')).toBeOnTheScreen();
  });
});

describe('when writes fail', () => {
  test('reports the failure', async () => {
    await editWithFailingWrites();
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByText(/Your text is still here/)).toBeOnTheScreen();
  });

  test('saves on the next change', async () => {
    const { adapters } = await editWithFailingWrites();
    await advanceTime(AUTOSAVE_DELAY_MS);
    adapters.database.failWrites = false;
    await enterScriptText('Hello there!');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('stays in the editor when the question on leaving is dismissed', async () => {
    await editWithFailingWrites();
    await pressButton('Back');
    expect(screen.getByText('Your changes aren’t saved')).toBeOnTheScreen();

    await pressButton('Close');
    expect(getScriptInput()).toHaveDisplayValue('Hello there');
  });

  test('asks before Android Back leaves', async () => {
    await editWithFailingWrites();
    await actAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByText('Your changes aren’t saved')).toBeOnTheScreen();
  });

  test('says when Try again fails too', async () => {
    await editWithFailingWrites();
    await pressButton('Back');
    await pressButton('Try again');

    expect(screen.getByText(/Still can’t save/)).toBeOnTheScreen();
  });

  test('leaves once Try again succeeds', async () => {
    const { adapters } = await editWithFailingWrites();
    await pressButton('Back');
    adapters.database.failWrites = false;
    await pressButton('Try again');

    expect(screen.queryByLabelText('Script text')).toBeNull();
    expect(getCard('Hello there')).toBeOnTheScreen();
  });

  test('copies the unsaved text on leaving', async () => {
    const { adapters } = await editWithFailingWrites();
    await pressButton('Back');
    await pressButton('Copy text');

    expect(adapters.clipboard.text).toBe('Hello there');
  });

  test('reports a failed copy', async () => {
    const { adapters } = await editWithFailingWrites();
    adapters.clipboard.failWrites = true;
    await pressButton('Back');
    await pressButton('Copy text');

    expect(screen.getByText(/Couldn’t copy/)).toBeOnTheScreen();
  });

  test('keeps the stored text when the changes are discarded', async () => {
    const { adapters } = await editWithFailingWrites();
    await pressButton('Back');
    adapters.database.failWrites = false;
    await pressButton('Discard changes');
    await pressButton('Hello');

    expect(getScriptInput()).toHaveDisplayValue('Hello');
  });

  test('shares the text in memory', async () => {
    const { adapters } = await editWithFailingWrites();
    await pressButton('Share');
    await pressButton(/^Copy/);

    expect(adapters.clipboard.text).toBe('Hello there');
  });

  test('speaks the text in memory', async () => {
    const { adapters } = await editWithFailingWrites();
    await pressButton('Speak');

    expect(adapters.speechEngine.receivedUtterances).toMatchObject([
      { text: 'Hello there' },
    ]);
  });

  test('does not open the prompter on outdated text', async () => {
    await editWithFailingWrites();
    await pressButton('Prompter');

    expect(
      screen.getByText(/The prompter needs a saved script/),
    ).toBeOnTheScreen();
    expect(getScriptInput()).toBeOnTheScreen();
  });
});

describe('when Android destroys the Activity', () => {
  test('reopens the editor with text that could not be saved', async () => {
    const { services } = await editWithFailingWrites();
    screen.unmount();
    await mountApp(services);

    expect(getScriptInput()).toHaveDisplayValue('Hello there');
  });

  test('reopens a new script that could never be saved', async () => {
    const { adapters, services } = await openEditor();
    adapters.database.failWrites = true;
    await enterScriptText('Hello');
    screen.unmount();
    await mountApp(services);

    expect(getScriptInput()).toHaveDisplayValue('Hello');
  });

  test('reopens a new script that was typed a moment before', async () => {
    const { services } = await openEditor();
    await enterScriptText('Hello');
    screen.unmount();
    await actAndFlush();
    await mountApp(services);

    expect(getScriptInput()).toHaveDisplayValue('Hello');
  });
});

describe('when Android kills the process', () => {
  test('reopens the text that had been cut from the editor', async () => {
    const { adapters } = await openEditor('Hello');
    await enterScriptText('');
    await actAndFlush(() => adapters.lifecycle.setForeground(false));
    await restartApp(adapters);

    expect(getScriptInput()).toHaveDisplayValue('Hello');
  });

  test('explains that the last opened script no longer exists', async () => {
    const { adapters, services, seededScripts } = await openEditor('Hello');
    await actAndFlush(() => services.scripts.deleteScript(seededScripts[0].id));
    await restartApp(adapters);
    expect(screen.getByText('This script was deleted')).toBeOnTheScreen();

    await pressButton('Show my scripts');
    expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
  });
});
