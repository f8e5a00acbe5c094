import { test } from '../fixtures';
import { ALL_STATES, openState } from '../states';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
  { width: 844, height: 390 },
];

for (const viewport of VIEWPORTS) {
  const viewportName = `${viewport.width}x${viewport.height}`;

  test.describe(viewportName, () => {
    test.use({ viewport });

    for (const state of ALL_STATES) {
      test(state.name, async ({ app, page }) => {
        await openState(app, state);
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.screenshot({
            path: `screenshots/${viewportName}-${colorScheme}/${state.name}.png`,
          });
        }
      });
    }
  });
}
