import fc from 'fast-check';
import { createDraftFixture } from '../../test/createDraftFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('DraftManager', () => {
  test('saves on backgrounding without a timer', async () => {
    const { draft, lifecycle, readStoredBodies } = await createDraftFixture();
    draft.setBody('Hello');
    lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(await readStoredBodies()).toEqual(['Hello']);
  });

  test('retries a failed save on returning to the foreground', async () => {
    const { database, draft, lifecycle, readStoredBodies } =
      await createDraftFixture();
    database.failWrites = true;
    draft.setBody('Hello');
    lifecycle.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    database.failWrites = false;
    lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(await readStoredBodies()).toEqual(['Hello']);
  });

  test('resumes a new script that could not be saved', async () => {
    const { database, draft, drafts } = await createDraftFixture();
    database.failWrites = true;
    draft.setBody('Hello');
    await drafts.flushDrafts();

    expect(drafts.hasUnsavedNewScript()).toBe(true);
    expect(drafts.openDraft(null).getState().body).toBe('Hello');
  });

  test('resumes a draft whose edit was reverted during its write', async () => {
    const { database, draft, drafts, script } =
      await createDraftFixture('Hello everyone');
    database.executeBatch = () => new Promise(() => {});
    draft.setBody('Hello');
    await jest.advanceTimersByTimeAsync(500);
    draft.setBody('Hello everyone');

    expect(drafts.openDraft(script.id).getState().body).toBe('Hello everyone');
  });

  test('reads the script again when the earlier draft had nothing unsaved', async () => {
    const { drafts, script, scripts } = await createDraftFixture('Hello');
    await scripts.updateScript(script.id, { customTitle: 'Take 2' });
    const draft = drafts.openDraft(script.id);
    await drafts.loadDraft(draft);

    expect(draft.getState().customTitle).toBe('Take 2');
  });

  test('records a new script as open at its first save', async () => {
    const { draft, drafts, preferences, scripts } = await createDraftFixture();
    draft.setBody('Hello');
    await drafts.flushDrafts();
    const [{ id }] = await scripts.listScripts();
    expect(preferences.getState().app.lastOpenedScriptId).toBe(id);
  });

  test('records no script as open once its draft is closed', async () => {
    const { draft, drafts, preferences } = await createDraftFixture('Hello');
    await drafts.closeDraft(draft);

    expect(preferences.getState().app.lastOpenedScriptId).toBeNull();
  });

  test('leaves a script unchanged when it is only opened and closed', async () => {
    const { draft, drafts, script, scripts } =
      await createDraftFixture('Hello');
    await jest.advanceTimersByTimeAsync(60_000);
    await drafts.closeDraft(draft);

    expect(await scripts.getScript(script.id)).toEqual(script);
  });

  test('restores the latest reading position when a deletion is undone', async () => {
    const { draft, drafts, script, scripts, toasts } =
      await createDraftFixture('One. Two..');
    await scripts.saveReadingPosition({
      scriptId: script.id,
      bodyRevision: script.bodyRevision,
      characterIndex: 5,
    });
    draft.setBody('');
    await drafts.closeDraft(draft);
    toasts.getState().action.onPress();

    expect(await scripts.getScript(script.id)).toEqual({
      ...script,
      lastScrollOffset: 0.5,
    });
  });

  test('offers a retry when undoing a deletion fails', async () => {
    const { database, draft, drafts, toasts, readStoredBodies } =
      await createDraftFixture('Hello');
    draft.setBody('');
    await drafts.closeDraft(draft);
    database.failWrites = true;
    await toasts.getState().action.onPress();
    database.failWrites = false;
    await toasts.getState().action.onPress();

    expect(await readStoredBodies()).toEqual(['Hello']);
  });

  test('closes an emptied draft with a message when its script cannot be deleted', async () => {
    const { database, draft, drafts, toasts } =
      await createDraftFixture('Hello');
    database.failWrites = true;
    draft.setBody('');

    expect(await drafts.closeDraft(draft)).toBe(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(toasts.getState().text).toMatch(/Couldn’t delete/);
  });

  test('loses no text in any sequence of edits, failures, backgrounding and leaving', async () => {
    const step = fc.record({
      action: fc.constantFrom(
        'type',
        'type',
        'type',
        'clear',
        'toggleFailure',
        'toggleForeground',
        'remount',
        'leave',
      ),
      delayMs: fc.constantFrom(0, 20, 499, 510, 6000),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { maxLength: 30, size: 'max' }),
        async steps => {
          const fixture = await createDraftFixture();
          const { database, drafts, lifecycle, readStoredBodies } = fixture;
          let { draft } = fixture;
          let typedText = '';

          // Slow writes let the following steps overlap them.
          const executeBatch = database.executeBatch.bind(database);
          database.executeBatch = async statements => {
            await new Promise(resolve => setTimeout(resolve, 30));
            return executeBatch(statements);
          };
          async function runToCompletion(promise) {
            await jest.runAllTimersAsync();
            return promise;
          }
          async function reopenDraft(scriptId) {
            draft = drafts.openDraft(scriptId);
            await runToCompletion(drafts.loadDraft(draft));
          }
          const actions = {
            type: () =>
              draft.setBody((typedText += `word${typedText.length} `)),
            clear: () => draft.setBody((typedText = '')),
            toggleFailure: () => (database.failWrites = !database.failWrites),
            toggleForeground: () =>
              lifecycle.setForeground(!lifecycle.isForeground()),
            remount: () => reopenDraft(draft.getState().scriptId),
            leave: async () => {
              const hasLeft = await runToCompletion(drafts.closeDraft(draft));
              const storedBodies = await readStoredBodies();
              if (typedText === '') {
                await reopenDraft(null);
              } else if (hasLeft) {
                expect(storedBodies).toContain(typedText);
                await reopenDraft(draft.getState().scriptId);
              } else {
                expect(database.failWrites).toBe(true);
              }
            },
          };

          for (const { action, delayMs } of steps) {
            await actions[action]();
            await jest.advanceTimersByTimeAsync(delayMs);
            expect(draft.getState().body).toBe(typedText);
          }
          database.failWrites = false;
          await actions.leave();
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  });
});
