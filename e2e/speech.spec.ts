import { expect } from '@playwright/test';
import { test } from './fixtures';
import type { PreviewPage } from './PreviewPage';

// Each long word takes two lines, so the fifth word starts below the card's four lines.
const LONG_WORDS = 'Pneumonoultramicroscopicsilicovolcanoconiosis '.repeat(4);
const LONG_SENTENCE = `${LONG_WORDS}fifth ${LONG_WORDS}`;

async function speakNewScript(app: PreviewPage, body: string) {
  await app.launchAndWriteScript(body, 'speech-stalled');
  await app.tapButtons('Speak');
}

test('a long sentence scrolls to keep the spoken word visible', async ({
  app,
  page,
}) => {
  await speakNewScript(app, LONG_SENTENCE);

  const spokenWord = page
    .getByTestId('spoken-word')
    .filter({ hasText: 'fifth' });

  await expect(spokenWord).toBeInViewport({ ratio: 1 });
});

test('the sheet keeps its height from a long sentence to a short one', async ({
  app,
  page,
}) => {
  await speakNewScript(app, `${LONG_SENTENCE}\nYes.`);
  await app.tapButtons('Pause');
  const title = page.getByRole('heading', { name: 'Read aloud' });
  const initialBox = await title.boundingBox();

  await app.tapButtons('Next sentence');

  await expect(page.getByText('Sentence 2 of 2')).toBeVisible();
  expect(await title.boundingBox()).toEqual(initialBox);
});

test('dragging the progress bar seeks to the sentence under the finger', async ({
  app,
  page,
}) => {
  await speakNewScript(app, `${LONG_SENTENCE}\n`.repeat(5));
  await app.tapButtons('Pause');

  await app.dragElement(page.getByRole('slider', { name: 'Position' }), 60, 0);

  await expect(page.getByText('Sentence 4 of 5')).toBeVisible();
});

test('Install adds the voice of the chosen language', async ({ app, page }) => {
  await speakNewScript(app, LONG_SENTENCE);
  await app.tapButtons(/^Language/);
  await page.getByRole('radio', { name: 'German' }).click();

  await app.tapButtons('Install');

  await expect(page.getByText('No voice installed for German')).toBeHidden();
});
