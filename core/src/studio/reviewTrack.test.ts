import { expect, it } from 'vitest';
import { buildStandingTrack } from '../../tests/support/standingTrack';
import { JOINT } from '../pose/joints';
import { reviewTrack } from './reviewTrack';

const DURATION_MS = 8000;

function reviewEditedTrack(startMs: number, endMs: number, editPose) {
  const track = buildStandingTrack(
    DURATION_MS,
    10,
    (pose, tMs) => tMs >= startMs && tMs < endMs && editPose(pose),
  );
  return reviewTrack(track, DURATION_MS);
}

const removeDancer = (pose) => pose.fill([0, 0, 0]);
const cutOffFeet = (pose) => pose.fill([0.5, 1, 0], JOINT.leftAnkle);

it.each([10, 30, 60])('passes a whole track at %i fps', (fps) => {
  expect(reviewTrack(buildStandingTrack(DURATION_MS, fps), DURATION_MS)).toEqual({
    defect: null,
    warnings: [],
  });
});

it.each([9, 61])('blocks a track at %i fps', (fps) => {
  expect(reviewTrack(buildStandingTrack(DURATION_MS, fps), DURATION_MS).defect).toEqual({
    code: 'poseTrackFps',
    fps,
  });
});

it('blocks a track that holds too few frames for the rate it declares', () => {
  const track = { ...buildStandingTrack(DURATION_MS, 5), fps: 30 };
  expect(reviewTrack(track, DURATION_MS).defect).toEqual({ code: 'poseTrackFps', fps: 5 });
});

it('blocks a track that ends before its chapter', () => {
  expect(reviewTrack(buildStandingTrack(7000), DURATION_MS).defect).toEqual({
    code: 'poseTrackIncomplete',
    startMs: 6900,
    endMs: 8000,
  });
});

it('blocks a track that never shows the feet', () => {
  expect(reviewEditedTrack(0, DURATION_MS, cutOffFeet).defect).toEqual({
    code: 'poseTrackUnscorable',
    percent: 0,
  });
});

it.each([
  ['dancerLost', removeDancer],
  ['dancerCutOff', cutOffFeet],
])('warns of %s without blocking', (code, editPose) => {
  expect(reviewEditedTrack(2000, 3000, editPose)).toEqual({
    defect: null,
    warnings: [{ code, startMs: 2000, endMs: 3000 }],
  });
});

it('does not warn of a single lost frame', () => {
  expect(reviewEditedTrack(2000, 2100, removeDancer).warnings).toEqual([]);
});
