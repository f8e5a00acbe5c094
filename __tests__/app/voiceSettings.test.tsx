import { screen } from '@testing-library/react-native';
import { createVoice } from '../../test/fakes/sampleVoices';
import { pressButton } from '../../test/renderApp';
import {
  renderWithEngine,
  stepSlider,
} from '../../test/speech/speakSheetDriver';

async function playSample(engineFields = {}) {
  const { engine } = await renderWithEngine(engineFields);
  await pressButton('Settings');
  await pressButton('Play a sample');
  return engine;
}

test('the sample is spoken once', async () => {
  const engine = await playSample();
  expect(engine.receivedUtterances).toMatchObject([
    { voiceId: 'en-us-x-iol-local', pitch: 1, rate: 1 },
  ]);
});

test('a speed change applies to the playing sample', async () => {
  const engine = await playSample();
  await stepSlider('Voice speed', 'increment');
  expect(engine.queue).toMatchObject([{ rate: 1.1 }]);
});

test.each(['Stop the sample', 'Back'])(
  '%s silences the sample',
  async buttonName => {
    const engine = await playSample();
    await pressButton(buttonName);
    expect(engine.queue).toEqual([]);
  },
);

test('another language’s voice counts aloud when English has none', async () => {
  const engine = await playSample({ voices: [createVoice('arabic', 'ar')] });
  expect(engine.queue).toMatchObject([
    { voiceId: 'arabic', text: expect.stringMatching(/^1, 2, 3/) },
  ]);
});

test('Install replaces the sample when no voice is installed', async () => {
  await playSample({ voices: [] });
  expect(screen.getByRole('button', { name: 'Install' })).toBeOnTheScreen();
});
