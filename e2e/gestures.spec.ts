import { expect } from '@playwright/test';
import { test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp('samples');
  await app.tapButtons('Welcome everyone.', 'Speak');
});

test('dragging a slider inside a sheet changes its value', async ({
  app,
  page,
}) => {
  const slider = page.getByRole('slider', { name: 'Pitch' });

  await app.dragElement(slider, 170, 0);

  await expect(slider).toHaveAttribute('aria-valuetext', '2.0');
});

test('tapping a slider moves its thumb there', async ({ page }) => {
  const slider = page.getByRole('slider', { name: 'Pitch' });

  await slider.click({ position: { x: 5, y: 24 } });

  await expect(slider).toHaveAttribute('aria-valuetext', '0.5');
});

test('dragging a sheet down closes it', async ({ app, page }) => {
  const title = page.getByRole('heading', { name: 'Read aloud' });

  await app.dragElement(title, 0, 200);

  await expect(title).toBeHidden();
});

test('tapping the backdrop closes a sheet', async ({ app, page }) => {
  await app.getButton('Close').click({ position: { x: 195, y: 60 } });

  await expect(page.getByText('Read aloud')).toBeHidden();
});
