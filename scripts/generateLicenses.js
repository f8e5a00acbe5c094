// Writes the data of the Licenses screen. Run `npm run licenses` after changing a dependency.
const fs = require('node:fs');
const path = require('node:path');
const {
  PROJECT_DIRECTORY,
  buildReleaseBundle,
  listAutolinkedLibraries,
} = require('./android/reactNativeCli');

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/constants/licenses.json');
const LICENSES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/licenses');
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;

function readText(...pathSegments) {
  const text = fs.readFileSync(path.join(...pathSegments), 'utf8');
  return text.replaceAll('\r\n', '\n').trim();
}

/** Returns the notice in a source file's header, or else one that names the package's author. */
function findCopyrightNotice({ author }, sourcePaths) {
  const headerNotice = sourcePaths
    .map(sourcePath => readText(sourcePath).match(/Copyright \(c\) .+/)?.[0])
    .find(Boolean);
  const authorName = author?.name ?? author?.replace(/ [<(].*/, '');
  return headerNotice ?? (authorName && `Copyright (c) ${authorName}`);
}

function readLicenseText(packageDirectory, manifest, sourcePaths) {
  const licenseFileName = fs
    .readdirSync(packageDirectory)
    .find(fileName => /^licen[cs]e/i.test(fileName));
  if (licenseFileName) {
    return readText(packageDirectory, licenseFileName);
  }

  // Some packages declare the MIT license but publish no copy of it.
  const copyrightNotice = findCopyrightNotice(manifest, sourcePaths);
  if (manifest.license !== 'MIT' || !copyrightNotice) {
    throw new Error(
      `No license text for name=${manifest.name}, license=${manifest.license}`,
    );
  }
  const mitTerms = readText(LICENSES_DIRECTORY, 'MIT.txt');
  return `MIT License\n\n${copyrightNotice}\n\n${mitTerms}`;
}

function describePackage(packageDirectory, sourcePaths) {
  const manifest = JSON.parse(readText(packageDirectory, 'package.json'));
  return {
    name: manifest.name,
    version: manifest.version,
    license: manifest.license,
    text: readLicenseText(packageDirectory, manifest, sourcePaths),
  };
}

function describeInterFont() {
  return {
    name: 'Inter',
    version: '4.001',
    license: 'OFL-1.1',
    text: readText(LICENSES_DIRECTORY, 'Inter.txt'),
  };
}

/** Maps the directory of each package that ships to its files in the bundle. */
function groupSourcesByPackage(sourcePaths, autolinkedLibraries) {
  const sourcesByPackage = new Map(
    autolinkedLibraries.map(library => [library.packageDirectory, []]),
  );
  for (const sourcePath of sourcePaths.toSorted()) {
    const packageDirectory = sourcePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0];
    if (packageDirectory) {
      const packageSources = sourcesByPackage.get(packageDirectory) ?? [];
      sourcesByPackage.set(packageDirectory, [...packageSources, sourcePath]);
    }
  }
  return sourcesByPackage;
}

/** Lists the packages that ship, by name. Identical license texts are stored once. */
function collectLicenses(sourcePaths, autolinkedLibraries) {
  const entries = [...groupSourcesByPackage(sourcePaths, autolinkedLibraries)]
    .map(([directory, sources]) => describePackage(directory, sources))
    .concat(describeInterFont())
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const texts = [...new Set(entries.map(entry => entry.text))];
  return {
    packages: entries.map(({ text, ...entry }) => ({
      ...entry,
      textIndex: texts.indexOf(text),
    })),
    texts,
  };
}

if (require.main === module) {
  const licenses = collectLicenses(
    buildReleaseBundle().sourcePaths,
    listAutolinkedLibraries(),
  );
  fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
  console.log(`Wrote ${licenses.packages.length} packages to ${OUTPUT_PATH}`);
}

module.exports = { collectLicenses };
