import NativeAudioExport from '../specs/NativeAudioExport';
import type { AudioExporter } from '../types/export';

export function createNativeAudioExporter(): AudioExporter {
  return {
    openEngine: ({ voiceId, pitch, rate }) =>
      NativeAudioExport.openEngine(voiceId, pitch, rate),

    async synthesizeToFile(text, outputPath, onProgress) {
      const subscription = NativeAudioExport.onSynthesisProgress(event =>
        onProgress(event.byteCount),
      );
      try {
        await NativeAudioExport.synthesizeToFile(text, outputPath);
      } finally {
        subscription.remove();
      }
    },

    closeEngine: () => NativeAudioExport.closeEngine(),
  };
}
