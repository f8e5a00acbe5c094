import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

// `AudioExporter` in src/types/export.ts documents these methods.

type SynthesisProgressEvent = { byteCount: number };

export interface Spec extends TurboModule {
  openEngine(voiceId: string, pitch: number, rate: number): Promise<void>;
  synthesizeToFile(text: string, outputPath: string): Promise<void>;
  closeEngine(): void;
  readonly onSynthesisProgress: CodegenTypes.EventEmitter<SynthesisProgressEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioExport');
