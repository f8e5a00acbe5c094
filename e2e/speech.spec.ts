import { expect } from '@playwright/test';
import { test } from './fixtures';
import type { PreviewPage } from './PreviewPage';

// Each word fills a line, so the sentence is several times as tall as its card.
const LONG_WORD = 'Pneumonoultramicroscopicsilico ';
const LONG_SENTENCE = `${LONG_WORD.repeat(8)}${'late '.repeat(30)}${LONG_WORD.repeat(8)}`;

async function speakNewScript(app: PreviewPage, body: string) {
  await app.launchApp();
  await app.tapButtons('New script');
  await app.fillField('Script text', body);
  await app.tapButtons('Speak');
}

test('a long sentence scrolls to keep the spoken word visible', async ({
  app,
  page,
}) => {
  await speakNewScript(app, LONG_SENTENCE);

  const lateWord = page.getByTestId('spoken-word').filter({ hasText: 'late' });

  await expect(lateWord).toBeInViewport({ ratio: 1 });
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
