// The package's types declare a named `print` export that does not exist at run time.
import RNPrint from 'react-native-print';
import type { Printer } from '../types/export';

export function createSystemPrinter(): Printer {
  return {
    async printHtml(html, jobName) {
      await RNPrint.print({ html, jobName });
    },
  };
}
