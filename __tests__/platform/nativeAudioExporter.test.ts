import { NativeModules } from 'react-native';
import type { AudioExporter } from '../../src/types/export';
import { EventEmitter } from '../../src/utils/EventEmitter';

const progressEvents = new EventEmitter<{ byteCount: number }>();
const nativeModule = {
  openEngine: jest.fn(),
  synthesizeToFile: jest.fn(),
  onSynthesisProgress: (listener: () => void) => ({
    remove: progressEvents.subscribe(listener),
  }),
};

// The spec looks up its native module on import, so the fake is registered first.
NativeModules.AudioExport = nativeModule;
const {
  createNativeAudioExporter,
} = require('../../src/platform/nativeAudioExporter');

const audioExporter: AudioExporter = createNativeAudioExporter();

test('the engine receives the voice, pitch and rate unscaled', async () => {
  await audioExporter.openEngine({
    voiceId: 'en-us-local',
    pitch: 1.3,
    rate: 0.8,
  });

  expect(nativeModule.openEngine).toHaveBeenCalledWith('en-us-local', 1.3, 0.8);
});

test('progress events reach the listener during synthesis', async () => {
  const onProgress = jest.fn();
  nativeModule.synthesizeToFile.mockImplementation(async () =>
    progressEvents.emit({ byteCount: 512 }),
  );

  await audioExporter.synthesizeToFile('Hello.', '/cache/0.wav', onProgress);

  expect(onProgress.mock.calls).toEqual([[512]]);
});

test('a failed synthesis removes its progress listener', async () => {
  const onProgress = jest.fn();
  nativeModule.synthesizeToFile.mockRejectedValue({ code: 'synthesis_failed' });
  await expect(
    audioExporter.synthesizeToFile('Hello.', '/cache/0.wav', onProgress),
  ).rejects.toEqual({ code: 'synthesis_failed' });

  progressEvents.emit({ byteCount: 512 });

  expect(onProgress).not.toHaveBeenCalled();
});
