import { screen } from '@testing-library/react-native';
import type { FakeAdapters } from '../../test/createFakeAdapters';
import { openEditor } from '../../test/editorDriver';
import { actAndFlush, pressButton } from '../../test/renderApp';

async function renderEditor({ isOverlayGranted }) {
  const app = await openEditor('Welcome everyone');
  app.adapters.overlayHost.isPermissionGranted = isOverlayGranted;
  return app;
}

async function renderPermissionGate() {
  const app = await renderEditor({ isOverlayGranted: false });
  await pressButton('Prompter');
  return app;
}

function returnFromSettings(
  { lifecycle, overlayHost }: FakeAdapters,
  { isGranted },
) {
  overlayHost.isPermissionGranted = isGranted;
  return actAndFlush(() => lifecycle.setForeground(true));
}

test('Prompter shows the gate while the permission is missing', async () => {
  const { adapters } = await renderPermissionGate();

  expect(screen.getByText('Read over any app')).toBeOnTheScreen();
  expect(adapters.overlayHost.calls).toEqual([]);
});

test('the gate opens system settings', async () => {
  const { adapters } = await renderPermissionGate();

  await pressButton('Open settings');

  expect(adapters.overlayHost.calls).toEqual(['openSettings']);
});

test('returning with the permission opens the overlay with no further tap', async () => {
  const { adapters } = await renderPermissionGate();
  await pressButton('Open settings');

  await returnFromSettings(adapters, { isGranted: true });

  expect(adapters.overlayHost.window.getState().script.body).toBe(
    'Welcome everyone',
  );
});

test('returning with the permission closes the gate', async () => {
  const { adapters } = await renderPermissionGate();
  await pressButton('Open settings');

  await returnFromSettings(adapters, { isGranted: true });

  expect(screen.getByLabelText('Script text')).toBeOnTheScreen();
  expect(screen.queryByText('Read over any app')).toBeNull();
});

test('the overlay opens when the Activity was destroyed behind system settings', async () => {
  const { adapters } = await renderPermissionGate();
  await pressButton('Open settings');
  screen.unmount();

  await returnFromSettings(adapters, { isGranted: true });

  expect(adapters.overlayHost.calls).toContain('startOverlay');
});

test('returning without the permission shows "Overlay not allowed"', async () => {
  const { adapters } = await renderPermissionGate();
  await pressButton('Open settings');

  await returnFromSettings(adapters, { isGranted: false });

  expect(screen.getByText('Overlay not allowed')).toBeOnTheScreen();
  expect(adapters.overlayHost.window.getState()).toBeNull();
});

test('a second visit to system settings can grant a refused permission', async () => {
  const { adapters } = await renderPermissionGate();
  await pressButton('Open settings');
  await returnFromSettings(adapters, { isGranted: false });

  await pressButton('Open settings');
  await returnFromSettings(adapters, { isGranted: true });

  expect(adapters.overlayHost.calls).toContain('startOverlay');
});

test('a phone with no permission page gets the Android Go explanation', async () => {
  const { adapters } = await renderPermissionGate();
  adapters.overlayHost.hasSettingsPage = false;

  await pressButton('Open settings');

  expect(screen.getByText(/Android Go phones/)).toBeOnTheScreen();
});

test('a grant that Android 8 reports late still opens the overlay', async () => {
  const { adapters } = await renderPermissionGate();
  adapters.overlayHost.permissionGrantDelayMs = 3000;
  await pressButton('Open settings');
  await returnFromSettings(adapters, { isGranted: false });

  adapters.overlayHost.isPermissionGranted = true;

  expect(await screen.findByText('Prompter active')).toBeOnTheScreen();
});

test('"Not now" returns to the script', async () => {
  await renderPermissionGate();

  await pressButton('Not now');

  expect(screen.getByLabelText('Script text')).toBeOnTheScreen();
});

test('a refused notification permission does not block the window', async () => {
  const { adapters } = await renderEditor({ isOverlayGranted: true });
  adapters.permissions.isNotificationGranted = false;

  await pressButton('Prompter');

  expect(adapters.overlayHost.calls).toEqual(['startOverlay']);
});

test('the window waits while the notification prompt shows', async () => {
  const { adapters } = await renderEditor({ isOverlayGranted: true });
  adapters.permissions.requestNotificationPermission = () =>
    new Promise(() => {});

  await pressButton('Prompter');

  expect(adapters.overlayHost.calls).toEqual([]);
});
