import { Store } from '../utils/Store';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastMessage {
  id: number;
  text: string;
  action?: ToastAction;
}

/** Holds the visible toast. A new toast replaces the current one. */
export class ToastStore extends Store<ToastMessage | null> {
  private nextId = 0;

  constructor() {
    super(null);
  }

  showToast(text: string, action?: ToastAction): void {
    this.setState({ id: this.nextId++, text, action });
  }

  dismissToast(): void {
    this.setState(null);
  }
}
