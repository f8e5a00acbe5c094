/** Runs asynchronous tasks one at a time, in call order. A rejection affects only its caller. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
