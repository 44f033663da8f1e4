import { cp, mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { renderArtwork } from './artwork/renderArtwork';
import { SAMPLE_DIRECTORY } from './manifest';
import { createManifestEntry } from './rendering/manifestEntry';
import { renderRoutine } from './rendering/renderRoutine';
import { ROUTINE_DEFINITIONS } from './routines/catalogue';
import type { RoutineDefinition } from './routines/definition';

const ARTWORK_TARGET = 'artwork';
/** On the same file system as the output, so that moving into place is a rename. */
const CACHE_DIRECTORY = path.join(import.meta.dirname, '.cache');

async function writeSamples(routinesToRender: RoutineDefinition[], outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory);
  for (const routine of ROUTINE_DEFINITIONS) {
    const { slug } = routine.listing;
    if (routinesToRender.includes(routine)) {
      console.log(`Rendering ${slug}`);
      await renderRoutine(routine, outputDirectory);
    } else {
      await cp(path.join(SAMPLE_DIRECTORY, slug), path.join(outputDirectory, slug), { recursive: true });
    }
  }
  const manifest = ROUTINE_DEFINITIONS.map(createManifestEntry);
  await writeFile(path.join(outputDirectory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}

/** The current output stays in place until its replacement is complete. */
async function replaceSamples(routinesToRender: RoutineDefinition[]): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await mkdir(SAMPLE_DIRECTORY, { recursive: true });
  const temporaryDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'render-'));
  const stagingDirectory = path.join(temporaryDirectory, 'next');
  try {
    await writeSamples(routinesToRender, stagingDirectory);
    await rename(SAMPLE_DIRECTORY, path.join(temporaryDirectory, 'previous'));
    await rename(stagingDirectory, SAMPLE_DIRECTORY);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

const knownTargets = [ARTWORK_TARGET, ...ROUTINE_DEFINITIONS.map(({ listing }) => listing.slug)];
const targets = process.argv.length > 2 ? process.argv.slice(2) : knownTargets;
const unknownTarget = targets.find((target) => !knownTargets.includes(target));
if (unknownTarget !== undefined) {
  console.error(`Unknown target "${unknownTarget}". Expected any of: ${knownTargets.join(', ')}.`);
  process.exit(1);
}

if (targets.includes(ARTWORK_TARGET)) await renderArtwork();
const selectedRoutines = ROUTINE_DEFINITIONS.filter(({ listing }) => targets.includes(listing.slug));
if (selectedRoutines.length > 0) await replaceSamples(selectedRoutines);
