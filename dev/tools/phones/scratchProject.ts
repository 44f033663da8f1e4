import { cpSync, mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../production/buildProductionApp';

/** Prebuild only copies these files, so they need no settings. */
const EMPTY_FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>',
};

const GENERATED_DIRECTORIES = ['.cache', '.expo', 'android', 'dist', 'ios', 'node_modules', 'public'];
const EXCLUDED_ENTRIES = [...GENERATED_DIRECTORIES, ...Object.keys(EMPTY_FIREBASE_FILES)];

/** Copies both Expo projects to a new directory inside the repository, where its node_modules resolve. */
export function createScratchProject({ hasFirebaseFiles }: { hasFirebaseFiles: boolean }): string {
  const cacheDirectory = path.join(PROJECT_DIRECTORY, '.cache');
  mkdirSync(cacheDirectory, { recursive: true });
  const scratchDirectory = mkdtempSync(path.join(cacheDirectory, 'prebuild-'));

  for (const projectPath of ['client', 'dev/app']) {
    const sourceDirectory = path.join(PROJECT_DIRECTORY, projectPath);
    cpSync(sourceDirectory, path.join(scratchDirectory, projectPath), {
      recursive: true,
      filter: (source) => !EXCLUDED_ENTRIES.includes(path.relative(sourceDirectory, source)),
    });
  }
  if (hasFirebaseFiles) {
    for (const [fileName, content] of Object.entries(EMPTY_FIREBASE_FILES))
      writeFileSync(path.join(scratchDirectory, 'client', fileName), content);
  }
  return scratchDirectory;
}
