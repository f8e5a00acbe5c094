import { PermissionsAndroid, Platform } from 'react-native';
import { createDevicePermissions } from '../../src/platform/devicePermissions';

function createRefusingDevice(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('never_ask_again');
  return createDevicePermissions();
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
