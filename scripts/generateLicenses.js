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

/** The fonts, and the source of src/constants/localeNames.json. */
const BUNDLED_ASSETS = [
  {
    name: 'Inter',
    version: '4.001',
    license: 'OFL-1.1',
    fileName: 'Inter.txt',
  },
  {
    name: 'Unicode CLDR',
    version: '48',
    license: 'Unicode-3.0',
    fileName: 'Unicode.txt',
  },
];

function readText(...pathSegments) {
  const text = fs.readFileSync(path.join(...pathSegments), 'utf8');
  return text.replaceAll('\r\n', '\n').trim();
}

/** Names the package's author, or else returns the notice in one of its source headers. */
function findCopyrightNotice(packageDirectory, { author }) {
  if (author) {
    return `Copyright (c) ${author.name ?? author.replace(/ [<(].*/, '')}`;
  }
  return fs
    .readdirSync(packageDirectory, { recursive: true })
    .filter(filePath => /\.(js|ts)$/.test(filePath))
    .sort()
    .map(filePath => readText(packageDirectory, filePath))
    .map(source => source.match(/Copyright \(c\) .+/)?.[0])
    .find(Boolean);
}

function readLicenseText(packageDirectory, manifest) {
  const licenseFileName = fs
    .readdirSync(packageDirectory)
    .find(fileName => /^licen[cs]e/i.test(fileName));
  if (licenseFileName) {
    return readText(packageDirectory, licenseFileName);
  }

  // Some packages declare the MIT license but publish no copy of it.
  const copyrightNotice = findCopyrightNotice(packageDirectory, manifest);
  if (manifest.license !== 'MIT' || !copyrightNotice) {
    throw new Error(
      `No license text for name=${manifest.name}, license=${manifest.license}`,
    );
  }
  const mitTerms = readText(LICENSES_DIRECTORY, 'MIT.txt');
  return `MIT License\n\n${copyrightNotice}\n\n${mitTerms}`;
}

function describePackage(packageDirectory) {
  const manifest = JSON.parse(readText(packageDirectory, 'package.json'));
  return {
    name: manifest.name,
    version: manifest.version,
    license: manifest.license,
    text: readLicenseText(packageDirectory, manifest),
  };
}

function describeAsset({ fileName, ...asset }) {
  return { ...asset, text: readText(LICENSES_DIRECTORY, fileName) };
}

/** Joins lines that were wrapped for an 80-column terminal, which a phone would wrap again. */
function unwrapLines(text) {
  return text.replace(/(?<=.{50}[^\n-])\n *(?=[^\s*-])/g, ' ');
}

/** Lists the packages that ship, by name. Identical license texts are stored once. */
function collectLicenses(sourcePaths, autolinkedLibraries) {
  const packageDirectories = new Set([
    ...sourcePaths.flatMap(
      sourcePath => sourcePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
    ),
    ...autolinkedLibraries.map(library => library.packageDirectory),
  ]);
  const entries = [...packageDirectories]
    .map(describePackage)
    .concat(BUNDLED_ASSETS.map(describeAsset))
    .map(entry => ({ ...entry, text: unwrapLines(entry.text) }))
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
