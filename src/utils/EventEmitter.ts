import type { Listener, Unsubscribe } from '../types/subscription';

export class EventEmitter<Event> {
  private readonly listeners = new Set<Listener<Event>>();

  subscribe(listener: Listener<Event>): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(event: Event): void {
    for (const listener of [...this.listeners]) {
      listener(event);
    }
  }
}
