import path from 'node:path';
import { readKotlinSources } from './kotlinSources';
import {
  MAIN_DIRECTORY,
  findElements,
  listFiles,
  parseXml,
} from './projectFiles';

export const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

/** Returns the field name in the generated R class, such as `R.style.Theme_Glidecue`. */
function formatResourceId(type: string, name: string): string {
  return `R.${type}.${name.replaceAll('.', '_')}`;
}

function findResourceIds(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, type, name]) =>
    formatResourceId(type, name),
  );
}

/** Returns each attribute value and element text in the manifests and resource files. */
function listXmlValues(): string[] {
  return listFiles('android/app/src', '.xml')
    .flatMap(filePath => findElements(parseXml(filePath)))
    .flatMap(element => [
      ...Array.from(element.attributes, attribute => attribute.value),
      element.textContent?.trim() ?? '',
    ]);
}

/** Returns the resources that files and value elements declare, with the directory of each. */
export function listResourceDeclarations() {
  return listFiles(RESOURCE_DIRECTORY).flatMap(filePath => {
    const directoryName = path.basename(path.dirname(filePath));
    const [type] = directoryName.split('-');
    const resourceIds =
      type === 'values'
        ? listValueResourceIds(filePath)
        : [formatResourceId(type, path.parse(filePath).name)];
    return resourceIds.map(resourceId => ({ resourceId, directoryName }));
  });
}

function listValueResourceIds(filePath: string): string[] {
  const root = parseXml(filePath);
  return findElements(root)
    .filter(element => element.parentNode === root)
    .map(element =>
      formatResourceId(
        element.getAttribute('type') ?? element.tagName.replace(/^\w+-/, ''),
        element.getAttribute('name') ?? '',
      ),
    );
}

export function listViewIds(): string[] {
  return listXmlValues().flatMap(value =>
    findResourceIds(value, /^@\+(id)\/(\w+)$/g),
  );
}

export function listXmlReferences(): string[] {
  return listXmlValues().flatMap(value =>
    findResourceIds(value, /^@(\w+)\/([\w.]+)$/g),
  );
}

export function listKotlinReferences(): string[] {
  return readKotlinSources().flatMap(source =>
    findResourceIds(source, /(?<![\w.])R\.(\w+)\.(\w+)/g),
  );
}

/** Without a `parent` attribute, the style `A.B` inherits from the style `A`. */
export function listAppStyleParents(): string[] {
  return listFiles(RESOURCE_DIRECTORY, '.xml')
    .flatMap(filePath => findElements(parseXml(filePath), 'style'))
    .map(
      style =>
        style.getAttribute('parent') ??
        style.getAttribute('name')!.split('.').slice(0, -1).join('.'),
    )
    .filter(parent => parent !== '' && !/android:|\.AppCompat\b/.test(parent))
    .map(parent => formatResourceId('style', parent.replace('@style/', '')));
}
