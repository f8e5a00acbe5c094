import { expect } from '@playwright/test';
import { test } from './fixtures';

test.use({ hasTouch: true });

test.beforeEach(({ app }) => app.launchApp('samples'));

test('the list keeps its scroll position behind the editor', async ({
  app,
}) => {
  const lastCard = app.getButton('Lesson 4: the water cycle');
  await lastCard.click();

  await app.tapButtons('Back');

  await expect(lastCard).toBeInViewport();
});

test('the sheet of a long press stays open when the finger lifts', async ({
  app,
  page,
}) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [await app.hoverCenter(app.getButton('Board update'))],
  });
  await app.getButton('Duplicate').hover();

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await app.tapButtons('Duplicate');

  await expect(page.getByText('7 scripts')).toBeVisible();
});
