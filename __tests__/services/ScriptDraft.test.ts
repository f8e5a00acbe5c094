import { MAX_BODY_LENGTH } from '../../src/constants/script';
import { createDraftFixture } from '../../test/createDraftFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ScriptDraft', () => {
  test('creates no script for blank text', async () => {
    const { draft, readStoredBodies } = await createDraftFixture();
    draft.setBody(' \n');
    await draft.flushChanges();
    expect(await readStoredBodies()).toEqual([]);
  });

  test('creates the script at the first save', async () => {
    const { draft, readStoredBodies } = await createDraftFixture();
    draft.setBody('Hello');
    await jest.advanceTimersByTimeAsync(500);
    expect(await readStoredBodies()).toEqual(['Hello']);
  });

  test('includes an edit made during the first write, without a second script', async () => {
    const { draft, scripts, readStoredBodies } = await createDraftFixture();
    const unsubscribe = scripts.subscribe(() => {
      unsubscribe();
      draft.setBody('Hello world');
    });
    draft.setBody('Hello');
    await draft.flushChanges();

    expect(await readStoredBodies()).toEqual(['Hello world']);
  });

  test('stores a title and language that were set before any text', async () => {
    const { draft, scripts } = await createDraftFixture();
    draft.setCustomTitle('Take 2');
    draft.setLanguage('fr');
    await draft.flushChanges();
    draft.setBody('Bonjour');
    await draft.flushChanges();

    expect(await scripts.getScript(draft.getState().scriptId)).toMatchObject({
      customTitle: 'Take 2',
      language: 'fr',
    });
  });

  test('never overwrites stored text with a blank body', async () => {
    const { draft, readStoredBodies } = await createDraftFixture('Hello');
    draft.setBody('');
    draft.setCustomTitle('Take 2');
    await draft.flushChanges();

    expect(await readStoredBodies()).toEqual(['Hello']);
  });

  test('writes nothing when an edit is reverted before the save', async () => {
    const { draft, script, scripts } = await createDraftFixture('Hello');
    draft.setBody('Hello!');
    draft.setBody('Hello');
    await jest.advanceTimersByTimeAsync(500);

    expect(await scripts.getScript(script.id)).toEqual(script);
  });

  test('saves an edit that arrives in the background without a timer', async () => {
    const { draft, lifecycle, readStoredBodies } = await createDraftFixture();
    lifecycle.setForeground(false);
    draft.setBody('Hello');
    await jest.advanceTimersByTimeAsync(0);

    expect(await readStoredBodies()).toEqual(['Hello']);
  });

  test('shows one toast for consecutive failures', async () => {
    const { database, draft, toasts } = await createDraftFixture();
    const onToast = jest.fn();
    toasts.subscribe(onToast);
    database.failWrites = true;
    for (const body of ['H', 'He', 'Hey']) {
      draft.setBody(body);
      await jest.advanceTimersByTimeAsync(500);
    }

    expect(onToast).toHaveBeenCalledTimes(1);
  });

  test('saves to a new script when its script has been deleted', async () => {
    const { draft, script, scripts, readStoredBodies } =
      await createDraftFixture('Hello');
    await scripts.deleteScript(script.id);
    draft.setBody('Hello again');
    await draft.flushChanges();

    expect(await readStoredBodies()).toEqual(['Hello again']);
  });

  test('accepts a body of exactly the limit', async () => {
    const { draft } = await createDraftFixture();
    expect(draft.setBody('a'.repeat(MAX_BODY_LENGTH))).toBe(true);
    expect(await draft.flushChanges()).toBe(true);
  });

  test('keeps the text after U+0000', async () => {
    const { draft } = await createDraftFixture();
    draft.setBody('Before\0after');

    expect(draft.getState().body).toBe('Before after');
  });
});
