import type { Element } from '@xmldom/xmldom';
import path from 'node:path';
import { listAutolinkedLibraries } from '../../scripts/android/reactNativeCli';
import {
  MAIN_MANIFEST_PATH,
  findElements,
  getAndroidName,
  listFiles,
  parseXml,
} from './projectFiles';

// A library can hold several manifests and select one in its build.gradle, so all of them count.
const LIBRARY_MANIFEST_PATHS = [
  'node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml',
  ...listAutolinkedLibraries()
    .flatMap(library => listFiles(`${library.androidDirectory}/src`, '.xml'))
    .filter(filePath => path.basename(filePath).startsWith('AndroidManifest')),
];

/**
 * Returns the elements named in `tagNames` that remain after Gradle's manifest merge: for each `android:name`, the
 * manifest with the highest priority decides. Manifests inside Maven artifacts are not read.
 */
export function mergeManifestElements(
  buildType: 'debug' | 'release',
  tagNames: string[],
): Element[] {
  const elementsByPriority = [
    `android/app/src/${buildType}/AndroidManifest.xml`,
    MAIN_MANIFEST_PATH,
    ...LIBRARY_MANIFEST_PATHS,
  ]
    .flatMap(manifestPath => findElements(parseXml(manifestPath)))
    .filter(element => tagNames.includes(element.tagName));
  const names = elementsByPriority.map(getAndroidName);

  return elementsByPriority
    .filter((_element, index) => names.indexOf(names[index]) === index)
    .filter(element => element.getAttribute('tools:node') !== 'remove');
}
