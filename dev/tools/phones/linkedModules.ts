import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import type { Platform } from './platforms';

const AUTOLINKING_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/autolinking');

const SHARED_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@shopify/react-native-skia',
  'expo-asset',
  'expo-audio',
  'expo-camera',
  'expo-dev-client',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-picker',
  'expo-secure-store',
  'expo-video',
  'expo-web-browser',
  'react-native-fast-tflite',
  'react-native-nitro-image',
  'react-native-nitro-modules',
  'react-native-reanimated',
  'react-native-vision-camera',
  'react-native-vision-camera-worklets',
  'react-native-worklets',
  'store-billing',
];
const REQUIRED_MODULES = { ios: [...SHARED_MODULES, 'backup-exclusion'], android: SHARED_MODULES };
const FIREBASE_MODULES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

function runAutolinking<Output>(appDirectory: string, command: string, platform: string): Output {
  const args = [AUTOLINKING_CLI_PATH, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: appDirectory, encoding: 'utf8' })) as Output;
}

/** The package names that CocoaPods or Gradle would link, from the commands that they run. */
export function listLinkedModules(appDirectory: string, platform: Platform): string[] {
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(
    appDirectory,
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const { dependencies } = runAutolinking<{ dependencies: object }>(
    appDirectory,
    'react-native-config',
    platform,
  );
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

export function assertLinkedModules(linkedModules: string[], platform: Platform, hasFirebase: boolean): void {
  for (const name of REQUIRED_MODULES[platform])
    assert.ok(linkedModules.includes(name), `${name} is not linked on ${platform}.`);
  assert.deepEqual(
    linkedModules.filter((name) => name.includes('firebase')),
    hasFirebase ? FIREBASE_MODULES : [],
  );
}
