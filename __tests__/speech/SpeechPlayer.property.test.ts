import fc from 'fast-check';
import { SAMPLE_VOICES } from '../../test/fakes/sampleVoices';
import {
  flushPromises,
  SENTENCES,
  startTestPlayer,
} from '../../test/speech/startTestPlayer';

const ACTIONS = {
  start: ({ player }) => player.startPlayback(),
  pause: ({ player }) => player.pausePlayback(),
  stop: ({ player }) => player.stopPlayback(),
  unload: ({ player }) => player.unloadScript(),
  seek: ({ player }, value) => player.seekToChunk(value - 1),
  edit: ({ player }, value) =>
    player.loadScript({
      body: SENTENCES.slice(value).join(' '),
      language: null,
    }),
  changeLanguage: ({ player }, value) =>
    player.loadScript({
      body: SENTENCES.join(' '),
      language: value % 2 ? 'fr' : 'de',
    }),
  changePitch: ({ preferences }, value) =>
    preferences.updateVoiceSettings({ pitch: 1 + value / 10 }),
  changeVoices: ({ engine, voices }, value) => {
    engine.voices = SAMPLE_VOICES.slice(value);
    voices.loadVoices();
  },
  finishUtterance: ({ engine }) =>
    engine.queue.length > 0 && engine.finishUtterance(),
  failUtterance: ({ engine }) =>
    engine.queue.length > 0 && engine.failUtterance(),
  reportLastWord: ({ engine }) =>
    engine.queue.length > 0 &&
    engine.reportWord(engine.queue[0].text.split(' ').at(-1)),
  sendStaleEvent: ({ engine }, value) => {
    const utterance = engine.receivedUtterances.findLast(
      received => !engine.queue.includes(received),
    );
    const type = ['start', 'finish', 'cancel', 'error'][value % 4];
    engine.emitEvent({ type, utteranceId: utterance?.id });
  },
  loseAudioFocus: ({ engine }) => engine.emitEvent({ type: 'audioFocusLoss' }),
};

const step = fc.record({
  actionName: fc.oneof(fc.constant('start'), {
    weight: 4,
    arbitrary: fc.constantFrom(...Object.keys(ACTIONS)),
  }),
  value: fc.nat(6),
  isAwaited: fc.boolean(),
});

/** Runs random action sequences, and calls `assertion` whenever pending work has settled. */
function assertInvariant(assertion) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: 'max' }),
      async steps => {
        const context = await startTestPlayer();
        for (const { actionName, value, isAwaited } of steps) {
          ACTIONS[actionName](context, value);
          if (isAwaited) {
            await flushPromises();
            assertion(context, context.player.getState());
          }
        }
      },
    ),
    { seed: 5, numRuns: 300 },
  );
}

test('the engine speaks exactly while the status is playing', () =>
  assertInvariant(({ engine }, { status }) => {
    expect(engine.queue.length > 0).toBe(status === 'playing');
  }));

test('the screen stays on exactly while the status is playing', () =>
  assertInvariant(({ appWindow }, { status }) => {
    expect(appWindow.isScreenKeptOn).toBe(status === 'playing');
  }));

test('the engine’s queue follows the script from the current sentence', () =>
  assertInvariant(({ engine }, { script, chunkIndex }) => {
    engine.queue.forEach(({ text }, offset) => {
      expect(script.chunks[chunkIndex + offset].text).toContain(text);
    });
  }));

test('the engine’s queue has the current voice and pitch', () =>
  assertInvariant(({ engine, preferences }, { voice }) => {
    const { pitch } = preferences.getState().voice;
    engine.queue.forEach(utterance => {
      expect(utterance).toMatchObject({ voiceId: voice.id, pitch });
    });
  }));
