import { NativeModules } from 'react-native';

const nativeModule = { print: jest.fn() };

// The library looks up its native module on import, so the fake is registered first.
NativeModules.RNPrint = nativeModule;
const { createSystemPrinter } = require('../../src/platform/systemPrinter');

test('printing passes only the HTML and the job name', async () => {
  await createSystemPrinter().printHtml('<p>Hello</p>', 'Talk');

  expect(nativeModule.print).toHaveBeenCalledWith({
    html: '<p>Hello</p>',
    jobName: 'Talk',
  });
});

test('printing rejects when the dialog cannot open', async () => {
  nativeModule.print.mockRejectedValueOnce(new Error('No current Activity'));

  await expect(
    createSystemPrinter().printHtml('<p>Hello</p>', 'Talk'),
  ).rejects.toThrow('No current Activity');
});
