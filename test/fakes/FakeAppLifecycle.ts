import type { AppLifecycle } from '../../src/types/system';
import { Store } from '../../src/utils/Store';

export class FakeAppLifecycle extends Store<boolean> implements AppLifecycle {
  constructor() {
    super(true);
  }

  isForeground(): boolean {
    return this.getState();
  }

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.getState()) {
      this.setState(isForeground);
    }
  }
}
