import { name as appName } from '../../app.json';
import { fonts } from '../../src/theme/typography';
import {
  findKotlinSource,
  listKotlinDeclarations,
  readKotlinSources,
} from '../../test/android/kotlinSources';

const GENERATED_CLASS_PATTERN = /\.(R|BuildConfig|specs\.\w+)$/;

const mainActivity = findKotlinSource(/class MainActivity\b/);
const mainApplication = findKotlinSource(/class MainApplication\b/);

test('the Activity sets the screens fragment factory before it restores its state', () => {
  expect(mainActivity).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)[^}]*super\.onCreate\(/,
  );
});

test('the Activity renders the component that app.json names', () => {
  expect(mainActivity).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test('the application registers each font family of the theme', () => {
  const registeredFamilies = mainApplication.match(
    /(?<=addCustomFont\(this, ")[^"]+/g,
  );
  const expected = Object.values(fonts).map(font => font.fontFamily);

  expect(registeredFamilies.sort()).toEqual(expected.sort());
});

test('every import of app code in Kotlin resolves', () => {
  const declarations = listKotlinDeclarations();
  const unresolvedImports = readKotlinSources()
    .flatMap(source => source.match(/(?<=^import )com\.glidecue\S+/gm) ?? [])
    .filter(name => !GENERATED_CLASS_PATTERN.test(name))
    .filter(
      name =>
        !declarations.some(declared => `${name}.`.startsWith(`${declared}.`)),
    );

  expect(unresolvedImports).toEqual([]);
});
