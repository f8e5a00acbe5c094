import { AutosaveQueue } from '../../src/services/AutosaveQueue';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function createQueue(saveDurationMs = 1) {
  const saveTimes = [];
  const queue = new AutosaveQueue(() => {
    saveTimes.push(Date.now());
    return new Promise(resolve =>
      setTimeout(() => resolve(true), saveDurationMs),
    );
  });
  return { queue, saveTimes };
}

describe('AutosaveQueue', () => {
  test('saves once, 500 ms after the last change', async () => {
    const { queue, saveTimes } = createQueue();
    queue.scheduleSave();
    await jest.advanceTimersByTimeAsync(400);
    queue.scheduleSave();
    await jest.runAllTimersAsync();

    expect(saveTimes).toEqual([900]);
  });

  test('saves every 5 s during continuous changes', async () => {
    const { queue, saveTimes } = createQueue();
    while (Date.now() < 12_000) {
      queue.scheduleSave();
      await jest.advanceTimersByTimeAsync(200);
    }

    expect(saveTimes).toEqual([5000, 10_000]);
  });

  test('replaces the scheduled save with an immediate one on flush', async () => {
    const { queue, saveTimes } = createQueue();
    queue.scheduleSave();
    queue.flushSave();
    await jest.runAllTimersAsync();

    expect(saveTimes).toEqual([0]);
  });

  test('starts a save only after the previous one has finished', async () => {
    const { queue, saveTimes } = createQueue(2000);
    queue.flushSave();
    queue.flushSave();
    await jest.runAllTimersAsync();

    expect(saveTimes).toEqual([0, 2000]);
  });
});
