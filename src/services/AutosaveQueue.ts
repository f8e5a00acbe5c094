import { SerialQueue } from '../utils/SerialQueue';

const AUTOSAVE_DEBOUNCE_MS = 500;

const AUTOSAVE_MAX_DELAY_MS = 5000;

type Timer = ReturnType<typeof setTimeout>;

/** Decides when to save, and runs one save at a time. */
export class AutosaveQueue {
  private readonly queue = new SerialQueue();
  private debounceTimer: Timer | undefined;
  private maxDelayTimer: Timer | undefined;

  /** `saveChanges` resolves to whether it succeeded and must not reject. */
  constructor(private readonly saveChanges: () => Promise<boolean>) {}

  /** Saves after a pause in the calls, or `AUTOSAVE_MAX_DELAY_MS` after the first one. */
  scheduleSave(): void {
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(
      () => this.flushSave(),
      AUTOSAVE_DEBOUNCE_MS,
    );
    this.maxDelayTimer ??= setTimeout(
      () => this.flushSave(),
      AUTOSAVE_MAX_DELAY_MS,
    );
  }

  /** Saves without a timer, after any save that is in progress. */
  flushSave(): Promise<boolean> {
    clearTimeout(this.debounceTimer);
    clearTimeout(this.maxDelayTimer);
    this.maxDelayTimer = undefined;
    return this.queue.enqueueTask(this.saveChanges);
  }
}
