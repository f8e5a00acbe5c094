import { expect } from '@playwright/test';
import { generateProse } from '../test/generateProse';
import { test } from './fixtures';

test.beforeEach(({ app }) => app.launchAndWriteScript('Welcome everyone.'));

test('the text field shrinks when a long text is deleted', async ({
  app,
  page,
}) => {
  await app.fillField('Script text', generateProse(1000, 1));

  await app.fillField('Script text', 'One line');

  await expect(page.getByLabel('Script text')).toBeInViewport({ ratio: 1 });
});

test('the actions fit the phone frame on a desktop', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  await page.getByText('Saved').waitFor();

  await page.reload();

  await expect(app.getButton('Share')).toBeInViewport({ ratio: 1 });
});

for (const [buttonName, heading] of [
  ['Speak', 'Read aloud'],
  ['Prompter', 'Read over any app'],
]) {
  test(`a double tap on ${buttonName} leaves "${heading}" open`, async ({
    app,
    page,
  }) => {
    const title = page.getByRole('heading', { name: heading });
    await app.pauseClock();
    await app.tapButtons(buttonName);
    await title.waitFor();

    await page.mouse.down();
    await page.mouse.up();

    await expect(title).toBeVisible();
  });
}
