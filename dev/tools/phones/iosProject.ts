import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
/** The development client adds this key, and a build phase that removes it from release builds. */
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function listUsageKeys(text: string): string[] {
  return (text.match(/NS\w+UsageDescription/g) ?? []).sort();
}

export function assertIosProject(appDirectory: string, targetName: string, hasFirebase: boolean): void {
  const readFile = (filePath: string) => readFileSync(path.join(appDirectory, 'ios', filePath), 'utf8');
  const infoPlist = readFile(`${targetName}/Info.plist`);

  assert.deepEqual(listUsageKeys(infoPlist), [...USAGE_KEYS, DEBUG_USAGE_KEY].sort());
  assert.ok(
    readFile(`${targetName}.xcodeproj/project.pbxproj`).includes(`Delete :${DEBUG_USAGE_KEY}`),
    `No build phase removes ${DEBUG_USAGE_KEY}.`,
  );
  for (const language of ['en', 'de']) {
    const strings = readFile(`${targetName}/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(listUsageKeys(strings), USAGE_KEYS);
  }
  assert.doesNotMatch(infoPlist, /Allow \$\(PRODUCT_NAME\)/, "Info.plist has a library's default text.");
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.match(infoPlist, /<string>glowstep<\/string>/);

  const podProperties = JSON.parse(readFile('Podfile.properties.json')) as Record<string, string>;
  assert.equal(podProperties['ios.useFrameworks'], hasFirebase ? 'dynamic' : undefined);
  assert.equal(
    readFile(`${targetName}/AppDelegate.swift`).includes('FirebaseApp.configure()'),
    hasFirebase,
    `FirebaseApp.configure() in AppDelegate.swift does not match hasFirebase=${hasFirebase}.`,
  );
}
