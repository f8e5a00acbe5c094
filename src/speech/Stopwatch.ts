export class Stopwatch {
  private accumulatedMs = 0;
  private startedAt: number | null = null;

  getElapsedSeconds(): number {
    const runningMs = this.startedAt === null ? 0 : Date.now() - this.startedAt;
    return (this.accumulatedMs + runningMs) / 1000;
  }

  setRunning(isRunning: boolean): void {
    this.accumulatedMs = this.getElapsedSeconds() * 1000;
    this.startedAt = isRunning ? Date.now() : null;
  }

  /** A running stopwatch keeps running. */
  resetElapsedTime(): void {
    this.accumulatedMs = 0;
    this.startedAt = this.startedAt === null ? null : Date.now();
  }
}
