import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { SEARCH_PAGE_SIZE } from '../../src/services/search/SearchSession';
import { createFakeAdapters } from '../../test/createFakeAdapters';
import { getCard, getCardTitles } from '../../test/libraryQueries';
import {
  actAndFlush,
  enterText,
  pressButton,
  renderApp,
  restartApp,
} from '../../test/renderApp';

async function selectSortOrder(name) {
  await userEvent.press(screen.getByRole('radio', { name }));
  await actAndFlush();
}

describe('the list', () => {
  test('a fresh install shows the empty state and the + button, with no sign-in', async () => {
    await renderApp();

    expect(screen.getByText('No scripts yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New script' })).toBeEnabled();
    expect(screen.queryByText(/sign.?(in|up)|account/i)).toBeNull();
  });

  test('the empty state waits for the first read', async () => {
    const adapters = await createFakeAdapters();
    const executeQuery = adapters.database.executeQuery.bind(adapters.database);
    adapters.database.executeQuery = (sql, parameters) =>
      sql.includes('FROM scripts')
        ? new Promise(() => {})
        : executeQuery(sql, parameters);

    await renderApp({ adapters });

    expect(screen.getByRole('heading', { name: 'Scripts' })).toBeOnTheScreen();
    expect(screen.queryByText('No scripts yet')).toBeNull();
  });

  test('a card shows the title, the next lines, word count, reading time and date', async () => {
    await renderApp({ bodies: ['Welcome everyone\nToday we launch.'] });

    expect(getCard('Welcome everyone')).toHaveTextContent(
      /^\W*Welcome everyone\W*Today we launch\W+5 words · 0:02 · Today 9:12$/,
    );
  });

  test('a card rounds the reading time of one word up to a second', async () => {
    await renderApp({ bodies: ['Hello'] });

    expect(getCard('Hello')).toHaveTextContent(/1 word · 0:01/);
  });

  test('an edited script is first and current on return', async () => {
    await renderApp({ bodies: ['Intro', 'Outro'] });
    await pressButton('Intro');
    await enterText('Script text', 'New intro');

    await pressButton('Back');

    expect(getCardTitles()).toEqual(['New intro', 'Outro']);
  });

  test('a save behind the editor does not read the list', async () => {
    const { services, seededScripts } = await renderApp({ bodies: ['Intro'] });
    await pressButton('Intro');
    const listScripts = jest.spyOn(services.scripts, 'listScripts');

    await actAndFlush(() =>
      services.scripts.updateScript(seededScripts[0].id, { body: 'Edited' }),
    );

    expect(listScripts).not.toHaveBeenCalled();
  });
});

describe('sorting', () => {
  const bodies = ['Take 10', 'Éclair', 'apple', 'Take 2'];

  test.each([
    ['Newest', ['Take 2', 'apple', 'Éclair', 'Take 10']],
    ['Oldest', bodies],
    ['Title', ['apple', 'Éclair', 'Take 2', 'Take 10']],
  ])('by %s', async (sortLabel, expected) => {
    await renderApp({ bodies });

    await selectSortOrder(sortLabel);

    expect(getCardTitles()).toEqual(expected);
  });

  test('Oldest follows the creation date, not the last edit', async () => {
    const { services, seededScripts } = await renderApp({ bodies });
    await selectSortOrder('Oldest');

    await actAndFlush(() =>
      services.scripts.updateScript(seededScripts[0].id, { body: 'Edited' }),
    );

    expect(getCardTitles()[0]).toBe('Edited');
  });

  test('the choice persists after a restart', async () => {
    const { adapters } = await renderApp({
      bodies: ['Beta', 'Alpha', 'Gamma'],
    });
    await selectSortOrder('Title');

    await restartApp(adapters);

    expect(screen.getByRole('radio', { name: 'Title' })).toBeChecked();
    expect(getCardTitles()).toEqual(['Alpha', 'Beta', 'Gamma']);
  });
});

