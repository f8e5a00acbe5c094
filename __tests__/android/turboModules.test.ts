import {
  generateJavaSpecs,
  listAbstractSignatures,
  listOverrideSignatures,
} from '../../test/android/codegen';
import { findKotlinSource } from '../../test/android/kotlinSources';

function listEmitterNames(source) {
  return [...new Set(source.match(/\bemitOn[A-Z]\w*/g))].sort();
}

describe.each(generateJavaSpecs())('$specName', ({ specName, javaSource }) => {
  const subclassPattern = new RegExp(
    `class (\\w+)\\([^)]*\\) :\\s+${specName}\\(`,
  );

  test('its module overrides each method with the generated signature', () => {
    const overrides = listOverrideSignatures(findKotlinSource(subclassPattern));
    const expected = listAbstractSignatures(javaSource);

    expect(expected).not.toHaveLength(0);
    expect(overrides).toEqual(expect.arrayContaining(expected));
  });

  test('its module emits exactly the generated events', () => {
    expect(listEmitterNames(findKotlinSource(subclassPattern))).toEqual(
      listEmitterNames(javaSource),
    );
  });

  test('its module is registered in the package', () => {
    const [, className] =
      findKotlinSource(subclassPattern).match(subclassPattern);

    expect(findKotlinSource(/class GlidecuePackage\b/)).toContain(
      `${specName}.NAME to ::${className},`,
    );
  });
});
