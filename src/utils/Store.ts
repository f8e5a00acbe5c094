import type { Listener, Unsubscribe } from '../types/subscription';
import { EventEmitter } from './EventEmitter';

/** Base class for immutable state that lives outside React; `useStore` renders it. */
export abstract class Store<State> {
  private readonly changes = new EventEmitter<State>();
  private state: State;

  constructor(initialState: State) {
    this.state = initialState;
  }

  readonly getState = (): State => this.state;

  readonly subscribe = (listener: Listener<State>): Unsubscribe =>
    this.changes.subscribe(listener);

  protected setState(state: State): void {
    this.state = state;
    this.changes.emit(state);
  }
}
