// Checks the phone builds as far as that is possible without Xcode and the Android SDK.
import { checkBundle } from './phones/checkBundle';
import { checkNativeProjects } from './phones/checkNativeProjects';
import { PLATFORMS, type Platform } from './phones/platforms';

function selectPlatforms(names: string[]): Platform[] {
  if (names.length === 0) return [...PLATFORMS];
  const platforms = PLATFORMS.filter((platform) => names.includes(platform));
  if (platforms.length !== names.length) throw new Error('Usage: npm run check:phones -- [ios] [android]');
  return platforms;
}

const platforms = selectPlatforms(process.argv.slice(2));
await checkNativeProjects(platforms);
for (const platform of platforms) await checkBundle(platform);
