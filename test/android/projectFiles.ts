import { DOMParser, type Element, onWarningStopParsing } from '@xmldom/xmldom';
import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../scripts/android/reactNativeCli';

export const MAIN_DIRECTORY = 'android/app/src/main';
export const MAIN_MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

/** `filePath` is absolute, or relative to the project directory. */
export function readText(filePath: string): string {
  return fs.readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Searches recursively. Each returned path starts with `directory`. */
export function listFiles(directory: string, extension = ''): string[] {
  const absoluteDirectory = path.resolve(PROJECT_DIRECTORY, directory);
  return fs
    .readdirSync(absoluteDirectory, { encoding: 'utf8', recursive: true })
    .filter(entry => entry.endsWith(extension) && path.extname(entry) !== '')
    .map(entry => path.join(directory, entry))
    .sort();
}

/** Returns the root element. Throws unless the file is well-formed XML. */
export function parseXml(filePath: string): Element {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(filePath), 'text/xml')
    .documentElement!;
}

/** Returns `root` and its descendants, or only those named `tagName`. */
export function findElements(root: Element, tagName?: string): Element[] {
  return [root, ...Array.from(root.getElementsByTagName('*'))].filter(
    element => tagName === undefined || element.tagName === tagName,
  );
}

export function getAndroidName(element: Element): string {
  return element.getAttribute('android:name') ?? '';
}
