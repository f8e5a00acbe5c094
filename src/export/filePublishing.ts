import type {
  FileStorage,
  PublicDirectory,
  PublishedFile,
} from '../types/export';
import type { RuntimePermissions } from '../types/system';
import { ExportError } from './ExportError';
import { chooseUnusedName } from './fileNames';

interface Destination {
  directory: PublicDirectory;
  baseName: string;
  extension: string;
}

export async function requireStoragePermission(
  permissions: RuntimePermissions,
): Promise<void> {
  if (!(await permissions.requestStoragePermission())) {
    throw new ExportError(
      'permission_denied',
      'WRITE_EXTERNAL_STORAGE was denied.',
    );
  }
}

/** Calls `operation` with a new directory, and removes the directory however the call ends. */
export async function withTemporaryDirectory<Result>(
  fileStorage: FileStorage,
  operation: (directoryPath: string) => Promise<Result>,
): Promise<Result> {
  const directoryPath = await fileStorage.createTemporaryDirectory();
  try {
    return await operation(directoryPath);
  } finally {
    // This error must not replace the outcome of `operation`; the next start-up tries again.
    await fileStorage
      .removePath(directoryPath)
      .catch(error =>
        console.warn(`Failed to remove directoryPath=${directoryPath}.`, error),
      );
  }
}

export async function publishWithUnusedName(
  fileStorage: FileStorage,
  sourcePath: string,
  { directory, baseName, extension }: Destination,
): Promise<PublishedFile> {
  const existingNames = await fileStorage.listPublishedNames(directory);
  const name = chooseUnusedName(baseName, extension, existingNames);
  return fileStorage.publishFile(sourcePath, directory, name);
}
