import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { test } from './fixtures';
import { APP_STATES, openState } from './states';

const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=slider], [role=switch]';
const MIN_TARGET_SIZE = 48;
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
];

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map(node => `${node.failureSummary} ${node.html}`),
  );
}

function findSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            control =>
              `"${control.ariaLabel}" is ${control.offsetWidth} × ${control.offsetHeight} dp`,
          ),
      MIN_TARGET_SIZE,
    );
}

for (const state of APP_STATES) {
  test(`${state.name} has no accessibility violation`, async ({
    app,
    page,
  }) => {
    await openState(app, state);

    expect([
      ...(await findAxeViolations(page)),
      ...(await findSmallTargets(page)),
    ]).toEqual([]);
  });
}
