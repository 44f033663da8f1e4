import type { Pose, PoseTrack, Size } from '../pose/types';
import type { Point } from '../scoring/point';
import { toSkeleton } from '../scoring/skeleton';
import { clampValue } from '../scoring/statistics';

/** Room for the head, hands and shoes beyond the outermost joints, as a share of the dancer's height. */
const DANCER_MARGIN = 0.1;

export interface Rect extends Point, Size {}

/** Where a picture lands when it is centred and scaled to cover `view`. */
export function getCoverRect(picture: Size, view: Size): Rect {
  const scale = Math.max(view.width / picture.width, view.height / picture.height);
  const width = picture.width * scale;
  const height = picture.height * scale;
  return { x: (view.width - width) / 2, y: (view.height - height) / 2, width, height };
}

/** Converts `point` from fractions of a picture to the pixels of the view that shows it at `pictureRect`. */
export function projectPoint(point: Point, pictureRect: Rect): Point {
  return { x: pictureRect.x + point.x * pictureRect.width, y: pictureRect.y + point.y * pictureRect.height };
}

/** The camera view fills `screen`, but is never so wide that covering it would crop heads and feet. */
export function getCameraViewSize(frame: Size, screen: Size): Size {
  return {
    width: Math.min(screen.width, (screen.height * frame.width) / frame.height),
    height: screen.height,
  };
}

/** Converts `pose` from fractions of `frame` to fractions of the `view` that the frame covers. */
export function cropPose(pose: Pose, frame: Size, view: Size): Pose {
  const frameRect = getCoverRect(frame, view);
  return pose.map(([x, y, confidence]) => {
    const point = projectPoint({ x, y }, frameRect);
    return [point.x / view.width, point.y / view.height, confidence];
  });
}

/** The part of the video, in its pixels, that the dancer ever uses; all of it when the track shows nobody. */
export function getDancerBounds(track: PoseTrack): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { pts } of track.frames) {
    for (const joint of toSkeleton(pts, track)) {
      if (!joint) continue;
      left = Math.min(left, joint.x);
      right = Math.max(right, joint.x);
      top = Math.min(top, joint.y);
      bottom = Math.max(bottom, joint.y);
    }
  }
  if (bottom <= top) return { x: 0, y: 0, width: track.width, height: track.height };

  const margin = DANCER_MARGIN * (bottom - top);
  const x = Math.max(0, left - margin);
  const y = Math.max(0, top - margin);
  return {
    x,
    y,
    width: Math.min(track.width, right + margin) - x,
    height: Math.min(track.height, bottom + margin) - y,
  };
}

/** On one axis: centres `focus` without uncovering the view, or centres a video that is too short to cover it. */
function getVideoOffset(videoLength: number, viewLength: number, focus: number): number {
  const spareLength = viewLength - videoLength;
  return spareLength >= 0 ? spareLength / 2 : clampValue(viewLength / 2 - focus, spareLength, 0);
}

/** Fills as much of `view` with the video as is possible without cropping `dancerBounds`. */
export function getVideoRect(video: Size, dancerBounds: Rect, view: Size): Rect {
  const scale = Math.min(
    getCoverRect(video, view).width / video.width,
    view.width / dancerBounds.width,
    view.height / dancerBounds.height,
  );
  const width = video.width * scale;
  const height = video.height * scale;
  return {
    x: getVideoOffset(width, view.width, (dancerBounds.x + dancerBounds.width / 2) * scale),
    y: getVideoOffset(height, view.height, (dancerBounds.y + dancerBounds.height / 2) * scale),
    width,
    height,
  };
}
