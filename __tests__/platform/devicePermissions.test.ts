import { PermissionsAndroid, Platform } from 'react-native';
import { createDevicePermissions } from '../../src/platform/devicePermissions';
import { FakeAppLifecycle } from '../../test/fakes/FakeAppLifecycle';

function createRefusingDevice(apiLevel, lifecycle = new FakeAppLifecycle()) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('never_ask_again');
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  return createDevicePermissions(lifecycle);
}

test.each([
  [32, true],
  [33, false],
])(
  'on API %d a user who refuses prompts has notification access: %s',
  async (apiLevel, expected) => {
    const permissions = createRefusingDevice(apiLevel);

    expect(await permissions.requestNotificationPermission()).toBe(expected);
  },
);

test.each([
  [28, false],
  [29, true],
])(
  'on API %d a user who refuses prompts has storage access: %s',
  async (apiLevel, expected) => {
    const permissions = createRefusingDevice(apiLevel);

    expect(await permissions.requestStoragePermission()).toBe(expected);
  },
);

test('a request without an Activity counts as a refusal', async () => {
  const permissions = createRefusingDevice(33);
  PermissionsAndroid.request.mockRejectedValue(new Error('E_INVALID_ACTIVITY'));

  expect(await permissions.requestNotificationPermission()).toBe(false);
});

test('a grant is read on return when the Activity was destroyed behind the prompt', async () => {
  const lifecycle = new FakeAppLifecycle();
  const permissions = createRefusingDevice(28, lifecycle);
  PermissionsAndroid.request.mockReturnValue(new Promise(() => {}));
  const result = permissions.requestStoragePermission();

  lifecycle.setForeground(false);
  PermissionsAndroid.check.mockResolvedValue(true);
  lifecycle.setForeground(true);

  expect(await result).toBe(true);
});
