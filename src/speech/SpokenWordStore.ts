import type { AppLifecycle } from '../types/system';
import type { TextRange } from '../types/text';
import { Store } from '../utils/Store';

/**
 * The range of the spoken word in the current chunk. It is separate from the player's state so
 * that a word renders only the highlight, and nothing while the app is in the background.
 */
export class SpokenWordStore extends Store<TextRange | null> {
  private latestRange: TextRange | null = null;

  constructor(private readonly lifecycle: AppLifecycle) {
    super(null);
    lifecycle.subscribe(() => this.setRange(this.latestRange));
  }

  /** Unlike the state, this stays current in the background. */
  getLatestRange(): TextRange | null {
    return this.latestRange;
  }

  setRange(range: TextRange | null): void {
    this.latestRange = range;
    if (this.lifecycle.isForeground()) {
      this.setState(range);
    }
  }
}
