import path from 'node:path';
import { brandColors, darkPalette, lightPalette } from '../../src/theme/colors';
import {
  APP_PACKAGE,
  listKotlinDeclarations,
} from '../../test/android/kotlinSources';
import {
  findElements,
  listFiles,
  parseXml,
} from '../../test/android/projectFiles';
import {
  RESOURCE_DIRECTORY,
  listAppStyleParents,
  listKotlinReferences,
  listResourceDeclarations,
  listViewIds,
  listXmlReferences,
} from '../../test/android/resources';

function listResourceElements() {
  return listFiles(RESOURCE_DIRECTORY, '.xml').flatMap(filePath =>
    findElements(parseXml(filePath)),
  );
}

test.each(listFiles('android/app/src', '.xml'))(
  '%s is well formed',
  filePath => {
    expect(() => parseXml(filePath)).not.toThrow();
  },
);

test.each([
  ['R field in Kotlin', listKotlinReferences],
  ['@resource in XML', listXmlReferences],
  ['parent style', listAppStyleParents],
])('every %s exists', (_description, listReferences) => {
  const declaredIds = [
    ...listResourceDeclarations().map(({ resourceId }) => resourceId),
    ...listViewIds(),
  ];
  const references = listReferences();

  expect(references).not.toHaveLength(0);
  expect(references.filter(id => !declaredIds.includes(id))).toEqual([]);
});

test('no resource is declared twice for one configuration', () => {
  const keys = listResourceDeclarations().map(
    ({ directoryName, resourceId }) => `${directoryName}: ${resourceId}`,
  );

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('every resource file has a name that the resource compiler accepts', () => {
  const invalidPaths = listFiles(RESOURCE_DIRECTORY).filter(
    filePath => !/^[a-z][a-z\d_]*$/.test(path.parse(filePath).name),
  );

  expect(invalidPaths).toEqual([]);
});

test('every apostrophe in a string resource is escaped', () => {
  const invalidStrings = listResourceElements()
    .filter(element => ['string', 'item'].includes(element.tagName))
    .map(element => element.textContent)
    .filter(text => /(?<!\\)'/.test(text));

  expect(invalidStrings).toEqual([]);
});

test('every custom view class in a layout exists', () => {
  const viewClassNames = listResourceElements()
    .map(element => element.tagName)
    .filter(tagName => tagName.startsWith(APP_PACKAGE));

  expect(listKotlinDeclarations()).toEqual(
    expect.arrayContaining(viewClassNames),
  );
});

test.each([
  ['values', 'coral', brandColors.coral],
  ['values', 'window_background', lightPalette.background],
  ['values-night', 'window_background', darkPalette.background],
])('%s/%s matches the TypeScript theme', (directoryName, name, expected) => {
  const colors = parseXml(`${RESOURCE_DIRECTORY}/${directoryName}/colors.xml`);
  const color = findElements(colors, 'color').find(
    element => element.getAttribute('name') === name,
  );

  expect(color.textContent).toBe(expected);
});
