import path from 'node:path';
import {
  assertEmpty,
  PROJECT_ROOT,
  readProjectFile,
  runCommand,
  runReactNativeCli,
} from './project';
import type { PhonePlatform } from './project';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_PATHS[process.platform] ?? 'linux64-bin/hermesc',
);

const DEVELOPMENT_SOURCE_PATTERNS = [
  /^(bench|dev|e2e|scripts|test)\//,
  /^src\/.*(__tests__\/|\.stories\.)/,
  /node_modules\/(@storybook|@testing-library|react-dom|react-native-web|sql\.js)\//,
];

/** Paths are relative to PROJECT_ROOT, with forward slashes. */
function listBundledSources(sourceMapPath: string): string[] {
  const sources: string[] = JSON.parse(readProjectFile(sourceMapPath)).sources;
  return sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
}

export function checkReleaseBundle(
  platform: PhonePlatform,
  outputDirectory: string,
): void {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  // Gradle and Xcode also leave minification to hermesc.
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${bundlePath}-assets`,
  ]);

  const sources = listBundledSources(sourceMapPath);
  if (!sources.includes('src/App.tsx')) {
    throw new Error('The source map does not list src/App.tsx');
  }
  assertEmpty(
    sources.filter(source =>
      DEVELOPMENT_SOURCE_PATTERNS.some(pattern => pattern.test(source)),
    ),
    'Development sources in the release bundle',
  );

  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}
