import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  enterScriptText,
  getScriptInput,
  openEditor,
} from '../../test/editorDriver';
import { getCard } from '../../test/libraryQueries';
import {
  actAndFlush,
  mountApp,
  pressButton,
  restartApp,
} from '../../test/renderApp';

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
    const backButton = screen.getByRole('button', { name: 'Back' });
    await actAndFlush(() => {
      fireEvent.press(backButton);
      fireEvent.press(backButton);
    });

    expect(await services.scripts.listScripts()).toHaveLength(1);
  });

  test('shows "Saving…" and then "Saved"', async () => {
    await openEditor();
    await enterScriptText('Hello');

    expect(screen.getByText('Saving…')).toBeOnTheScreen();
    expect(
      await screen.findByText('Saved', {}, { timeout: 5000 }),
    ).toBeOnTheScreen();
  });

  test.each(['Prompter', 'Speak', 'Share'])('saves before %s', async name => {
    const { services, seededScripts } = await openEditor('Hello');
    await enterScriptText('Hello there');
    await actAndFlush(() =>
      fireEvent.press(screen.getByRole('button', { name })),
    );

    expect(await services.scripts.getScript(seededScripts[0].id)).toMatchObject(
      { body: 'Hello there' },
    );
  });
});

describe('leaving with an empty body', () => {
  test('creates no script', async () => {
    await openEditor();
    await pressButton('Back');

    expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('deletes a saved script, and Undo restores it', async () => {
    await openEditor('Hello');
    await enterScriptText('');
    await pressButton('Back');
    expect(screen.getByText('No scripts yet')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(getCard('Hello')).toBeOnTheScreen();
  });
});

describe('when writes fail', () => {
  test('reports the failure and saves on the next change', async () => {
    const { adapters } = await editWithFailingWrites();
    await screen.findByText('Not saved', {}, { timeout: 5000 });
    expect(screen.getByText(/Your text is still here/)).toBeOnTheScreen();

    adapters.database.failWrites = false;
    await enterScriptText('Hello there!');
    expect(
      await screen.findByText('Saved', {}, { timeout: 5000 }),
    ).toBeOnTheScreen();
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

  test('leaves once Try again succeeds', async () => {
    const { adapters } = await editWithFailingWrites();
    await pressButton('Back');
    await pressButton('Try again');
    expect(screen.getByText(/Still can’t save/)).toBeOnTheScreen();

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
