import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp } from './renderApp';

export function getScriptInput() {
  return screen.getByLabelText('Script text');
}

export function enterScriptText(text: string) {
  return enterText('Script text', text);
}

/** Launches the app and opens a script with the one-line `storedBody`, or else a new script. */
export async function openEditor(storedBody?: string) {
  const app = await renderApp({ bodies: storedBody ? [storedBody] : [] });
  await pressButton(storedBody ?? 'New script');
  return app;
}
