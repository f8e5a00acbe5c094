import { type TurboModule, TurboModuleRegistry } from 'react-native';

// `FileStorage` in src/types/export.ts documents these methods.

type PublishedFile = { name: string; uri: string };

export interface Spec extends TurboModule {
  getFreeByteCount(): Promise<number>;
  listPublishedNames(directory: string): Promise<string[]>;
  publishFile(
    sourcePath: string,
    directory: string,
    name: string,
  ): Promise<PublishedFile>;
  removePublishedFile(uri: string): Promise<void>;
  /** Removes what a process that was killed during `publishFile` left in `directory`. */
  removePendingFiles(directory: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('MediaStore');
