import { fireEvent, screen } from '@testing-library/react-native';
import { useFrameCallback } from 'react-native-reanimated';
import { darkPalette } from '../../src/theme';
import {
  actAndFlush,
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
} from '../../test/renderApp';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useFrameCallback: jest.fn(reanimated.useFrameCallback),
  };
});

async function renderSettings() {
  const app = await renderApp();
  await pressButton('Settings');
  return app;
}

async function renderSettingsWithOverlay() {
  const { adapters, services, seededScripts } = await renderApp({
    bodies: ['Welcome'],
  });
  adapters.overlayHost.isPermissionGranted = true;
  await actAndFlush(() => services.overlay.startOverlay(seededScripts[0].id));
  await pressButton('Settings');
  return { host: adapters.overlayHost, services };
}

function pressControl(role, name) {
  return actAndFlush(() => fireEvent.press(screen.getByRole(role, { name })));
}

test.each([
  ['button', 'Increase text size', { fontSize: 30 }],
  ['button', 'Increase scroll speed', { speed: 1.05 }],
  ['button', 'Decrease line spacing', { lineSpacing: 1.3 }],
  ['button', 'Decrease opacity', { opacity: 0.85 }],
  ['button', 'Increase countdown', { countdownSeconds: 4 }],
  ['switch', 'Mirror', { mirrored: true }],
  ['radio', '270°', { textRotation: 270 }],
])(
  'the %s "%s" reaches the open overlay at once',
  async (role, name, expected) => {
    const { host } = await renderSettingsWithOverlay();

    await pressControl(role, name);

    expect(host.window.getState().settings).toMatchObject(expected);
  },
);

test('a change made in the overlay shows in Settings', async () => {
  const { host } = await renderSettingsWithOverlay();

  await actAndFlush(() => host.simulateSettingsChange({ fontSize: 40 }));

  expect(screen.getByLabelText('Text size 40')).toBeOnTheScreen();
});

test('a prompter setting survives a restart', async () => {
  const { adapters } = await renderSettings();
  await pressButton('Increase text size');

  await restartApp(adapters);
  await pressButton('Settings');

  expect(screen.getByLabelText('Text size 30')).toBeOnTheScreen();
});

test('a stepper button is disabled at its limit', async () => {
  await renderSettings();

  await pressButton('Increase opacity');
  await pressButton('Increase opacity');

  expect(
    screen.getByRole('button', { name: 'Increase opacity' }),
  ).toBeDisabled();
});

test('holding a stepper button repeats until release', async () => {
  await renderSettings();
  const button = screen.getByRole('button', { name: 'Increase text size' });

  fireEvent(button, 'longPress');
  await advanceTime(100);
  await advanceTime(100);
  fireEvent(button, 'pressOut');
  await advanceTime(1000);

  expect(screen.getByLabelText('Text size 34')).toBeOnTheScreen();
});

test('"Reset window" clears the saved frame and the open window’s frame', async () => {
  const { host, services } = await renderSettingsWithOverlay();
  await actAndFlush(() =>
    host.simulateFrameChange({ x: 0, y: 0, width: 200, height: 200 }),
  );

  await pressButton('Reset window');

  expect(services.preferences.getState().overlay.portraitFrame).toBeNull();
  expect(host.window.getState().portraitFrame).toBeNull();
});

test('the preview stops scrolling under another screen', async () => {
  await renderSettings();
  const frameCallback = useFrameCallback.mock.results.at(-1).value;
  expect(frameCallback.isActive).toBe(true);

  await pressButton('About Glidecue');

  expect(frameCallback.isActive).toBe(false);
});

test('choosing Dark recolors the screen', async () => {
  await renderSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: darkPalette.onSurface,
  });
});

test('after a restart the native window receives only the saved theme', async () => {
  const { adapters } = await renderSettings();
  await pressControl('radio', 'Dark');

  const restartedApp = await restartApp(adapters);

  expect(restartedApp.adapters.appWindow.themeModes).toEqual(['dark']);
});
