import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Glowstep',
  slug: 'glowstep',
  scheme: 'glowstep',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
