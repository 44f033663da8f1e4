import type { PoseTrackIssue } from '../contract/studioIssues';
import { clampValue } from '../scoring/statistics';
import { JOINT_NAMES } from './joints';
import type { Keypoint, PoseFrame, PoseTrack, Size } from './types';

/** A file may omit its size, and then takes its video's: `{ ...videoSize, ...file }`. */
export type PoseTrackFile = Omit<PoseTrack, keyof Size> & Partial<Size>;

export class PoseTrackError extends Error {
  override readonly name = 'PoseTrackError';

  constructor(readonly issue: PoseTrackIssue) {
    super(`Invalid pose track: ${JSON.stringify(issue)}`);
  }
}

/** A point up to this far outside the image is moved to the edge; one further out is not visible. */
const EDGE_MARGIN = 0.05;
/** Pose models extrapolate hidden legs to a few image heights, so only larger values indicate pixels. */
const MAX_COORDINATE = 5;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

/** Makes `left_wrist`, `LEFT_WRIST`, `leftWrist` and `Left Wrist` equal. */
function normalizeJointName(name: unknown): string {
  return typeof name === 'string' ? name.toLowerCase().replace(/[\s_-]/g, '') : '';
}

/** The index in `fileJoints` of each of `JOINT_NAMES`. Other joints in the file are ignored. */
function findJointIndexes(fileJoints: unknown[]): number[] {
  const names = fileJoints.map(normalizeJointName);
  const indexes = JOINT_NAMES.map((joint) => names.indexOf(normalizeJointName(joint)));
  const missingJoints = JOINT_NAMES.filter((_, index) => indexes[index] === -1);
  if (missingJoints.length > 0) {
    throw new PoseTrackError({ code: 'missingJoints', joints: missingJoints.join(', ') });
  }
  const duplicate = JOINT_NAMES.find(
    (joint, index) => names.lastIndexOf(normalizeJointName(joint)) !== indexes[index],
  );
  if (duplicate) throw new PoseTrackError({ code: 'duplicateJoint', joint: duplicate });
  return indexes;
}

function parseSize({ width, height }: Record<string, unknown>): Partial<Size> {
  if ((width ?? height ?? null) === null) return {};
  if (!isNumber(width) || !isNumber(height) || width <= 0 || height <= 0) {
    throw new PoseTrackError({ code: 'invalidSize' });
  }
  return { width, height };
}

function parseKeypoint(point: unknown, frame: number, joint: string): Keypoint {
  if (!Array.isArray(point) || point.length !== 3 || !point.every(isNumber)) {
    throw new PoseTrackError({ code: 'invalidPoint', frame, joint });
  }
  const [x, y, confidence] = point;
  if (Math.max(Math.abs(x), Math.abs(y)) > MAX_COORDINATE) {
    throw new PoseTrackError({ code: 'pixelCoordinates', frame, joint });
  }
  if (confidence < 0 || confidence > 1) throw new PoseTrackError({ code: 'invalidConfidence', frame, joint });
  const [clampedX, clampedY] = [x, y].map((value) => clampValue(value, 0, 1));
  const overshoot = Math.max(Math.abs(x - clampedX), Math.abs(y - clampedY));
  return [clampedX, clampedY, overshoot > EDGE_MARGIN + Number.EPSILON ? 0 : confidence];
}

function parseFrames(fileFrames: unknown[], fileJoints: unknown[]): PoseFrame[] {
  const jointIndexes = findJointIndexes(fileJoints);
  let previousMs = -Infinity;
  return fileFrames.map((fileFrame, frameIndex) => {
    const frame = frameIndex + 1;
    if (!isRecord(fileFrame) || !isNumber(fileFrame.tMs) || !Array.isArray(fileFrame.pts)) {
      throw new PoseTrackError({ code: 'invalidFrame', frame });
    }
    const { pts } = fileFrame;
    const tMs = Math.round(fileFrame.tMs);
    if (tMs <= previousMs) throw new PoseTrackError({ code: 'timeNotIncreasing', frame, tMs, previousMs });
    if (pts.length !== fileJoints.length) {
      throw new PoseTrackError({
        code: 'pointCount',
        frame,
        actual: pts.length,
        expected: fileJoints.length,
      });
    }
    previousMs = tMs;
    return {
      tMs,
      pts: JOINT_NAMES.map((joint, index) => parseKeypoint(pts[jointIndexes[index]], frame, joint)),
    };
  });
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new PoseTrackError({ code: 'notJson' });
  }
}

/** Reads a pose-track file into canonical form. Throws a `PoseTrackError` that names the first issue. */
export function parsePoseTrackFile(text: string): PoseTrackFile {
  const file = parseJson(text);
  if (!isRecord(file) || !Array.isArray(file.frames) || !Array.isArray(file.joints)) {
    throw new PoseTrackError({ code: 'otherFormat' });
  }
  if (!isNumber(file.fps) || file.fps < 1) throw new PoseTrackError({ code: 'invalidFps' });
  if (file.frames.length === 0) throw new PoseTrackError({ code: 'noFrames' });
  return {
    fps: Math.round(file.fps),
    joints: JOINT_NAMES,
    ...parseSize(file),
    frames: parseFrames(file.frames, file.joints),
  };
}
