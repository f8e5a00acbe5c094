import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { enterScriptText, openEditor } from '../../test/editorDriver';
import { pressButton, renderApp, restartApp } from '../../test/renderApp';

describe('a database that fails to open', () => {
  async function renderOpenFailure() {
    const { adapters } = await renderApp({ bodies: ['Stored script'] });
    adapters.database.failOpen = true;
    return restartApp(adapters);
  }

  test('shows the error screen', async () => {
    await renderOpenFailure();

    expect(screen.getByText('Couldn’t open your scripts')).toBeOnTheScreen();
  });

  test('still has its scripts when "Try again" succeeds', async () => {
    const { adapters } = await renderOpenFailure();
    adapters.database.failOpen = false;

    await pressButton('Try again');

    expect(await screen.findByText(/Stored script/)).toBeOnTheScreen();
  });

  test('has its cause copied by "Copy details"', async () => {
    const { adapters } = await renderOpenFailure();

    await pressButton('Copy details');

    expect(adapters.clipboard.text).toContain('SQLITE_CANTOPEN');
  });
});

describe('a database from a newer version', () => {
  async function createNewerDatabase() {
    const { adapters } = await renderApp({ bodies: ['Stored script'] });
    await adapters.database.executeQuery('PRAGMA user_version = 9999');
    return adapters;
  }

  test('asks for an update', async () => {
    await restartApp(await createNewerDatabase());

    expect(screen.getByText('Update Glidecue')).toBeOnTheScreen();
  });

  test('is not written to', async () => {
    const adapters = await createNewerDatabase();
    const readChangeCount = () =>
      adapters.database.executeQuery('SELECT total_changes()');
    const expected = await readChangeCount();

    await restartApp(adapters);

    expect(await readChangeCount()).toEqual(expected);
  });
});

describe('a render error', () => {
  async function failWhileEditing() {
    await openEditor();
    await enterScriptText('Not yet saved');
    // React logs the error that the boundary catches.
    jest.mocked(console.error).mockImplementation();
    jest.spyOn(Modal.prototype, 'render').mockImplementation(() => {
      throw new Error('Modal failed to render');
    });
    await pressButton(/^Rename/);
  }

  test('shows the recovery screen', async () => {
    await failWhileEditing();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('loses no pending edit', async () => {
    await failWhileEditing();

    await pressButton('Try again');

    expect(screen.getByText(/Not yet saved/)).toBeOnTheScreen();
  });
});
