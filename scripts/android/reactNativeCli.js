const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const CLI_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native/cli.js',
);
const BUNDLE_PATH = path.join(
  PROJECT_DIRECTORY,
  'build/release-bundle/index.android.bundle',
);

function runCli(...cliArguments) {
  return execFileSync(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    // Babel plugins read NODE_ENV, which Jest sets to "test".
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
}

/** Returns the npm packages whose native code Gradle links into the app. */
function listAutolinkedLibraries() {
  const { dependencies } = JSON.parse(runCli('config'));
  return Object.values(dependencies)
    .filter(({ platforms }) => platforms.android)
    .map(({ name, root, platforms }) => ({
      name,
      packageDirectory: root,
      androidDirectory: platforms.android.sourceDir,
    }));
}

/** Builds the minified release JavaScript. `sourcePaths` lists each file in it. */
function buildReleaseBundle() {
  const sourceMapPath = `${BUNDLE_PATH}.map`;
  fs.mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  runCli(
    'bundle',
    '--platform=android',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${sourceMapPath}`,
  );
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return {
    bundlePath: BUNDLE_PATH,
    // The other sources are Metro's virtual modules, such as "__prelude__".
    sourcePaths: sources.filter(source => path.isAbsolute(source)),
  };
}

module.exports = {
  PROJECT_DIRECTORY,
  buildReleaseBundle,
  listAutolinkedLibraries,
};
