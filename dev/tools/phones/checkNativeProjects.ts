import { rmSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '../../../scripts/expoCli';
import { assertAndroidProject } from './androidProject';
import { assertIosProject } from './iosProject';
import { assertLinkedModules, listLinkedModules } from './linkedModules';
import type { Platform } from './platforms';
import { createScratchProject } from './scratchProject';

interface Variant {
  projectPath: string;
  iosTargetName: string;
  hasFirebaseFiles: boolean;
  expectsFirebase: boolean;
}

const VARIANTS: Variant[] = [
  { projectPath: 'client', iosTargetName: 'Glowstep', hasFirebaseFiles: false, expectsFirebase: false },
  { projectPath: 'client', iosTargetName: 'Glowstep', hasFirebaseFiles: true, expectsFirebase: true },
  { projectPath: 'dev/app', iosTargetName: 'GlowstepDev', hasFirebaseFiles: true, expectsFirebase: false },
];

async function checkNativeProject(appDirectory: string, platform: Platform, variant: Variant): Promise<void> {
  await runExpo(appDirectory, ['prebuild', '--no-install', '--platform', platform], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const linkedModules = listLinkedModules(appDirectory, platform);
  assertLinkedModules(linkedModules, platform, variant.expectsFirebase);
  if (platform === 'ios') assertIosProject(appDirectory, variant.iosTargetName, variant.expectsFirebase);
  else assertAndroidProject(appDirectory, linkedModules, variant.expectsFirebase);
}

/** Generates each variant's native projects in a scratch directory, and asserts their settings. */
export async function checkNativeProjects(platforms: Platform[]): Promise<void> {
  for (const variant of VARIANTS) {
    const { projectPath, hasFirebaseFiles } = variant;
    const scratchDirectory = createScratchProject({ hasFirebaseFiles });
    try {
      for (const platform of platforms) {
        await checkNativeProject(path.join(scratchDirectory, projectPath), platform, variant);
        console.log(
          `Passed: ${platform} project of ${projectPath}, ${hasFirebaseFiles ? 'with' : 'without'} Firebase files`,
        );
      }
    } finally {
      rmSync(scratchDirectory, { recursive: true });
    }
  }
}
