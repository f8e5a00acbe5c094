import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Dimensions, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MAX_BODY_LENGTH } from '../../src/constants/script';
import {
  enterScriptText,
  getScriptInput,
  openEditor,
} from '../../test/editorDriver';
import { getCardTitles } from '../../test/libraryQueries';
import {
  actAndFlush,
  enterText,
  pressButton,
  renderApp,
} from '../../test/renderApp';

const initialWindow = Dimensions.get('window');

afterEach(() => actAndFlush(() => Dimensions.set({ window: initialWindow })));

async function renameScript(title) {
  await pressButton(/^Rename /);
  await enterText('Title', title);
  await pressButton('Save');
}

describe('writing a script', () => {
  test('shows the title and count while typing, and lists the script first afterwards', async () => {
    await renderApp({ bodies: ['An older script'] });
    await pressButton('New script');
    await userEvent.type(
      getScriptInput(),
      'Welcome everyone\nToday we launch.',
    );

    expect(
      screen.getByRole('button', { name: 'Rename Welcome everyone' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('5 words · about 0:02')).toBeOnTheScreen();

    await pressButton('Back');
    expect(getCardTitles()).toEqual(['Welcome everyone', 'An older script']);
  });

  test('places the cursor in a new script', async () => {
    await openEditor();
    expect(getScriptInput()).toHaveProp('autoFocus', true);
  });

  test('opens an existing script without the keyboard', async () => {
    await openEditor('Hello');
    expect(getScriptInput()).toHaveDisplayValue('Hello');
    expect(getScriptInput()).toHaveProp('autoFocus', false);
  });

  test.each(['Prompter', 'Speak', 'Share'])(
    'disables %s while the body is blank',
    async name => {
      await openEditor('Hello');
      expect(screen.getByRole('button', { name })).toBeEnabled();

      await enterScriptText(' \n');
      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  test('refuses a paste past the limit and restores the earlier text', async () => {
    await openEditor('Hello');
    await enterScriptText('Hello there');
    await enterScriptText('Hello there'.padEnd(MAX_BODY_LENGTH + 1, 'a'));

    expect(screen.getByText(/up to 400,000 characters/)).toBeOnTheScreen();
    expect(getScriptInput()).toHaveDisplayValue('Hello there');
  });

  test('aligns Arabic that starts with a Latin name to the right', async () => {
    await openEditor();
    await enterScriptText('Glidecue مساء الخير وأهلاً بكم');

    expect(getScriptInput()).toHaveStyle({ textAlign: 'right' });
  });
});

describe('the native input', () => {
  test('receives no text back while the user types', async () => {
    await openEditor('Hello');
    await enterScriptText('Hello there');

    expect(getScriptInput()).toHaveProp('defaultValue', 'Hello');
    expect(getScriptInput()).not.toHaveProp('value');
  });

  test('receives the current text when the theme changes', async () => {
    const { services } = await openEditor('Hello');
    await enterScriptText('Hello there');
    await actAndFlush(() =>
      services.preferences.updateAppPreferences({ themeMode: 'dark' }),
    );

    expect(getScriptInput()).toHaveProp('defaultValue', 'Hello there');
  });

  test('receives the current text when the font scale changes', async () => {
    await openEditor('Hello');
    await enterScriptText('Hello there');
    await actAndFlush(() =>
      Dimensions.set({ window: { ...initialWindow, fontScale: 1.3 } }),
    );

    expect(getScriptInput()).toHaveProp('defaultValue', 'Hello there');
  });

  test('takes the height of its content, rounded up', async () => {
    await openEditor('Hello');
    fireEvent(getScriptInput(), 'contentSizeChange', {
      nativeEvent: { contentSize: { width: 390, height: 1200.4 } },
    });

    expect(getScriptInput()).toHaveStyle({ height: 1201 });
  });
});

describe('the title', () => {
  test('takes the focus in the rename sheet', async () => {
    await openEditor('Hello');
    TextInput.prototype.focus.mockClear();
    await pressButton('Rename Hello');

    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
  });

  test('keeps a custom title when the first line changes', async () => {
    await openEditor('Hello');
    await renameScript('  Take 2 ');
    await enterScriptText('Goodbye');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Take 2' })).toBeOnTheScreen();
  });

  test('returns to the first line when the custom title is cleared', async () => {
    await openEditor('Hello');
    await renameScript('Take 2');
    await renameScript('');

    expect(
      screen.getByRole('button', { name: 'Rename Hello' }),
    ).toBeOnTheScreen();
  });

  test('stays automatic when it is saved unchanged', async () => {
    await openEditor('Hello');
    await renameScript('Hello');
    await enterScriptText('Goodbye');

    expect(
      screen.getByRole('button', { name: 'Rename Goodbye' }),
    ).toBeOnTheScreen();
  });

  test('refuses more than 120 characters', async () => {
    await openEditor('Hello');
    await renameScript('a'.repeat(121));

    expect(screen.getByText('Use 120 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('announces its length error to TalkBack', async () => {
    await openEditor('Hello');
    await renameScript('a'.repeat(121));

    expect(screen.getByText('Use 120 characters or fewer.')).toHaveProp(
      'accessibilityLiveRegion',
      'polite',
    );
  });
});

describe('with the keyboard open', () => {
  function setKeyboardVisible(isVisible) {
    useKeyboardState.mockImplementation(selector => selector({ isVisible }));
  }

  beforeEach(() => setKeyboardVisible(true));
  afterEach(() => setKeyboardVisible(false));

  test('keeps the bars in portrait', async () => {
    Dimensions.set({ window: { ...initialWindow, width: 390, height: 844 } });
    await openEditor('Hello');

    expect(screen.getByRole('button', { name: 'Prompter' })).toBeOnTheScreen();
  });

  test('shows only the text in landscape', async () => {
    Dimensions.set({ window: { ...initialWindow, width: 844, height: 390 } });
    await openEditor('Hello');

    expect(getScriptInput()).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toHaveLength(0);
  });
});

describe('a script that cannot be opened', () => {
  async function openUnreadableScript() {
    const { adapters } = await renderApp({ bodies: ['Hello'] });
    adapters.database.failReads = true;
    await pressButton('Hello');
    adapters.database.failReads = false;
  }

  test('opens on Retry', async () => {
    await openUnreadableScript();
    expect(screen.getByText('Couldn’t open this script')).toBeOnTheScreen();

    await pressButton('Retry');
    expect(getScriptInput()).toHaveDisplayValue('Hello');
  });

  test('is not deleted as empty on leaving', async () => {
    await openUnreadableScript();
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Hello' })).toBeOnTheScreen();
  });
});
