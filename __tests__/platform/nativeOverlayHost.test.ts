import { Platform, TurboModuleRegistry } from 'react-native';

const EVENT_NAMES = [
  'onOpened',
  'onClosed',
  'onFrameChanged',
  'onSettingsChanged',
  'onPositionChanged',
];
const nativeListeners = new Map();
const nativeModule = Object.fromEntries(
  EVENT_NAMES.map(eventName => [
    eventName,
    listener => {
      nativeListeners.set(eventName, listener);
      return { remove: () => nativeListeners.delete(eventName) };
    },
  ]),
);

function createHost(apiLevel = 36) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
  return require('../../src/platform/nativeOverlayHost').createNativeOverlayHost();
}

const frame = { x: 1, y: 2, width: 160, height: 120 };
const position = { scriptId: 'a', bodyRevision: 2, characterIndex: 30 };

test.each([
  ['onOpened', { scriptId: 'a' }, { type: 'opened', scriptId: 'a' }],
  ['onClosed', undefined, { type: 'closed' }],
  [
    'onFrameChanged',
    { isLandscape: true, frame },
    { type: 'frameChanged', isLandscape: true, frame },
  ],
  [
    'onSettingsChanged',
    { speed: 2 },
    { type: 'settingsChanged', changes: { speed: 2 } },
  ],
  ['onPositionChanged', position, { type: 'positionChanged', position }],
])('%s becomes an overlay event', (eventName, payload, expected) => {
  const listener = jest.fn();
  createHost().subscribe(listener);

  nativeListeners.get(eventName)(payload);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('unsubscribing removes every native listener', () => {
  const unsubscribe = createHost().subscribe(jest.fn());

  unsubscribe();

  expect(nativeListeners.size).toBe(0);
});

test.each([
  [27, 3000],
  [28, 0],
])('API %d waits %d ms for a granted permission', (apiLevel, expected) => {
  expect(createHost(apiLevel).permissionGrantDelayMs).toBe(expected);
});
