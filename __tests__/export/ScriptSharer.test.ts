import { createExportFixture } from '../../test/createExportFixture';

const SCRIPT = { title: 'Q3: launch', body: '  مرحبا\r\nCafe\u0301 😀\n\n' };
const FIRST_URI = 'Documents/Glidecue/Q3_ launch.txt';

let fixture: ReturnType<typeof createExportFixture>;

beforeEach(() => {
  fixture = createExportFixture();
});

describe('copyScript', () => {
  test('copies the body unchanged', async () => {
    await fixture.scriptSharer.copyScript(SCRIPT);
    expect(fixture.clipboard.text).toBe(SCRIPT.body);
  });

  test('reports a clipboard failure', async () => {
    fixture.clipboard.failWrites = true;
    await fixture.scriptSharer.copyScript(SCRIPT);
    expect(fixture.getToastText()).toMatch(/Couldn’t copy/);
  });
});

describe('saveText', () => {
  test('writes the body unchanged as UTF-8', async () => {
    await fixture.scriptSharer.saveText(SCRIPT);
    expect(fixture.fileStorage.publishedFiles.get(FIRST_URI)).toEqual(
      new TextEncoder().encode(SCRIPT.body),
    );
  });

  test('numbers later copies from 2', async () => {
    await fixture.scriptSharer.saveText(SCRIPT);
    await fixture.scriptSharer.saveText(SCRIPT);
    await fixture.scriptSharer.saveText(SCRIPT);
    expect(fixture.listAllPaths()).toEqual([
      FIRST_URI,
      'Documents/Glidecue/Q3_ launch (2).txt',
      'Documents/Glidecue/Q3_ launch (3).txt',
    ]);
  });

  test('names the file that was written after a collision with an earlier install', async () => {
    fixture.fileStorage.publishedFiles.set(FIRST_URI, new Uint8Array());
    fixture.fileStorage.unlistedUris.add(FIRST_URI);
    await fixture.scriptSharer.saveText(SCRIPT);
    expect(fixture.getToastText()).toContain('Q3_ launch (1).txt');
  });

  test('saves once after a double tap', async () => {
    await Promise.all([
      fixture.scriptSharer.saveText(SCRIPT),
      fixture.scriptSharer.saveText(SCRIPT),
    ]);
    expect(fixture.listAllPaths()).toEqual([FIRST_URI]);
  });

  test('explains a refused permission', async () => {
    fixture.permissions.isStorageGranted = false;
    await fixture.scriptSharer.saveText(SCRIPT);
    expect(fixture.getToastText()).toMatch(/needs storage access/);
  });

  test.each([
    'createTemporaryDirectory',
    'writeText',
    'listPublishedNames',
    'publishFile',
  ])('leaves no file when %s fails', async failingName => {
    fixture.fileStorage.beforeOperation = name =>
      name === failingName ? Promise.reject(new Error('EIO')) : undefined;
    await fixture.scriptSharer.saveText(SCRIPT);
    expect(fixture.getToastText()).toMatch(/Couldn’t save the file/);
    expect(fixture.listAllPaths()).toEqual([]);
  });
});

describe('printScript', () => {
  test('opens one job, named like a file, after a double tap', async () => {
    await Promise.all([
      fixture.scriptSharer.printScript(SCRIPT),
      fixture.scriptSharer.printScript(SCRIPT),
    ]);
    expect(fixture.printer.jobs).toMatchObject([{ jobName: 'Q3_ launch' }]);
  });

  test('claims no success', async () => {
    await fixture.scriptSharer.printScript(SCRIPT);
    expect(fixture.getToastText()).toBeUndefined();
  });

  test('reports a dialog that does not open', async () => {
    fixture.printer.failPrinting = true;
    await fixture.scriptSharer.printScript(SCRIPT);
    expect(fixture.getToastText()).toMatch(/Couldn’t open the print preview/);
  });
});
