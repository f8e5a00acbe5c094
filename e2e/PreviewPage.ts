import type { Locator, Page } from '@playwright/test';

/** `pauseAt` accepts only a time that is still in the future when the page receives it. */
const CLOCK_PAUSE_OFFSET_MS = 60_000;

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

  /** Holds the card until its sheet opens. */
  async longPressCard(title: string | RegExp) {
    await this.getButton(title).hover();
    await this.page.mouse.down();
    await this.getButton('Duplicate').waitFor();
    await this.page.mouse.up();
  }

  async fillField(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).fill(text);
  }

  async launchAndWriteScript(body: string, scenario: string | null = null) {
    await this.launchApp(scenario);
    await this.tapButtons('New script');
    await this.fillField('Script text', body);
  }

  /** Stops the page's timers and animations. */
  async pauseClock() {
    await this.page.clock.pauseAt(Date.now() + CLOCK_PAUSE_OFFSET_MS);
  }

  /** Waits until `element` is at rest and uncovered, and returns the pointer's position on it. */
  async hoverCenter(element: Locator) {
    await element.hover();
    const { x, y, width, height } = (await element.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  async dragElement(element: Locator, deltaX: number, deltaY: number) {
    const { x, y } = await this.hoverCenter(element);
    await this.page.mouse.down();
    await this.page.mouse.move(x + deltaX, y + deltaY, { steps: 8 });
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
