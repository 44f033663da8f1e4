const UNLINKED = { platforms: { android: null, ios: null } };

/** Linking Firebase adds an iOS build phase that fails without the Firebase files. */
module.exports = function createAutolinkingConfig({ hasFirebase }) {
  if (hasFirebase) return {};
  return {
    dependencies: { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
  };
};
