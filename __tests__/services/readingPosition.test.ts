import { createTestRepository } from '../../test/createTestRepository';

const BODY = 'First sentence. Second sentence. Third sentence.';
const EDITED_BODY = `A new opening. ${BODY}`;

let repository;
let script;

/** Reports a position in the original revision of the body. */
function savePosition(characterIndex) {
  return repository.saveReadingPosition({
    scriptId: script.id,
    bodyRevision: script.bodyRevision,
    characterIndex,
  });
}

async function readUnreadText() {
  const { body, lastScrollOffset } = await repository.getScript(script.id);
  return body.slice(Math.round(lastScrollOffset * body.length));
}

beforeEach(async () => {
  repository = await createTestRepository();
  script = await repository.createScript(BODY);
});

test('a position changes only lastScrollOffset', async () => {
  await savePosition(12);

  expect(await repository.getScript(script.id)).toEqual({
    ...script,
    lastScrollOffset: 12 / BODY.length,
  });
});

test('a position counts UTF-16 code units', async () => {
  script = await repository.createScript('🎉🎉🎉 Welcome');

  await savePosition(script.body.indexOf('Welcome'));

  expect(await readUnreadText()).toBe('Welcome');
});

test.each([
  [-5, 0],
  [BODY.length + 5, 1],
])('index %i is clamped to offset %i', async (characterIndex, expected) => {
  await savePosition(characterIndex);

  expect((await repository.getScript(script.id)).lastScrollOffset).toBe(
    expected,
  );
});

test('the position follows its sentence through an edit', async () => {
  await savePosition(BODY.indexOf('Third'));

  await repository.updateScript(script.id, { body: EDITED_BODY });

  expect(await readUnreadText()).toBe('Third sentence.');
});

test('a position from before an edit does not overwrite the position after it', async () => {
  await savePosition(BODY.indexOf('Third'));

  repository.updateScript(script.id, { body: EDITED_BODY });
  savePosition(BODY.indexOf('Second'));

  expect(await readUnreadText()).toBe('Third sentence.');
});

test('a position from before a rename is stored', async () => {
  await repository.updateScript(script.id, { customTitle: 'Keynote' });

  await savePosition(BODY.indexOf('Third'));

  expect(await readUnreadText()).toBe('Third sentence.');
});

test('a stored position emits an event', async () => {
  const listener = jest.fn();
  repository.subscribe(listener);

  await savePosition(BODY.length / 2);

  expect(listener.mock.calls).toEqual([
    [{ type: 'positionSaved', scriptId: script.id, lastScrollOffset: 0.5 }],
  ]);
});

test('a position in a deleted script is ignored', async () => {
  await repository.deleteScript(script.id);
  const listener = jest.fn();
  repository.subscribe(listener);

  await savePosition(12);

  expect(listener).not.toHaveBeenCalled();
});
