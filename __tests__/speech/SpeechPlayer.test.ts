import { createTestPlayer } from '../../test/speech/createTestPlayer';
import {
  flushPromises,
  SENTENCES,
  startTestPlayer,
} from '../../test/speech/startTestPlayer';

const getTexts = utterances => utterances.map(utterance => utterance.text);

async function resumePlayback(player) {
  player.startPlayback();
  await flushPromises();
}

afterEach(() => jest.restoreAllMocks());

describe('queueing', () => {
  test('keeps two sentences queued behind the current one', async () => {
    const { engine } = await startTestPlayer();
    engine.finishUtterance();
    expect(getTexts(engine.queue)).toEqual(SENTENCES.slice(1, 4));
  });

  test('sends each sentence once, in order', async () => {
    const { engine } = await startTestPlayer();
    SENTENCES.forEach(() => engine.finishUtterance());
    expect(getTexts(engine.receivedUtterances)).toEqual(SENTENCES);
  });

  test('starts at a sentence that was chosen while the voices load', async () => {
    const { player, engine } = createTestPlayer();
    player.loadScript({ body: 'Hello. Goodbye.', language: null });
    player.startPlayback();
    player.seekToChunk(1);
    await flushPromises();
    expect(getTexts(engine.receivedUtterances)).toEqual(['Goodbye.']);
  });

  test('sends nothing when paused while the voices load', async () => {
    const { player, engine } = createTestPlayer();
    player.loadScript({ body: 'Hello.', language: null });
    player.startPlayback();
    player.pausePlayback();
    await flushPromises();
    expect(engine.receivedUtterances).toEqual([]);
  });
});

describe('a waiting utterance that finishes before the current one', () => {
  function finishWaitingUtterance(engine) {
    const [{ id }] = engine.queue.splice(1, 1);
    engine.emitEvent({ type: 'finish', utteranceId: id });
  }

  test('does not cut off the current sentence', async () => {
    const { engine } = await startTestPlayer('Thank you.\n♪');
    finishWaitingUtterance(engine);
    expect(getTexts(engine.queue)).toEqual(['Thank you.']);
  });

  test('does not reorder the later sentences', async () => {
    const { engine } = await startTestPlayer();
    finishWaitingUtterance(engine);
    engine.finishUtterance();
    expect(getTexts(engine.queue)).toEqual(SENTENCES.slice(2));
  });
});

describe('resuming', () => {
  test('continues from the last reported word', async () => {
    const { player, engine } = await startTestPlayer();
    engine.finishUtterance();
    engine.reportWord('launch');
    player.pausePlayback();
    await resumePlayback(player);
    expect(engine.queue[0].text).toBe('launch the product.');
  });

  test('reports later words relative to the whole sentence', async () => {
    const { player, engine } = await startTestPlayer('One two three.');
    engine.reportWord('two');
    player.pausePlayback();
    await resumePlayback(player);
    engine.reportWord('three');
    expect(player.spokenWord.getState()).toEqual({
      startIndex: 8,
      endIndex: 13,
    });
  });

  test('repeats the sentence when the engine reports no words', async () => {
    const { player, engine } = await startTestPlayer();
    engine.finishUtterance();
    player.pausePlayback();
    await resumePlayback(player);
    expect(engine.queue[0].text).toBe(SENTENCES[1]);
  });

  test('ignores a word range outside the utterance', async () => {
    const { player, engine } = await startTestPlayer();
    const range = { startIndex: 90, endIndex: 95 };
    engine.emitEvent({ type: 'word', utteranceId: engine.queue[0].id, range });
    player.pausePlayback();
    await resumePlayback(player);
    expect(engine.queue[0].text).toBe(SENTENCES[0]);
  });

  test('starts over after finishing', async () => {
    const { player, engine } = await startTestPlayer();
    SENTENCES.forEach(() => engine.finishUtterance());
    await resumePlayback(player);
    expect(engine.queue[0].text).toBe(SENTENCES[0]);
  });

  test.each([
    ['text is added before it', ['Good morning.', ...SENTENCES], SENTENCES[2]],
    ['text is deleted before it', SENTENCES.slice(1), SENTENCES[2]],
    ['it is deleted', SENTENCES.toSpliced(2, 1), SENTENCES[3]],
    ['the rest is deleted', SENTENCES.slice(0, 2), SENTENCES[1]],
  ])(
    'finds the sentence to continue at when %s',
    async (_, editedSentences, expected) => {
      const { player, engine } = await startTestPlayer();
      player.seekToChunk(2);
      player.pausePlayback();
      player.loadScript({ body: editedSentences.join(' '), language: null });
      await resumePlayback(player);
      expect(engine.queue[0].text).toBe(expected);
    },
  );
});

