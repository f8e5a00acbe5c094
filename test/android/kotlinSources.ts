import { MAIN_DIRECTORY, listFiles, readText } from './projectFiles';

export const APP_PACKAGE = 'com.glidecue';

const COMMENT_PATTERN = /^\s*\/\*[^]*?\*\/|(?<=^|\s)\/\/.*/gm;
const TOP_LEVEL_DECLARATION_PATTERN =
  /^(?:[a-z]+ )*(?:class|interface|object|typealias|fun|val) (?:<.+?> )?(?:[\w<>?]+\.)*(\w+)/gm;

/** Returns the code of each Kotlin file that ships, without comments. */
export function readKotlinSources(): string[] {
  return listFiles(`${MAIN_DIRECTORY}/java`, '.kt').map(filePath =>
    readText(filePath).replace(COMMENT_PATTERN, ''),
  );
}

export function findKotlinSource(pattern: RegExp): string {
  const source = readKotlinSources().find(code => pattern.test(code));
  if (source === undefined) {
    throw new Error(`No Kotlin file matches pattern=${pattern}`);
  }
  return source;
}

/** Returns the qualified name of each top-level class, function and property. */
export function listKotlinDeclarations(): string[] {
  return readKotlinSources().flatMap(source => {
    const packageName = source.match(/^package (\S+)/m)?.[1];
    return Array.from(
      source.matchAll(TOP_LEVEL_DECLARATION_PATTERN),
      ([, name]) => `${packageName}.${name}`,
    );
  });
}
