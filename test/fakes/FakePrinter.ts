import type { Printer } from '../../src/types/export';

export class FakePrinter implements Printer {
  readonly jobs: { html: string; jobName: string }[] = [];
  failPrinting = false;

  async printHtml(html: string, jobName: string): Promise<void> {
    if (this.failPrinting) {
      throw new Error('printHtml failed because failPrinting=true.');
    }
    this.jobs.push({ html, jobName });
  }
}