describe('a change of voice settings', () => {
  test('re-queues from the start of the current sentence', async () => {
    const { engine, preferences } = await startTestPlayer();
    engine.finishUtterance();
    engine.reportWord('launch');
    preferences.updateVoiceSettings({ rate: 1.5 });
    await flushPromises();
    expect(engine.queue).toMatchObject(
      SENTENCES.slice(1, 4).map(text => ({ text, rate: 1.5 })),
    );
  });

  test.each(['cancel', 'finish', 'error'])(
    'ignores a late %s event of the old queue',
    async type => {
      const { player, engine, preferences } = await startTestPlayer();
      const utteranceId = engine.queue[0].id;
      preferences.updateVoiceSettings({ pitch: 1.4 });
      await flushPromises();
      engine.emitEvent({ type, utteranceId });
      expect(player.getState()).toMatchObject({
        status: 'playing',
        chunkIndex: 0,
      });
      expect(getTexts(engine.queue)).toEqual(SENTENCES.slice(0, 3));
    },
  );

  test('queues only the last of several quick changes', async () => {
    const { engine, preferences } = await startTestPlayer('Hello.');
    [1.1, 1.2, 1.3].forEach(pitch =>
      preferences.updateVoiceSettings({ pitch }),
    );
    await flushPromises();
    expect(engine.receivedUtterances).toMatchObject([
      { pitch: 1 },
      { pitch: 1.3 },
    ]);
  });

  test('does not start a paused script', async () => {
    const { player, engine, preferences } = await startTestPlayer();
    player.pausePlayback();
    preferences.updateVoiceSettings({ pitch: 1.4 });
    await flushPromises();
    expect(engine.queue).toEqual([]);
  });

  test('does not re-queue for another language’s voice', async () => {
    const { engine, preferences } = await startTestPlayer('Hello.');
    preferences.updateVoiceSettings({
      voiceOverrides: { fr: 'fr-fr-x-frb-local' },
    });
    await flushPromises();
    expect(engine.receivedUtterances).toHaveLength(1);
  });
});

describe('interruptions', () => {
  test('pauses when audio focus is lost', async () => {
    const { player, engine } = await startTestPlayer();
    engine.emitEvent({ type: 'audioFocusLoss' });
    expect(player.getState().status).toBe('paused');
    expect(engine.queue).toEqual([]);
  });

  test('pauses when another client flushes the engine', async () => {
    const { player, engine } = await startTestPlayer();
    await engine.stopSpeaking();
    expect(player.getState().status).toBe('paused');
  });

  test('reports an early failure only when playback reaches that sentence', async () => {
    const { player, engine } = await startTestPlayer();
    engine.emitEvent({ type: 'error', utteranceId: engine.queue[1].id });
    expect(player.getState().status).toBe('playing');
    engine.finishUtterance();
    expect(player.getState()).toMatchObject({
      status: 'engineError',
      chunkIndex: 1,
    });
  });
});

describe('in the background', () => {
  test('publishes the spoken word only on return', async () => {
    const { player, engine, lifecycle } = await startTestPlayer();
    lifecycle.setForeground(false);
    engine.reportWord('everyone');
    expect(player.spokenWord.getState()).toBeNull();
    lifecycle.setForeground(true);
    expect(player.spokenWord.getState()).toEqual({
      startIndex: 8,
      endIndex: 16,
    });
  });

  test('keeps its queue when the voices are read again on return', async () => {
    const { engine, lifecycle } = await startTestPlayer('Hello.');
    lifecycle.setForeground(false);
    lifecycle.setForeground(true);
    await flushPromises();
    expect(engine.receivedUtterances).toHaveLength(1);
  });
});

describe('elapsed time', () => {
  test('counts playing time across sentences and excludes pauses', async () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(0);
    const { player, engine } = await startTestPlayer();
    now.mockReturnValue(2000);
    engine.finishUtterance();
    now.mockReturnValue(3000);
    player.pausePlayback();
    now.mockReturnValue(60_000);
    await resumePlayback(player);
    now.mockReturnValue(61_000);
    expect(player.getElapsedSeconds()).toBe(4);
  });

  test('is estimated at the chosen rate after a seek', async () => {
    const oneMinuteBody = 'One two three four five.\n'.repeat(30);
    const { player, preferences } = await startTestPlayer(oneMinuteBody);
    player.pausePlayback();
    preferences.updateVoiceSettings({ rate: 2 });
    player.seekToChunk(15);
    expect(player.getElapsedSeconds()).toBeCloseTo(15);
  });
});
