import { screen } from '@testing-library/react-native';
import { actAndFlush, advanceTime, renderApp } from '../../test/renderApp';

const MESSAGE = 'Export failed';

let lifecycle;
let toasts;

beforeEach(async () => {
  const { adapters, services } = await renderApp();
  ({ lifecycle } = adapters);
  ({ toasts } = services);
});

test('a toast raised in the background waits for the user to return', async () => {
  await actAndFlush(() => lifecycle.setForeground(false));
  await actAndFlush(() => toasts.showToast(MESSAGE));
  await advanceTime(60_000);
  await actAndFlush(() => lifecycle.setForeground(true));

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('a toast raised in the background times out after the return', async () => {
  await actAndFlush(() => lifecycle.setForeground(false));
  await actAndFlush(() => toasts.showToast(MESSAGE));
  await actAndFlush(() => lifecycle.setForeground(true));
  await advanceTime(5000);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('a toast that the user has seen is gone on return', async () => {
  await actAndFlush(() => toasts.showToast(MESSAGE));
  await actAndFlush(() => lifecycle.setForeground(false));
  await advanceTime(60_000);
  await actAndFlush(() => lifecycle.setForeground(true));

  expect(screen.queryByText(MESSAGE)).toBeNull();
});
