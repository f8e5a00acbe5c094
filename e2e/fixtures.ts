import { test as base, expect } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

/** Provides `app`, and fails the test if the page logs a warning or an error. */
export const test = base.extend<{ app: PreviewPage }>({
  app: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        messages.push(message.text());
      }
    });

    await runTest(new PreviewPage(page));

    // React logs the error that this scenario exists to throw.
    if (!page.url().endsWith('scenario=render-error')) {
      expect(messages).toEqual([]);
    }
  },
});
