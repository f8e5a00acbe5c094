import { NativeModules } from 'react-native';

const MAX_CLIP_LENGTH = 100;

let clipboardText = 'Earlier text';

// The library looks up its native module on import, so the fake is registered first.
NativeModules.RNCClipboard = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getString: async () => clipboardText,
  setString(text: string) {
    if (text.length <= MAX_CLIP_LENGTH) {
      clipboardText = text;
    }
  },
};
const { createSystemClipboard } = require('../../src/platform/systemClipboard');

test('copying puts the exact text on the clipboard', async () => {
  await createSystemClipboard().copyText(' One\r\nTwo ');

  expect(clipboardText).toBe(' One\r\nTwo ');
});

test('copying rejects when Android silently drops the text', async () => {
  const oversizedText = 'a'.repeat(MAX_CLIP_LENGTH + 1);

  await expect(createSystemClipboard().copyText(oversizedText)).rejects.toThrow(
    'Clipboard content differs',
  );
});
