import { FakeClipboard } from '../test/fakes/FakeClipboard';

/** Also writes to the computer's clipboard. */
export class BrowserClipboard extends FakeClipboard {
  override async copyText(text: string): Promise<void> {
    await super.copyText(text);
    await navigator.clipboard.writeText(text);
  }
}
