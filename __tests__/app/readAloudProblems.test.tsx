import { screen } from '@testing-library/react-native';
import { createVoice } from '../../test/fakes/sampleVoices';
import { actAndFlush, pressButton } from '../../test/renderApp';
import { launchAndSpeak } from '../../test/speech/speakSheetDriver';

const BODY = 'Welcome everyone.\nToday we launch the product.';
const ARABIC_BODY = 'مساء الخير وأهلاً بكم.';
const ENGLISH_VOICE = createVoice('english', 'en-US');
const ARABIC_VOICE = createVoice('arabic', 'ar');

describe('without an Arabic voice', () => {
  test.each([
    ['absent', []],
    ['not installed', [{ ...ARABIC_VOICE, isInstalled: false }]],
    ['a network voice', [{ ...ARABIC_VOICE, requiresNetwork: true }]],
  ])(
    'offers Install and plays nothing when it is %s',
    async (_, arabicVoices) => {
      const { engine } = await launchAndSpeak(ARABIC_BODY, {
        voices: [ENGLISH_VOICE, ...arabicVoices],
      });
      expect(
        screen.getByText('No voice installed for Arabic'),
      ).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Install' })).toBeEnabled();
      expect(engine.receivedUtterances).toEqual([]);
    },
  );

  test.each(['Play', 'Stop', 'Export .wav'])('disables %s', async name => {
    await launchAndSpeak(ARABIC_BODY, { voices: [] });
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('Install opens the system installer', async () => {
    const { engine } = await launchAndSpeak(ARABIC_BODY, { voices: [] });
    await pressButton('Install');
    expect(engine.installerOpenCount).toBe(1);
  });

  test('finds a new voice on return to the app', async () => {
    const { engine, adapters } = await launchAndSpeak(ARABIC_BODY, {
      voices: [],
    });
    await actAndFlush(() => adapters.lifecycle.setForeground(false));
    engine.voices = [ARABIC_VOICE];
    await actAndFlush(() => adapters.lifecycle.setForeground(true));
    await pressButton('Play');
    expect(engine.queue).toMatchObject([{ voiceId: 'arabic' }]);
  });

  test('finds a voice that finished downloading at the next Speak', async () => {
    const { engine } = await launchAndSpeak(ARABIC_BODY, { voices: [] });
    await pressButton('Close');
    engine.voices = [ARABIC_VOICE];
    await pressButton('Speak');
    expect(engine.queue).toMatchObject([{ voiceId: 'arabic' }]);
  });

  test('says where to add the voice when there is no installer', async () => {
    await launchAndSpeak(ARABIC_BODY, {
      voices: [],
      isInstallerAvailable: false,
    });
    await pressButton('Install');
    expect(
      screen.getByText(/Settings, under Text-to-speech/),
    ).toBeOnTheScreen();
  });
});

describe('an engine error mid-script', () => {
  async function failAtSecondSentence(engine) {
    await actAndFlush(() => {
      engine.finishUtterance();
      engine.reportWord('launch');
      engine.failUtterance();
    });
  }

  test('is not reported as a missing voice', async () => {
    const { engine } = await launchAndSpeak(BODY);
    await failAtSecondSentence(engine);
    expect(screen.getByText('The voice stopped')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Install' })).toBeNull();
  });

  test('continues from the same word on Retry', async () => {
    const { engine } = await launchAndSpeak(BODY);
    await failAtSecondSentence(engine);
    await pressButton('Retry');
    expect(engine.queue[0].text).toBe('launch the product.');
  });

  test('offers Install when the voice really was removed', async () => {
    const { engine } = await launchAndSpeak(BODY);
    engine.voices = [];
    await failAtSecondSentence(engine);
    expect(
      screen.getByText('No voice installed for English'),
    ).toBeOnTheScreen();
  });
});

test('says when the phone has no speech engine', async () => {
  await launchAndSpeak(BODY, { isEngineInstalled: false });
  expect(screen.getByText('No speech engine on this phone')).toBeOnTheScreen();
});

test('starts on Retry after the voices failed to load', async () => {
  const { engine } = await launchAndSpeak(BODY, { failListVoices: true });
  engine.failListVoices = false;
  await pressButton('Retry');
  expect(engine.queue[0].text).toBe('Welcome everyone.');
});

test('says when a call holds audio focus', async () => {
  await launchAndSpeak(BODY, { isAudioFocusAvailable: false });
  expect(screen.getByText('Sound is in use')).toBeOnTheScreen();
});

test('offers Play after a call interrupts it', async () => {
  const { engine } = await launchAndSpeak(BODY);
  await actAndFlush(() => engine.emitEvent({ type: 'audioFocusLoss' }));
  expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
});

test('says when the script holds only punctuation', async () => {
  await launchAndSpeak('...');
  expect(screen.getByText('Nothing to read yet')).toBeOnTheScreen();
});
