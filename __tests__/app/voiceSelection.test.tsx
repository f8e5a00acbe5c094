import { screen } from '@testing-library/react-native';
import { pressButton, restartApp } from '../../test/renderApp';
import {
  launchAndSpeak,
  pickOption,
  speakFromLibrary,
} from '../../test/speech/speakSheetDriver';

const BODY = 'Bonjour à tous.\nMerci beaucoup.';

function getOptionNames() {
  return screen
    .getAllByRole('radio')
    .map(option => option.props.accessibilityLabel);
}

async function restartAndSpeak(previousAdapters) {
  await pressButton('Close');
  await pressButton('Back');
  const { adapters } = await restartApp(previousAdapters);
  await speakFromLibrary(BODY);
  return adapters.speechEngine;
}

describe('the language picker', () => {
  test('lists Automatic, then installed languages, then installable ones', async () => {
    await launchAndSpeak(BODY);
    await pressButton(/^Language/);
    expect(getOptionNames()).toEqual([
      'Automatic',
      'Arabic',
      'Chinese',
      'English',
      'French',
      'Spanish',
      'German',
      'Japanese',
    ]);
  });

  test('changes the voice at the current sentence', async () => {
    const { engine } = await launchAndSpeak(BODY);
    await pressButton('Next sentence');
    await pickOption(/^Language/, 'French');
    expect(engine.queue).toMatchObject([
      { text: 'Merci beaucoup.', voiceId: 'fr-fr-x-frb-local' },
    ]);
  });

  test('stores the override with the script', async () => {
    const { adapters } = await launchAndSpeak(BODY);
    await pickOption(/^Language/, 'French');
    await restartAndSpeak(adapters);
    expect(screen.getByLabelText('Language: French')).toBeOnTheScreen();
  });

  test('returns to automatic detection', async () => {
    await launchAndSpeak(BODY);
    await pickOption(/^Language/, 'French');
    await pickOption(/^Language/, 'Automatic');
    expect(screen.getByLabelText('Language (auto): English')).toBeOnTheScreen();
  });

  test('stops reading for a language without a voice', async () => {
    const { engine } = await launchAndSpeak(BODY);
    await pickOption(/^Language/, 'German');
    expect(screen.getByText('No voice installed for German')).toBeOnTheScreen();
    expect(engine.queue).toEqual([]);
  });
});

describe('the voice picker', () => {
  test('lists the language’s offline voices by readable names', async () => {
    await launchAndSpeak(BODY);
    await pressButton(/^Voice/);
    expect(getOptionNames()).toEqual([
      'India · Voice 1',
      'UK · Voice 1',
      'US · Voice 1',
      'US · Voice 2',
    ]);
  });

  test('changes the voice during playback', async () => {
    const { engine } = await launchAndSpeak(BODY);
    await pickOption(/^Voice/, 'UK · Voice 1');
    expect(engine.queue[0].voiceId).toBe('en-gb-x-gba-local');
  });

  test('keeps each language’s choice after a restart', async () => {
    const { adapters } = await launchAndSpeak(BODY);
    await pickOption(/^Voice/, 'UK · Voice 1');
    await pickOption(/^Language/, 'French');
    await pickOption(/^Voice/, 'France · Voice 1');
    await pickOption(/^Language/, 'English');
    const engine = await restartAndSpeak(adapters);
    expect(engine.queue[0].voiceId).toBe('en-gb-x-gba-local');
  });

  test('pauses before it opens the installer', async () => {
    const { engine } = await launchAndSpeak(BODY);
    await pressButton(/^Voice/);
    await pressButton('Install voices');
    expect(engine).toMatchObject({ installerOpenCount: 1, queue: [] });
  });
});