describe('searching', () => {
  beforeEach(() =>
    renderApp({ bodies: ['Board\nOur quarterly revenue', 'Lesson\nRain'] }),
  );

  test('lists the matching script with its word highlighted', async () => {
    await enterText('Search scripts', 'quart');

    expect(getCardTitles()).toEqual(['Board']);
    expect(screen.getByText('quarterly')).toHaveStyle({ fontWeight: '600' });
    expect(screen.getByText('1 match')).toBeOnTheScreen();
  });

  test('clearing the query restores the list', async () => {
    await enterText('Search scripts', 'quart');

    await pressButton('Clear search');

    expect(getCardTitles()).toEqual(['Lesson', 'Board']);
  });

  test('names a query that matches nothing', async () => {
    await enterText('Search scripts', 'zebra ');

    expect(screen.getByText('Nothing matches “zebra”')).toBeOnTheScreen();
  });

  test('the results are current on return from the editor', async () => {
    await enterText('Search scripts', 'quart');
    await pressButton('Board');
    await enterText('Script text', 'Board\nOur annual revenue');

    await pressButton('Back');

    expect(screen.getByText('Nothing matches “quart”')).toBeOnTheScreen();
  });

  test('the query does not hide a script added during the search', async () => {
    await enterText('Search scripts', 'quart');
    await pressButton('New script');
    await enterText('Script text', 'Toast');

    await pressButton('Back');

    expect(getCardTitles()).toEqual(['Toast', 'Lesson', 'Board']);
  });
});

test('search results continue past the first page', async () => {
  const bodies = Array.from(
    { length: SEARCH_PAGE_SIZE + 1 },
    (_, index) => `Take ${index}`,
  );
  await renderApp({ bodies });

  await enterText('Search scripts', 'take');

  await waitFor(() => expect(getCardTitles()).toHaveLength(bodies.length));
  expect(
    screen.getByText(`${bodies.length} matches · best first`),
  ).toBeOnTheScreen();
});

describe('a read failure', () => {
  let database;

  async function returnFromAbout() {
    await pressButton('About');
    await pressButton('Back');
  }

  beforeEach(async () => {
    ({ database } = (await renderApp({ bodies: ['Intro', 'Outro'] })).adapters);
    database.failReads = true;
  });

  test('is not shown as an empty library', async () => {
    await returnFromAbout();

    expect(screen.getByText('Couldn’t load your scripts')).toBeOnTheScreen();
    expect(screen.queryByText('No scripts yet')).toBeNull();
  });

  test('of the list is resolved by Retry', async () => {
    await returnFromAbout();
    database.failReads = false;

    await pressButton('Retry');

    expect(getCardTitles()).toEqual(['Outro', 'Intro']);
  });

  test('of a search is resolved by Retry', async () => {
    await enterText('Search scripts', 'intro');
    database.failReads = false;

    await pressButton('Retry');

    expect(getCardTitles()).toEqual(['Intro']);
  });

  test('shows a toast when Retry fails too', async () => {
    await returnFromAbout();

    await pressButton('Retry');

    expect(screen.getByText(/Still can’t load/)).toBeOnTheScreen();
  });
});

describe('the Continue mark', () => {
  let services;
  let intro;
  let outro;

  function savePosition({ id, bodyRevision }, characterIndex) {
    return actAndFlush(() =>
      services.scripts.saveReadingPosition({
        scriptId: id,
        bodyRevision,
        characterIndex,
      }),
    );
  }

  beforeEach(async () => {
    const app = await renderApp({ bodies: ['Intro', 'Outro'] });
    services = app.services;
    [intro, outro] = app.seededScripts;
    await actAndFlush(() =>
      services.preferences.updateOverlaySettings({ lastScriptId: intro.id }),
    );
  });

  test('appears once the last prompted script is partly read', async () => {
    await savePosition(intro, 2);

    expect(
      screen.getByRole('button', { name: 'Continue “Intro” in the prompter' }),
    ).toHaveTextContent('Continue');
  });

  test('disappears at the end of the script', async () => {
    await savePosition(intro, 2);

    await savePosition(intro, intro.body.length);

    expect(screen.queryByText('Continue')).toBeNull();
  });

  test('is absent from other partly read scripts', async () => {
    await savePosition(outro, 2);

    expect(screen.queryByText('Continue')).toBeNull();
  });
});
