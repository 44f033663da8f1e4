import type { ExpoConfig } from 'expo/config';
import hasFirebaseFiles from './hasFirebaseFiles';
import germanPermissionTexts from './src/locales/de/permissions.json';
import englishPermissionTexts from './src/locales/en/permissions.json';
import palette from './src/theme/palette.json';

/** The figure on the splash screen and the adaptive icon is white, so both themes use the dark page. */
const ARTWORK_BACKGROUND_COLOR = palette.dark.page;

/** Expo's template and the libraries declare these for features that Glowstep does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const FIREBASE_PLUGINS = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

interface AppVariant {
  name: string;
  /** The iOS bundle identifier and the Android package name. */
  identifier: string;
  /** client/assets/images, relative to the Expo project. */
  imageDirectory: string;
  hasFirebase: boolean;
}

function listPlugins({ imageDirectory, hasFirebase }: AppVariant): ExpoConfig['plugins'] {
  return [
    [
      'expo-build-properties',
      {
        // VisionCamera's frames are hardware buffers, which need API level 26.
        android: { minSdkVersion: 26 },
        // Firebase's Swift packages cannot be linked statically.
        ios: hasFirebase ? { useFrameworks: 'dynamic' } : {},
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    // Its backup rules also keep the token and the downloads out of Android's device-to-device transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: `${imageDirectory}/splash.png`, imageWidth: 160, backgroundColor: ARTWORK_BACKGROUND_COLOR },
    ],
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ];
}

export function createAppConfig(variant: AppVariant): ExpoConfig {
  const { name, identifier, imageDirectory, hasFirebase } = variant;
  return {
    name,
    slug: 'glowstep',
    scheme: 'glowstep',
    version: '1.0.0',
    platforms: ['ios', 'android', 'web'],
    // The app locks portrait at run time, and unlocks it during practice.
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: `${imageDirectory}/icon.png`,
    locales: { en: { ios: englishPermissionTexts }, de: { ios: germanPermissionTexts } },
    ios: {
      bundleIdentifier: identifier,
      infoPlist: { ...englishPermissionTexts },
      config: { usesNonExemptEncryption: false },
      googleServicesFile: hasFirebase ? './GoogleService-Info.plist' : undefined,
    },
    android: {
      package: identifier,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        backgroundColor: ARTWORK_BACKGROUND_COLOR,
      },
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      googleServicesFile: hasFirebase ? './google-services.json' : undefined,
    },
    web: { name: 'Glowstep', output: 'single', favicon: `${imageDirectory}/favicon.png` },
    plugins: listPlugins(variant),
    // Not an EXPO_PUBLIC_ variable: Metro would inline it, and reuse the cached value of an earlier export.
    extra: { apiOrigin: process.env.API_ORIGIN, hasFirebase },
  };
}

export default createAppConfig({
  name: 'Glowstep',
  identifier: 'app.glowstep',
  imageDirectory: './assets/images',
  hasFirebase: hasFirebaseFiles(),
});
