import type { PublicDirectory, PublishedFile } from '../src/types/export';
import { FakeFileStorage } from '../test/fakes/FakeFileStorage';

/** Also offers each published file as a browser download. */
export class BrowserFileStorage extends FakeFileStorage {
  override async publishFile(
    sourcePath: string,
    directory: PublicDirectory,
    name: string,
  ): Promise<PublishedFile> {
    const file = await super.publishFile(sourcePath, directory, name);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([this.readFile(sourcePath).slice()]),
    );
    link.download = file.name;
    link.click();
    URL.revokeObjectURL(link.href);
    return file;
  }
}
