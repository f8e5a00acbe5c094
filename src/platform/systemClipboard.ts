import Clipboard from '@react-native-clipboard/clipboard';
import type { TextClipboard } from '../types/system';

export function createSystemClipboard(): TextClipboard {
  return {
    async copyText(text) {
      // `setString` swallows exceptions, such as the one for text above the Binder size limit.
      Clipboard.setString(text);
      if ((await Clipboard.getString()) !== text) {
        throw new Error(
          `Clipboard content differs from text (length=${text.length}) after setString.`,
        );
      }
    },
  };
}
