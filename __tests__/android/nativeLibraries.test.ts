import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { dependencies } from '../../package.json';
import {
  PROJECT_DIRECTORY,
  listAutolinkedLibraries,
} from '../../scripts/android/reactNativeCli';
import { listFiles, readText } from '../../test/android/projectFiles';

const patchPaths = listFiles('patches', '.patch');

test('SQLite is compiled with FTS5', () => {
  expect(readText('android/gradle.properties')).toMatch(
    /^nitroSqliteFlags=.*-DSQLITE_ENABLE_FTS5=1/m,
  );
});

test.each(['react-native-print', 'react-native-tts'])(
  '%s has a patch for its pinned version',
  packageName => {
    expect(patchPaths.map(patchPath => path.basename(patchPath))).toContain(
      `${packageName}+${dependencies[packageName]}.patch`,
    );
  },
);

test.each(patchPaths)('%s is applied', patchPath => {
  const { status, stderr } = spawnSync(
    'git',
    ['apply', '--reverse', '--check', '--ignore-whitespace', patchPath],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );

  expect(stderr).not.toContain('error:');
  expect(status).toBe(0);
});

test('no autolinked library calls jcenter(), which Gradle 9 removed', () => {
  const scriptPaths = listAutolinkedLibraries()
    .flatMap(({ androidDirectory }) => listFiles(androidDirectory))
    .filter(filePath => /\.gradle(\.kts)?$/.test(filePath));

  expect(scriptPaths).not.toHaveLength(0);
  expect(
    scriptPaths.filter(filePath => readText(filePath).includes('jcenter()')),
  ).toEqual([]);
});
