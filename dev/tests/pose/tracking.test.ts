import { beforeAll, expect, test, vi } from 'vitest';
import { JOINT, MIN_JOINT_CONFIDENCE } from '@glowstep/core/pose/joints';
import { SEARCH_CROP_COUNT } from '@glowstep/core/pose/searchCrops';
import {
  FRAME_INTERVAL_MS,
  LANDSCAPE,
  loadLearnerModel,
  PORTRAIT,
  renderScene,
  scorePoses,
  trackScenes,
} from './scene';

let runModel;

beforeAll(async () => {
  runModel = await loadLearnerModel();
});

function renderScenes(frameSize, count, getPeople) {
  return Array.from({ length: count }, (_, index) =>
    renderScene(frameSize, getPeople(index * FRAME_INTERVAL_MS, index / (count - 1))),
  );
}

/** The index of the person whose joints are nearest to `pose`, or null without a pose. */
function identifyPerson(pose, { poses }) {
  if (!pose) return null;
  const distances = poses.map((exactPose) =>
    exactPose.reduce((sum, [x, y], index) => sum + Math.hypot(x - pose[index][0], y - pose[index][1]), 0),
  );
  return distances.indexOf(Math.min(...distances));
}

async function identifyTrackedPeople(scenes) {
  return (await trackScenes(runModel, scenes)).map((pose, index) => identifyPerson(pose, scenes[index]));
}

test.each(['full', 'lite'])('the %s model follows a dance from its first frame', async (variant) => {
  const scenes = renderScenes(PORTRAIT, 15, (timeMs) => [{ timeMs }]);
  const poses = await trackScenes(await loadLearnerModel(variant), scenes, { variant });
  expect(poses).not.toContain(null);
  expect(
    scorePoses(
      poses,
      scenes.map((scene) => scene.poses[0]),
      PORTRAIT,
    ),
  ).toBeGreaterThanOrEqual(92);
});

test('keeps its accuracy through fast side steps', async () => {
  const scenes = renderScenes(LANDSCAPE, 20, (timeMs) => [{ timeMs, x: 0.5 + 0.1 * Math.sin(timeMs / 240) }]);
  const exactPoses = scenes.map((scene) => scene.poses[0]);
  expect(scorePoses(await trackScenes(runModel, scenes), exactPoses, LANDSCAPE)).toBeGreaterThanOrEqual(97);
});

test('a tracked dancer costs one model run per frame', async () => {
  const countingModel = vi.fn(runModel);
  await trackScenes(
    countingModel,
    renderScenes(PORTRAIT, 10, (timeMs) => [{ timeMs }]),
  );
  expect(countingModel.mock.calls.length).toBeLessThanOrEqual(10 + 2);
});

test('an empty room has no pose in any search crop', async () => {
  const scenes = renderScenes(LANDSCAPE, SEARCH_CROP_COUNT, () => []);
  expect(await trackScenes(runModel, scenes)).toEqual(scenes.map(() => null));
});

test.each([
  ['at the left edge', { x: 0.14 }],
  ['at the right edge', { x: 0.86 }],
  ['far away', { scale: 0.55 }],
  ['far away and off centre', { x: 0.3, scale: 0.7 }],
  ['close to the camera', { y: 0.95, scale: 3.2 }],
])('finds a learner %s within one round of search crops', async (_, placement) => {
  const scenes = renderScenes(LANDSCAPE, SEARCH_CROP_COUNT, () => [placement]);
  expect((await trackScenes(runModel, scenes)).at(-1)).not.toBeNull();
});

test('ankles below the edge of the frame are not visible', async () => {
  const scenes = renderScenes(PORTRAIT, 3, () => [{ y: 0.62, scale: 1.6 }]);
  const pose = (await trackScenes(runModel, scenes)).at(-1);
  expect(scenes[0].poses[0][JOINT.leftAnkle][1]).toBeGreaterThan(1);
  expect([pose[JOINT.leftAnkle][2], pose[JOINT.rightAnkle][2]]).toEqual([0, 0]);
  expect(pose[JOINT.leftHip][2]).toBeGreaterThan(MIN_JOINT_CONFIDENCE);
});

test.each([
  ['far', 0.8],
  ['close', 1.1],
])('stays with the learner while someone crosses %s behind her', async (_, scale) => {
  const scenes = renderScenes(LANDSCAPE, 30, (timeMs, progress) => [
    { routineIndex: 2, timeMs, x: progress, scale },
    { timeMs },
  ]);
  expect(await identifyTrackedPeople(scenes)).toEqual(scenes.map(() => 1));
});

test('moves from a bystander to the learner who steps into the middle', async () => {
  const bystander = { routineIndex: 2, x: 0.16, scale: 0.8 };
  const scenes = renderScenes(LANDSCAPE, 20, (timeMs) => (timeMs < 1000 ? [bystander] : [bystander, {}]));
  const people = await identifyTrackedPeople(scenes);
  expect([people[9], people[19]]).toEqual([0, 1]);
});

test('reports a learner who vanishes, and her return, in the same frame', async () => {
  const scenes = [[{}], [], [], [{}]].map((people) => renderScene(PORTRAIT, people));
  expect(await identifyTrackedPeople(scenes)).toEqual([0, null, null, 0]);
});
