import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';

const MESSAGE = 'Export failed';

let lifecycle;
let toasts;

function advanceSeconds(seconds) {
  act(() => jest.advanceTimersByTime(seconds * 1000));
}

beforeEach(async () => {
  const { adapters, services } = await renderApp();
  ({ lifecycle } = adapters);
  ({ toasts } = services);
  jest.useFakeTimers({ doNotFake: ['requestAnimationFrame'] });
});

afterEach(() => jest.useRealTimers());

test('a toast raised in the background waits for the user to return', () => {
  act(() => lifecycle.setForeground(false));
  act(() => toasts.showToast(MESSAGE));
  advanceSeconds(60);
  act(() => lifecycle.setForeground(true));

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('a toast raised in the background times out after the return', () => {
  act(() => lifecycle.setForeground(false));
  act(() => toasts.showToast(MESSAGE));
  act(() => lifecycle.setForeground(true));
  advanceSeconds(5);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('a toast that the user has seen is gone on return', () => {
  act(() => toasts.showToast(MESSAGE));
  act(() => lifecycle.setForeground(false));
  advanceSeconds(60);
  act(() => lifecycle.setForeground(true));

  expect(screen.queryByText(MESSAGE)).toBeNull();
});
