import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { PROJECT_DIRECTORY } from '../../scripts/android/reactNativeCli';
import { listFiles, readText } from './projectFiles';

const KOTLIN_TYPE_BY_JAVA_TYPE: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

type JavaSpec = { specName: string; javaSource: string };

function runScript(moduleName: string, ...scriptArguments: string[]): void {
  execFileSync(
    process.execPath,
    [require.resolve(moduleName), '--platform=android', ...scriptArguments],
    { cwd: PROJECT_DIRECTORY, stdio: 'pipe' },
  );
}

/** Runs the two codegen scripts that the React Native Gradle plugin runs. */
export function generateJavaSpecs(): JavaSpec[] {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'codegen-'));
  const schemaPath = path.join(outputDirectory, 'schema.json');
  try {
    runScript(
      '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      schemaPath,
      codegenConfig.jsSrcsDir,
    );
    runScript(
      'react-native/scripts/generate-specs-cli.js',
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${codegenConfig.name}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    );
    return listFiles(outputDirectory, '.java').map(filePath => ({
      specName: path.basename(filePath, '.java'),
      javaSource: readText(filePath),
    }));
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

function toKotlinType(javaType: string, isNullable: boolean): string {
  const kotlinType = KOTLIN_TYPE_BY_JAVA_TYPE[javaType] ?? javaType;
  return isNullable ? `${kotlinType}?` : kotlinType;
}

/** Returns Kotlin signatures without parameter names, such as `stop(Promise): Unit`. */
export function listAbstractSignatures(javaSource: string): string[] {
  const methods = javaSource.matchAll(
    /public abstract (@Nullable )?(\w+) (\w+)\((.*)\);/g,
  );
  return Array.from(methods, ([, annotation, returnType, name, parameters]) => {
    const parameterTypes = Array.from(
      parameters.matchAll(/(@Nullable )?(\w+) \w+/g),
      ([, nullable, type]) => toKotlinType(type, Boolean(nullable)),
    );
    const kotlinReturnType = toKotlinType(returnType, Boolean(annotation));
    return `${name}(${parameterTypes.join(', ')}): ${kotlinReturnType}`;
  });
}

/** Returns signatures in the format of `listAbstractSignatures`. An inferred return type counts as Unit. */
export function listOverrideSignatures(kotlinSource: string): string[] {
  const methods = kotlinSource.matchAll(
    /override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g,
  );
  return Array.from(methods, ([, name, parameters, returnType = 'Unit']) => {
    const parameterTypes = parameters.match(/(?<=: )[\w?]+/g) ?? [];
    return `${name}(${parameterTypes.join(', ')}): ${returnType}`;
  });
}
