import { readdirSync } from 'node:fs';
import path from 'node:path';
import {
  assertEmpty,
  PROJECT_ROOT,
  readProjectFile,
  runReactNativeCli,
} from './project';
import type { CliConfig, PhonePlatform } from './project';

const WEB_PACKAGES = ['react-dom', 'react-native-web', 'sql.js'];

function listRuntimeDependencies(): string[] {
  return Object.keys(JSON.parse(readProjectFile('package.json')).dependencies);
}

/** Detected by podspec, independently of the autolinking under test. */
function listNativeLibraries(): string[] {
  return listRuntimeDependencies().filter(
    name =>
      name !== 'react-native' &&
      readdirSync(path.join(PROJECT_ROOT, 'node_modules', name)).some(
        fileName => fileName.endsWith('.podspec'),
      ),
  );
}

export function checkRuntimeDependencies(): void {
  assertEmpty(
    listRuntimeDependencies().filter(name => WEB_PACKAGES.includes(name)),
    'Web-only packages in "dependencies"',
  );
}

export function checkAutolinking(
  platform: PhonePlatform,
  { dependencies }: CliConfig,
): void {
  const expectedNames = listNativeLibraries();
  const linkedNames = Object.keys(dependencies).filter(
    name => dependencies[name]?.platforms[platform],
  );
  assertEmpty(
    expectedNames.filter(name => !linkedNames.includes(name)),
    'Native libraries that are not autolinked',
  );
  assertEmpty(
    linkedNames.filter(name => !expectedNames.includes(name)),
    'Autolinked libraries that are not in "dependencies"',
  );
}

export function checkCodegen(
  platform: PhonePlatform,
  outputDirectory: string,
): void {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);

  const generatedPaths = readdirSync(codegenDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  const specNames: string[] = listNativeLibraries().flatMap(
    name =>
      JSON.parse(readProjectFile(`node_modules/${name}/package.json`))
        .codegenConfig?.name ?? [],
  );
  assertEmpty(
    specNames.filter(
      specName => !generatedPaths.some(filePath => filePath.includes(specName)),
    ),
    'Specs without generated code',
  );
}
