import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildStandingTrack } from '../../tests/support/standingTrack';
import { parsePoseTrackFile, PoseTrackError } from './poseTrackFile';

const cleanTrack = buildStandingTrack(400, 10, (pose) => (pose[9] = [1, 0, 1]));

function writeEditedFile(edit): string {
  const file = structuredClone(cleanTrack);
  edit(file);
  return JSON.stringify(file);
}

function getIssue(text: string) {
  try {
    parsePoseTrackFile(text);
  } catch (error) {
    if (error instanceof PoseTrackError) return error.issue;
    throw error;
  }
}

function editJointLists(file, edit): void {
  for (const list of [file.joints, ...file.frames.map(({ pts }) => pts)]) edit(list);
}

describe('reads the same as a clean file with', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${JSON.stringify(cleanTrack)}`],
    ['CRLF line ends', JSON.stringify(cleanTrack, null, 2).replaceAll('\n', '\r\n')],
    ['CR line ends', JSON.stringify(cleanTrack, null, 2).replaceAll('\n', '\r')],
    ['extra keys', writeEditedFile((file) => (file.tool = file.frames[0].note = 'tracker'))],
    [
      'upper-case joints',
      writeEditedFile((file) => (file.joints = file.joints.map((name) => name.toUpperCase()))),
    ],
    ['camel-case joints', JSON.stringify(cleanTrack).replace(/_(.)/g, (_, letter) => letter.toUpperCase())],
    ['joints in another order', writeEditedFile((file) => editJointLists(file, (list) => list.reverse()))],
    [
      'additional joints',
      writeEditedFile((file) => editJointLists(file, (list) => list.unshift('left_heel'))),
    ],
    [
      'a point slightly outside the image',
      writeEditedFile((file) => (file.frames[1].pts[9] = [1.05, -0.01, 1])),
    ],
    ['fractional times', writeEditedFile((file) => (file.frames[1].tMs = 100.1))],
    ['a fractional frame rate', writeEditedFile((file) => (file.fps = 9.99))],
  ])('%s', (_, text) => {
    expect(parsePoseTrackFile(text)).toStrictEqual(cleanTrack);
  });
});

it('treats a point far outside the image as not visible', () => {
  const { frames } = parsePoseTrackFile(
    writeEditedFile((file) => (file.frames[0].pts[15] = [0.5, 1.4, 0.9])),
  );
  expect(frames[0].pts[15]).toEqual([0.5, 1, 0]);
});

it('leaves the size to the video when the file has none', () => {
  const track = parsePoseTrackFile(writeEditedFile((file) => (file.width = file.height = undefined)));
  expect({ width: 540, height: 960, ...track }).toMatchObject({ width: 540, height: 960 });
});

describe('names the cause for', () => {
  it.each([
    [
      'pixel coordinates',
      (file) => (file.frames[2].pts[0] = [270, 190, 1]),
      { code: 'pixelCoordinates', frame: 3, joint: 'nose' },
    ],
    [
      'missing joints',
      (file) => file.joints.splice(15),
      { code: 'missingJoints', joints: 'left_ankle, right_ankle' },
    ],
    ['a repeated joint', (file) => file.joints.push('Nose'), { code: 'duplicateJoint', joint: 'nose' }],
    [
      'a frame that lacks a joint',
      (file) => file.frames[1].pts.pop(),
      { code: 'pointCount', frame: 2, actual: 16, expected: 17 },
    ],
    [
      'time running backwards',
      (file) => (file.frames[3].tMs = 150),
      { code: 'timeNotIncreasing', frame: 4, tMs: 150, previousMs: 200 },
    ],
    ['a frame without a time', (file) => delete file.frames[0].tMs, { code: 'invalidFrame', frame: 1 }],
    [
      'a point with a depth',
      (file) => file.frames[0].pts[1].push(1),
      { code: 'invalidPoint', frame: 1, joint: 'left_eye' },
    ],
    [
      'a confidence in percent',
      (file) => (file.frames[0].pts[0][2] = 98),
      { code: 'invalidConfidence', frame: 1, joint: 'nose' },
    ],
    ['a width without a height', (file) => delete file.height, { code: 'invalidSize' }],
    ['no frame rate', (file) => delete file.fps, { code: 'invalidFps' }],
    ['no frames', (file) => (file.frames = []), { code: 'noFrames' }],
  ])('%s', (_, edit, expectedIssue) => {
    expect(getIssue(writeEditedFile(edit))).toEqual(expectedIssue);
  });

  it("another tool's format", () => {
    expect(getIssue('{"version":1.3,"people":[{"pose_keypoints_2d":[]}]}')).toEqual({ code: 'otherFormat' });
  });

  it('a truncated file', () => {
    expect(getIssue(JSON.stringify(cleanTrack).slice(0, 300))).toEqual({ code: 'notJson' });
  });
});

it('refuses any other value in place of a frame with an issue', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      expect(getIssue(writeEditedFile((file) => (file.frames[1] = value)))).toMatchObject({ frame: 2 });
    }),
    { seed: 1 },
  );
});
