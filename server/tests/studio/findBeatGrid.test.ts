import { beforeEach, expect, it } from 'vitest';
import { getSamplePath, readSampleRoutines } from '../../../dev/samples/manifest';
import { findBeatGrid } from '../../src/media/findBeatGrid';
import { skipWithoutFfmpeg } from '../support/ffmpeg';

beforeEach(skipWithoutFfmpeg);

it.each(readSampleRoutines())('finds the beat of $title', async ({ chapters: [chapter], joinedMedia }) => {
  const { beatMs, firstCountMs } = await findBeatGrid(getSamplePath(joinedMedia.videoFile));
  expect(beatMs).toBeCloseTo(chapter.beatMs, 0);
  expect(firstCountMs).closeTo(chapter.firstCountMs, 15);
});
