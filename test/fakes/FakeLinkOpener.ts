import type { LinkOpener } from '../../src/types/system';

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  hasBrowser = true;

  async openUrl(url: string): Promise<void> {
    if (!this.hasBrowser) {
      throw new Error(`No activity handles url=${url}`);
    }
    this.openedUrls.push(url);
  }
}
