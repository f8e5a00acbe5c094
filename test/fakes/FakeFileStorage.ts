import type {
  ByteRange,
  FileStorage,
  PublicDirectory,
  PublishedFile,
} from '../../src/types/export';
import { concatenateBytes } from '../audio/concatenateBytes';

export class FakeFileStorage implements FileStorage {
  readonly temporaryDirectories = new Set<string>();
  readonly temporaryFiles = new Map<string, Uint8Array>();
  /** Keyed by `directory/name`, which also serves as the URI. */
  readonly publishedFiles = new Map<string, Uint8Array>();
  /** URIs that `listPublishedNames` omits, like the files of an earlier install. */
  readonly unlistedUris = new Set<string>();
  freeByteCount = 64e9;
  /** Makes every write fail as on a full disk. */
  failWrites = false;
  readByteCount = 0;
  /** Runs at the start of each interface method, and may delay or fail it. */
  beforeOperation?: (name: keyof FileStorage) => void | Promise<void>;
  private directoryCount = 0;

  async getFreeByteCount(): Promise<number> {
    await this.beforeOperation?.('getFreeByteCount');
    return this.freeByteCount;
  }

  async createTemporaryDirectory(): Promise<string> {
    await this.beforeOperation?.('createTemporaryDirectory');
    const path = `/cache/export/${this.directoryCount++}`;
    this.temporaryDirectories.add(path);
    return path;
  }

  async removeTemporaryFiles(): Promise<void> {
    await this.beforeOperation?.('removeTemporaryFiles');
    this.temporaryDirectories.clear();
    this.temporaryFiles.clear();
  }

  async removePath(path: string): Promise<void> {
    await this.beforeOperation?.('removePath');
    this.temporaryDirectories.delete(path);
    for (const filePath of this.temporaryFiles.keys()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        this.temporaryFiles.delete(filePath);
      }
    }
  }

  async getFileSize(path: string): Promise<number> {
    await this.beforeOperation?.('getFileSize');
    return this.readFile(path).length;
  }

  async readBytes(path: string, range: ByteRange): Promise<Uint8Array> {
    await this.beforeOperation?.('readBytes');
    const bytes = this.readRange(path, range);
    this.readByteCount += bytes.length;
    return bytes;
  }

  async writeText(path: string, text: string): Promise<void> {
    await this.beforeOperation?.('writeText');
    this.writeFile(path, new TextEncoder().encode(text));
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.beforeOperation?.('appendBytes');
    this.appendToFile(path, bytes);
  }

  async appendFileRange(
    path: string,
    sourcePath: string,
    range: ByteRange,
  ): Promise<void> {
    await this.beforeOperation?.('appendFileRange');
    this.appendToFile(path, this.readRange(sourcePath, range));
  }

  async listPublishedNames(directory: PublicDirectory): Promise<string[]> {
    await this.beforeOperation?.('listPublishedNames');
    return [...this.publishedFiles.keys()]
      .filter(
        uri => uri.startsWith(`${directory}/`) && !this.unlistedUris.has(uri),
      )
      .map(uri => uri.slice(directory.length + 1));
  }

  async publishFile(
    sourcePath: string,
    directory: PublicDirectory,
    requestedName: string,
  ): Promise<PublishedFile> {
    await this.beforeOperation?.('publishFile');
    this.assertWritable();
    // MediaStore resolves a collision by numbering from 1.
    let name = requestedName;
    for (
      let suffix = 1;
      this.publishedFiles.has(`${directory}/${name}`);
      suffix++
    ) {
      name = requestedName.replace(/\.\w+$/, ` (${suffix})$&`);
    }
    const uri = `${directory}/${name}`;
    this.publishedFiles.set(uri, this.readFile(sourcePath));
    return { name, uri };
  }

  async removePublishedFile(uri: string): Promise<void> {
    await this.beforeOperation?.('removePublishedFile');
    this.publishedFiles.delete(uri);
  }

  readFile(path: string): Uint8Array {
    const bytes = this.temporaryFiles.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no file at path=${path}.`);
    }
    return bytes;
  }

  writeFile(path: string, bytes: Uint8Array): void {
    this.assertWritable();
    if (!this.temporaryDirectories.has(path.slice(0, path.lastIndexOf('/')))) {
      throw new Error(`ENOENT: no parent directory for path=${path}.`);
    }
    this.temporaryFiles.set(path, bytes);
  }

  private readRange(path: string, { offset, length }: ByteRange): Uint8Array {
    return this.readFile(path).subarray(offset, offset + length);
  }

  private appendToFile(path: string, bytes: Uint8Array): void {
    const existingBytes = this.temporaryFiles.get(path) ?? new Uint8Array();
    this.writeFile(path, concatenateBytes([existingBytes, bytes]));
  }

  private assertWritable(): void {
    if (this.failWrites) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
  }
}
