import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../production/buildProductionApp';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
];

const PERMISSION_ELEMENT_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g;

function readLibraryManifests(linkedModules: string[]): string[] {
  return linkedModules
    .map((name) => path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** The permissions that remain when Gradle merges `manifests`. */
function mergePermissions(manifests: string[]): string[] {
  const declaredNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const [element, name] of manifests.join('\n').matchAll(PERMISSION_ELEMENT_PATTERN)) {
    if (element.includes('tools:node="remove"')) removedNames.add(name);
    else declaredNames.add(name);
  }
  return [...declaredNames].filter((name) => !removedNames.has(name)).sort();
}

export function assertAndroidProject(
  appDirectory: string,
  linkedModules: string[],
  hasFirebase: boolean,
): void {
  const readFile = (filePath: string) => readFileSync(path.join(appDirectory, 'android', filePath), 'utf8');
  const manifest = readFile('app/src/main/AndroidManifest.xml');

  assert.deepEqual(
    mergePermissions([manifest, ...readLibraryManifests(linkedModules)]),
    EXPECTED_PERMISSIONS,
  );
  assert.doesNotMatch(manifest, /foregroundServiceType|usesCleartextTraffic/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules=/);
  assert.match(manifest, /android:scheme="glowstep"/);
  assert.match(readFile('gradle.properties'), /^android\.minSdkVersion=26$/m);
  assert.equal(
    readFile('app/build.gradle').includes('com.google.firebase.crashlytics'),
    hasFirebase,
    `The Crashlytics plugin in build.gradle does not match hasFirebase=${hasFirebase}.`,
  );
}
