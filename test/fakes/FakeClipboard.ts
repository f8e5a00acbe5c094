import type { TextClipboard } from '../../src/types/system';

export class FakeClipboard implements TextClipboard {
  text = '';
  failWrites = false;

  async copyText(text: string): Promise<void> {
    if (this.failWrites) {
      throw new Error('copyText failed because failWrites=true.');
    }
    this.text = text;
  }
}
