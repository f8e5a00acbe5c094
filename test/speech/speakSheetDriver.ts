import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { deriveAutoTitle } from '../../src/utils/scriptText';
import { createFakeAdapters } from '../createFakeAdapters';
import type { FakeSpeechEngine } from '../fakes/FakeSpeechEngine';
import { actAndFlush, pressButton, renderApp } from '../renderApp';

/** Launches the app on a speech engine with the given public fields. */
export async function renderWithEngine(
  engineFields: Partial<FakeSpeechEngine>,
  bodies: string[] = [],
) {
  const adapters = await createFakeAdapters();
  const engine = Object.assign(adapters.speechEngine, engineFields);
  return { engine, ...(await renderApp({ adapters, bodies })) };
}

/** From the Library, opens the script with `body` and taps Speak. */
export async function speakFromLibrary(body: string) {
  await pressButton(deriveAutoTitle(body));
  await pressButton('Speak');
}

export async function launchAndSpeak(
  body: string,
  engineFields: Partial<FakeSpeechEngine> = {},
) {
  const app = await renderWithEngine(engineFields, [body]);
  await speakFromLibrary(body);
  return app;
}

/** Moves a slider by one step, as TalkBack does. */
export function stepSlider(
  name: string,
  actionName: 'increment' | 'decrement',
) {
  const slider = screen.getByRole('slider', { name });
  return actAndFlush(() =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export async function pickOption(fieldName: RegExp, optionName: string) {
  await pressButton(fieldName);
  await userEvent.press(screen.getByRole('radio', { name: optionName }));
  await actAndFlush();
}
