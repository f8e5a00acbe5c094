import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { devDependencies } from '../../package.json';
import {
  PROJECT_DIRECTORY,
  buildReleaseBundle,
  listAutolinkedLibraries,
} from '../../scripts/android/reactNativeCli';
import { collectLicenses } from '../../scripts/generateLicenses';
import licenses from '../../src/constants/licenses.json';

const MAX_BUNDLE_BYTES = 3_300_000;
const RELEASE_SOURCE_PATTERN =
  /^((src|node_modules)[\\/]|(index\.js|App\.tsx|app\.json|package\.json)$)/;

// hermes-compiler has no binary for Linux on Arm.
const HERMESC_PATH = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];
const testWithHermesc = HERMESC_PATH ? test : test.skip;

let bundle;

beforeAll(() => {
  bundle = buildReleaseBundle();
});

test('the minified bundle is at most 3.3 MB', () => {
  expect(fs.statSync(bundle.bundlePath).size).toBeLessThanOrEqual(
    MAX_BUNDLE_BYTES,
  );
});

testWithHermesc('the bundle compiles to Hermes bytecode', () => {
  const { status, stderr } = spawnSync(
    require.resolve(`hermes-compiler/hermesc/${HERMESC_PATH}`),
    [
      '-w',
      '-O',
      '-emit-binary',
      `-out=${bundle.bundlePath}.hbc`,
      bundle.bundlePath,
    ],
    { encoding: 'utf8' },
  );

  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
});

test('the bundle contains no development or test code', () => {
  const unexpectedPaths = bundle.sourcePaths
    .map(sourcePath => path.relative(PROJECT_DIRECTORY, sourcePath))
    .filter(sourcePath => !RELEASE_SOURCE_PATTERN.test(sourcePath));

  expect(unexpectedPaths).toEqual([]);
});

test("the bundle contains no development dependency except Babel's helpers", () => {
  const bundledNames = Object.keys(devDependencies).filter(name =>
    bundle.sourcePaths.some(sourcePath =>
      sourcePath.includes(path.join('node_modules', name, path.sep)),
    ),
  );

  expect(bundledNames).toEqual(['@babel/runtime']);
});

test('licenses.json matches the output of `npm run licenses`', () => {
  expect(licenses).toEqual(
    collectLicenses(bundle.sourcePaths, listAutolinkedLibraries()),
  );
});
