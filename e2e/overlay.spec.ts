import { expect, type Page } from '@playwright/test';
import { generateProse } from '../test/generateProse';
import { test } from './fixtures';

async function readLineIndex(page: Page) {
  return Number(
    await page.getByLabel('Reading line').getAttribute('aria-valuenow'),
  );
}

async function readWindowState(page: Page) {
  const prompter = page.getByLabel('Floating prompter');
  return {
    frame: await prompter.boundingBox(),
    stepperValues: await prompter.locator('[aria-live]').allTextContents(),
    lineIndex: await readLineIndex(page),
  };
}

test.beforeEach(async ({ app }) => {
  await app.launchAndWriteScript(generateProse(1000, 1));
  await app.openPrompter();
});

test('after a reload the prompter reopens with its frame, settings and position', async ({
  app,
  page,
}) => {
  await app.tapButtons('Play');
  await app.dragElement(app.getButton('Move prompter'), 0, 120);
  await app.dragElement(app.getButton('Resize prompter'), -30, 60);
  await app.tapButtons(
    'Increase scroll speed',
    'Increase text size',
    'Increase line spacing',
  );
  await expect.poll(() => readLineIndex(page)).toBeGreaterThan(1);
  await app.tapButtons('Pause');
  const lineIndex = await readLineIndex(page);
  await app.tapButtons('Close');

  await page.reload();
  await app.tapButtons('Prompter');

  await expect
    .poll(() => readWindowState(page))
    .toEqual({
      frame: { x: 12, y: 132, width: 336, height: 440 },
      stepperValues: ['30Text size', '1.5Spacing', '90%Opacity', '1.05lines/s'],
      lineIndex,
    });
});

test('an edit appears in the open prompter', async ({ app, page }) => {
  await app.tapButtons('Back to Glidecue');

  await app.fillField('Script text', 'A new opening line');
  await app.tapButtons('Show prompter');

  await expect(page.getByLabel('Floating prompter')).toContainText(
    'A new opening line',
  );
});

test('the minimized button follows a drag after the screen narrows', async ({
  app,
  page,
}) => {
  const button = app.getButton('Show prompter');
  const readButtonX = async () => (await button.boundingBox())?.x;
  await app.tapButtons('Minimize');
  await page.setViewportSize({ width: 320, height: 640 });
  await expect.poll(readButtonX).toBe(264);

  await app.dragElement(button, -50, 0);

  await expect.poll(readButtonX).toBe(214);
});
