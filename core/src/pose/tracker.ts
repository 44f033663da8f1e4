import { getBodyCrop } from './bodyCrop';
import { compareCrops, type Crop } from './crop';
import { cropFrame, type Sampling } from './cropFrame';
import { decodePose } from './decodePose';
import { INPUT_SIZE, type ModelOutputs } from './model';
import type { PixelFrame } from './pixelFrame';
import { getSearchCrop } from './searchCrops';
import { matchSubject, type Subject } from './subject';
import type { Pose } from './types';

/** What is kept from one frame to the next. */
export interface Tracker {
  /** The model's input, reused for every run. */
  input: Float32Array<ArrayBuffer>;
  sampling: Sampling;
  subject: Subject | null;
  searchIndex: number;
  searchedAtMs: number;
}

interface Attempt {
  crop: Crop;
  /** The crop is one of the fixed ones, so a body found in it still has to be confirmed in a fitted crop. */
  isSearch: boolean;
  refitCount: number;
}

/** The work on one frame. `pose` is final once `writeModelInput` returns false. */
export interface FrameTask {
  frame: PixelFrame;
  timeMs: number;
  attempts: Attempt[];
  pose: Pose | null;
}

const MIN_PRESENCE = 0.5;
/** A real body in a fitted crop is close to 1, while a pattern in the room can briefly pass `MIN_PRESENCE`. */
const MIN_NEW_SUBJECT_PRESENCE = 0.8;
const SUBJECT_TIMEOUT_MS = 1000;
/** While the subject may be a bystander, the search for the dancer continues at this interval. */
const BYSTANDER_SEARCH_INTERVAL_MS = 500;
/** A body that is further than this from the crop, in the units of `compareCrops`, is cropped again. */
const MAX_FITTED_SHIFT = 0.1;
const MAX_FITTED_ZOOM = 0.2;
const MAX_REFIT_COUNT = 2;

export function createTracker(inputWidth: number, sampling: Sampling = 'bilinear'): Tracker {
  return {
    input: new Float32Array(INPUT_SIZE * inputWidth * 3),
    sampling,
    subject: null,
    searchIndex: 0,
    searchedAtMs: 0,
  };
}

/** Follow with `while (writeModelInput(...)) readModelOutputs(...)`. A tracked dancer takes one iteration. */
export function startFrame(tracker: Tracker, frame: PixelFrame, timeMs: number): FrameTask {
  'worklet';
  if (tracker.subject && Math.abs(timeMs - tracker.subject.seenAtMs) > SUBJECT_TIMEOUT_MS)
    tracker.subject = null;
  const attempts = [{ crop: getSearchCrop(tracker.searchIndex, frame), isSearch: true, refitCount: 0 }];
  if (tracker.subject) attempts.unshift({ crop: tracker.subject.crop, isSearch: false, refitCount: 0 });
  return { frame, timeMs, attempts, pose: null };
}

/** Writes the next crop to `tracker.input`. Returns false when the frame needs no further model run. */
export function writeModelInput(tracker: Tracker, task: FrameTask): boolean {
  'worklet';
  if (task.attempts.length === 0) return false;
  cropFrame(task.frame, task.attempts[0].crop, tracker.sampling, tracker.input);
  return true;
}

function needsRefit({ crop, isSearch, refitCount }: Attempt, bodyCrop: Crop): boolean {
  'worklet';
  const { shift, zoom } = compareCrops(crop, bodyCrop);
  return refitCount < MAX_REFIT_COUNT && (isSearch || shift > MAX_FITTED_SHIFT || zoom > MAX_FITTED_ZOOM);
}

/** Takes the model's outputs for the crop that `writeModelInput` wrote last. */
export function readModelOutputs(tracker: Tracker, task: FrameTask, outputs: ModelOutputs): void {
  'worklet';
  const [landmarks, presence, heatmap] = outputs;
  const [attempt] = task.attempts.splice(0, 1);
  if (attempt.isSearch) {
    tracker.searchIndex++;
    tracker.searchedAtMs = task.timeMs;
  }
  if (presence[0] < MIN_PRESENCE) return;

  const bodyCrop = getBodyCrop(landmarks, attempt.crop);
  if (needsRefit(attempt, bodyCrop)) {
    task.attempts.unshift({ crop: bodyCrop, isSearch: false, refitCount: attempt.refitCount + 1 });
    return;
  }

  if (!tracker.subject && presence[0] < MIN_NEW_SUBJECT_PRESENCE) return;
  const subject = matchSubject(tracker.subject, bodyCrop, task.frame, task.timeMs);
  if (!subject) return;
  tracker.subject = subject;
  task.pose = decodePose(landmarks, heatmap, attempt.crop, task.frame);
  if (subject.isDancer) tracker.searchIndex = 0;
  const isSearchDue = Math.abs(task.timeMs - tracker.searchedAtMs) >= BYSTANDER_SEARCH_INTERVAL_MS;
  if (subject.isDancer || !isSearchDue) task.attempts = [];
}
