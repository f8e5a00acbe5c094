import { fireEvent, screen } from '@testing-library/react-native';
import { actAndFlush, pressButton, renderApp } from './renderApp';

export function getScriptInput() {
  return screen.getByLabelText('Script text');
}

/** Replaces the editor's text in one change, as a paste does. */
export function enterScriptText(text: string) {
  return actAndFlush(() => fireEvent.changeText(getScriptInput(), text));
}

/** Launches the app and opens a script with the one-line `storedBody`, or else a new script. */
export async function openEditor(storedBody?: string) {
  const app = await renderApp({ bodies: storedBody ? [storedBody] : [] });
  await pressButton(storedBody ?? 'New script');
  return app;
}
