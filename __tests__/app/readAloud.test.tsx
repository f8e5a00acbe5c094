import { screen } from '@testing-library/react-native';
import { enterScriptText } from '../../test/editorDriver';
import { actAndFlush, pressButton, restartApp } from '../../test/renderApp';
import {
  launchAndSpeak,
  speakFromLibrary,
  stepSlider,
} from '../../test/speech/speakSheetDriver';
import { SENTENCES } from '../../test/speech/startTestPlayer';

const BODY = SENTENCES.join('\n');
const ARABIC_BODY = 'مساء الخير وأهلاً بكم.\nنبدأ نشرتنا الليلة.';

function finishUtterances(engine, count) {
  return actAndFlush(() => {
    for (let index = 0; index < count; index++) {
      engine.finishUtterance();
    }
  });
}

describe('an Arabic script', () => {
  test('is read by an Arabic voice after one tap', async () => {
    const { engine } = await launchAndSpeak(ARABIC_BODY);
    expect(engine.queue[0]).toMatchObject({
      text: 'مساء الخير وأهلاً بكم.',
      voiceId: 'ar-xa-x-arc-local',
    });
    expect(screen.getByLabelText('Language (auto): Arabic')).toBeOnTheScreen();
  });

  test('changes pitch mid-play, from the current sentence', async () => {
    const { engine } = await launchAndSpeak(ARABIC_BODY);
    await finishUtterances(engine, 1);
    await stepSlider('Pitch', 'increment');
    expect(engine.queue).toMatchObject([
      { text: 'نبدأ نشرتنا الليلة.', pitch: 1.1 },
    ]);
  });
});

describe('status', () => {
  test('shows Starting until the engine speaks', async () => {
    await launchAndSpeak(BODY, { isStalled: true });
    expect(screen.getByText('Starting…')).toBeOnTheScreen();
  });

  test('shows the current sentence when the engine reports no words', async () => {
    const { engine } = await launchAndSpeak(BODY);
    await finishUtterances(engine, 1);
    expect(screen.getByText(SENTENCES[1], { exact: false })).toBeOnTheScreen();
    expect(screen.queryByTestId('spoken-word')).toBeNull();
  });

  test('highlights the spoken word in the right one of two equal sentences', async () => {
    const { engine } = await launchAndSpeak('Ready?\nYes.\nYes.\nGo.');
    await finishUtterances(engine, 2);
    await actAndFlush(() => engine.reportWord('Yes'));
    expect(screen.getByText('Sentence 3 of 4')).toBeOnTheScreen();
    expect(screen.getByTestId('spoken-word')).toHaveTextContent('Yes');
  });

  test('estimates the total time at the chosen speed', async () => {
    await launchAndSpeak('One two three four five.\n'.repeat(33));
    await pressButton('Stop');
    await stepSlider('Voice speed', 'increment');
    expect(screen.getByText('0:00 of about 1:00')).toBeOnTheScreen();
  });

  test.each([
    ['repeated sentences', 'Ready?\nYes.\nYes.\nGo.', '\n'],
    ['unpunctuated words', 'word '.repeat(1000).trim(), ' '],
    ['unpunctuated Chinese', '字'.repeat(5000), ''],
  ])('reads %s in full and shows Finished', async (_, body, separator) => {
    const { engine, services } = await launchAndSpeak(body);
    await finishUtterances(
      engine,
      services.speechPlayer.getState().script.chunks.length,
    );
    expect(
      engine.receivedUtterances.map(({ text }) => text).join(separator),
    ).toBe(body);
    expect(screen.getByText('Finished')).toBeOnTheScreen();
  });
});

describe('controls', () => {
  test('Pause silences the engine', async () => {
    const { engine } = await launchAndSpeak(BODY);
    await pressButton('Pause');
    expect(engine.queue).toEqual([]);
  });

  test('Play resumes at the highlighted word', async () => {
    const { engine } = await launchAndSpeak(BODY);
    await actAndFlush(() => engine.reportWord('everyone'));
    await pressButton('Pause');
    await pressButton('Play');
    expect(engine.queue[0].text).toBe('everyone.');
  });

  test('Stop silences the engine and returns to the first sentence', async () => {
    const { engine } = await launchAndSpeak(BODY);
    await finishUtterances(engine, 2);
    await pressButton('Stop');
    expect(engine.queue).toEqual([]);
    expect(screen.getByText('Sentence 1 of 5')).toBeOnTheScreen();
  });

  test.each([
    ['Previous sentence', 1],
    ['Next sentence', 3],
  ])('%s moves by one sentence', async (buttonName, expectedIndex) => {
    const { engine } = await launchAndSpeak(BODY);
    await finishUtterances(engine, 2);
    await pressButton(buttonName);
    expect(engine.queue[0].text).toBe(SENTENCES[expectedIndex]);
  });

  test.each([
    ['decrement', 1],
    ['increment', 3],
  ])(
    'a TalkBack %s of the position moves by one sentence',
    async (actionName, expectedIndex) => {
      const { engine } = await launchAndSpeak(BODY);
      await finishUtterances(engine, 2);
      await stepSlider('Position', actionName);
      expect(engine.queue[0].text).toBe(SENTENCES[expectedIndex]);
    },
  );

  test('pitch and speed persist after a restart', async () => {
    const app = await launchAndSpeak(BODY);
    await stepSlider('Pitch', 'decrement');
    await stepSlider('Voice speed', 'increment');
    await pressButton('Close');
    await pressButton('Back');
    const { adapters } = await restartApp(app.adapters);
    await speakFromLibrary(BODY);
    expect(adapters.speechEngine.queue[0]).toMatchObject({
      pitch: 0.9,
      rate: 1.1,
    });
  });
});

describe('closing the sheet', () => {
  test('silences the engine', async () => {
    const { engine } = await launchAndSpeak(BODY);
    await pressButton('Close');
    expect(engine.queue).toEqual([]);
  });

  test.each([
    ['without an edit', BODY],
    ['after an edit', `Good morning.\nPlease sit down.\n${BODY}`],
  ])('lets Speak continue at the same sentence %s', async (_, nextBody) => {
    const { engine } = await launchAndSpeak(BODY);
    await finishUtterances(engine, 2);
    await actAndFlush(() => engine.reportWord('anywhere'));
    await pressButton('Close');
    await enterScriptText(nextBody);
    await pressButton('Speak');
    expect(engine.queue[0].text).toBe(SENTENCES[2]);
  });

  test('and then the editor resets the position', async () => {
    const { engine } = await launchAndSpeak(BODY);
    await finishUtterances(engine, 2);
    await pressButton('Close');
    await pressButton('Back');
    await speakFromLibrary(BODY);
    expect(engine.queue[0].text).toBe(SENTENCES[0]);
  });
});
