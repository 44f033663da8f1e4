/** `x` and `y` are fractions of the image's width and height; `confidence` is 0–1. */
export type Keypoint = [x: number, y: number, confidence: number];

/** 17 keypoints in the order of `JOINT_NAMES`, in unmirrored image coordinates. */
export type Pose = Keypoint[];

export interface Size {
  width: number;
  height: number;
}

export interface PoseFrame {
  tMs: number;
  pts: Pose;
}

/** `width` and `height` are the source image's; they restore true proportions to 0–1 coordinates. */
export interface PoseTrack extends Size {
  fps: number;
  joints: readonly string[];
  frames: PoseFrame[];
}
