import { existsSync } from 'node:fs';
import path from 'node:path';
import { assertEmpty, PROJECT_ROOT, readProjectFile } from './project';
import type { CliConfig } from './project';

interface PermissionElement {
  name: string;
  isRemoval: boolean;
}

const RELEASE_MANIFESTS = [
  'src/main/AndroidManifest.xml',
  'src/main/AndroidManifestNew.xml',
  'src/release/AndroidManifest.xml',
];

function readPermissionElements(moduleDirectory: string): PermissionElement[] {
  return RELEASE_MANIFESTS.map(manifestPath =>
    path.resolve(PROJECT_ROOT, moduleDirectory, manifestPath),
  )
    .filter(existsSync)
    .flatMap(
      manifestPath =>
        readProjectFile(manifestPath).match(/<uses-permission[^>]*>/g) ?? [],
    )
    .map(element => ({
      name: /android:name="([^"]+)"/.exec(element)?.[1] ?? element,
      isRemoval: element.includes('tools:node="remove"'),
    }));
}

/** Applies the manifest merger's removal rule to the app's and the libraries' manifests. */
export function checkAndroidPermissions({ dependencies }: CliConfig): void {
  const appElements = readPermissionElements('android/app');
  const libraryElements = Object.values(dependencies)
    .flatMap(({ platforms }) => platforms.android?.sourceDir ?? [])
    .concat('node_modules/react-native/ReactAndroid')
    .flatMap(readPermissionElements);
  const removedNames = appElements
    .filter(element => element.isRemoval)
    .map(element => element.name);

  assertEmpty(
    [...appElements, ...libraryElements]
      .filter(
        ({ name, isRemoval }) => !isRemoval && !removedNames.includes(name),
      )
      .map(element => element.name),
    'Permissions in the release manifest',
  );
}

export function checkIosPermissions(): void {
  assertEmpty(
    readProjectFile('ios/Tilewright/Info.plist').match(
      /\w+UsageDescription/g,
    ) ?? [],
    'Permission keys in Info.plist',
  );
}
