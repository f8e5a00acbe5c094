import fc from 'fast-check';
import { NativeModules } from 'react-native';

const nativeModule = { setKeepScreenOn: jest.fn(), setThemeMode: jest.fn() };

// The spec looks up its native module on import, so the fake is registered first.
NativeModules.AppWindow = nativeModule;
const { createNativeAppWindow } = require('../../src/platform/nativeAppWindow');

function isScreenKeptOn() {
  return nativeModule.setKeepScreenOn.mock.lastCall?.[0] ?? false;
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('a request keeps the screen on', () => {
  createNativeAppWindow().keepScreenOn();

  expect(isScreenKeptOn()).toBe(true);
});

test('releasing the only request lets the screen turn off', () => {
  const releaseRequest = createNativeAppWindow().keepScreenOn();

  releaseRequest();

  expect(nativeModule.setKeepScreenOn.mock.calls).toEqual([[true], [false]]);
});

test('releasing a request again does not release a later request', () => {
  const appWindow = createNativeAppWindow();
  const releaseFirstRequest = appWindow.keepScreenOn();
  releaseFirstRequest();
  appWindow.keepScreenOn();

  releaseFirstRequest();

  expect(isScreenKeptOn()).toBe(true);
});

test('the screen stays on until every request is released, in any order', () => {
  const requestCount = 3;
  const releaseOrders = fc.array(fc.nat({ max: requestCount - 1 }));

  fc.assert(
    fc.property(releaseOrders, releasedIndexes => {
      const appWindow = createNativeAppWindow();
      const releaseFunctions = Array.from({ length: requestCount }, () =>
        appWindow.keepScreenOn(),
      );

      releasedIndexes.forEach(index => releaseFunctions[index]());

      expect(isScreenKeptOn()).toBe(
        new Set(releasedIndexes).size < requestCount,
      );
    }),
    { seed: 1 },
  );
});

test('the theme mode reaches the native module', () => {
  createNativeAppWindow().setThemeMode('dark');

  expect(nativeModule.setThemeMode.mock.calls).toEqual([['dark']]);
});
