import { fireEvent, screen } from '@testing-library/react-native';
import { getCard, getCardTitles } from '../../test/libraryQueries';
import { actAndFlush, pressButton, renderApp } from '../../test/renderApp';

let adapters;

async function chooseAction(label) {
  fireEvent(getCard('Board update'), 'longPress');
  await pressButton(label);
}

async function renameScript() {
  await chooseAction('Rename');
  fireEvent.changeText(screen.getByDisplayValue('Board update'), 'Keynote');
  await pressButton('Save');
}

function duplicateScript() {
  return chooseAction('Duplicate');
}

async function deleteScript() {
  await chooseAction('Delete');
  await pressButton('Delete');
}

beforeEach(async () => {
  ({ adapters } = await renderApp({
    bodies: ['Board update\nGood morning.', 'Lesson'],
  }));
});

test('the prompter button opens its script in the overlay with one tap', async () => {
  adapters.overlayHost.isPermissionGranted = true;
  const startOverlay = jest.spyOn(adapters.overlayHost, 'startOverlay');

  await pressButton('Open “Lesson” in the prompter');

  expect(startOverlay.mock.calls).toMatchObject([
    [{ script: { body: 'Lesson' } }],
  ]);
});

test('Rename changes the title', async () => {
  await renameScript();

  expect(getCardTitles()).toEqual(['Keynote', 'Lesson']);
});

test('Duplicate adds a copy at the top', async () => {
  await duplicateScript();

  expect(getCardTitles()).toEqual([
    'Board update (copy)',
    'Lesson',
    'Board update',
  ]);
});

test('Delete names the script and its length before deleting', async () => {
  await chooseAction('Delete');

  expect(screen.getByText('Delete “Board update”?')).toBeOnTheScreen();
  expect(
    screen.getByText('Its 4 words will be removed from this phone.'),
  ).toBeOnTheScreen();
});

test('cancelling Delete keeps the script', async () => {
  await chooseAction('Delete');

  await pressButton('Cancel');

  expect(getCardTitles()).toEqual(['Lesson', 'Board update']);
});

test('confirming Delete removes the card', async () => {
  await deleteScript();

  expect(getCardTitles()).toEqual(['Lesson']);
});

test('Undo restores a deleted script at its old index', async () => {
  await deleteScript();

  await pressButton('Undo');

  expect(getCardTitles()).toEqual(['Lesson', 'Board update']);
});

test.each([
  ['longpress', 'Duplicate'],
  ['rename', 'Rename script'],
  ['duplicate', 'Board update (copy)'],
  ['delete', 'Delete “Board update”?'],
])('the TalkBack action %s shows "%s"', async (actionName, expectedText) => {
  await actAndFlush(() =>
    fireEvent(getCard('Board update'), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );

  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test.each([
  ['rename', renameScript],
  ['duplicate', duplicateScript],
  ['delete', deleteScript],
])('a failed %s shows a toast and changes nothing', async (verb, runAction) => {
  adapters.database.failWrites = true;

  await runAction();

  expect(
    screen.getByText(`Couldn’t ${verb} the script.`, { exact: false }),
  ).toBeOnTheScreen();
  expect(getCardTitles()).toEqual(['Lesson', 'Board update']);
});

test('Retry after a failed rename applies the typed title', async () => {
  adapters.database.failWrites = true;
  await renameScript();
  adapters.database.failWrites = false;

  await pressButton('Retry');

  expect(getCardTitles()).toEqual(['Keynote', 'Lesson']);
});
