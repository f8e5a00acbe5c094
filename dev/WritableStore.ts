import { Store } from '../src/utils/Store';

export class WritableStore<State> extends Store<State> {
  override setState(state: State): void {
    super.setState(state);
  }
}
