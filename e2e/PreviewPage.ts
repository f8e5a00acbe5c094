import type { Locator, Page } from '@playwright/test';

/** User actions on the browser preview. */
export class PreviewPage {
  constructor(readonly page: Page) {}

  async launchApp(scenario: string | null = null) {
    await this.page.goto(scenario ? `/?scenario=${scenario}` : '/');
  }

  /** The last match belongs to the topmost screen, sheet or window. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  async tapButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  async longPressButton(name: string | RegExp) {
    await this.getButton(name).click({ delay: 900 });
  }

  async fillField(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).fill(text);
  }

  async dragElement(element: Locator, deltaX: number, deltaY: number) {
    await element.hover();
    const { x, y, width, height } = (await element.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(
      x + width / 2 + deltaX,
      y + height / 2 + deltaY,
      { steps: 8 },
    );
    await this.page.mouse.up();
  }

  /** From the editor of a fresh install: grants both permissions on the way. */
  async openPrompter() {
    await this.tapButtons('Prompter', 'Open settings', 'Allow');
    await this.page.getByText('send you notifications').waitFor();
    await this.tapButtons('Allow');
    await this.getButton('Play').waitFor();
  }
}
