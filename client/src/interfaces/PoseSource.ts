import type { ComponentType } from 'react';
import type { Pose, PoseTrack, Size } from '@glowstep/core/pose/types';

export interface PoseSample {
  /** Unmirrored, with the learner's own left and right; null when nobody is in the frame. */
  pose: Pose | null;
  /** Size of the upright camera frame, in pixels. */
  frameSize: Size;
  /** When the camera captured the frame, on the `Date.now()` clock. */
  capturedAtMs: number;
}

export type PoseSourceFailure = 'camera' | 'model';

/** What the learner is being shown. */
export interface GuidePlayback {
  track: PoseTrack;
  positionMs: number;
  isMirrored: boolean;
  /** True from the countdown to the end of the run. The source changes model only while this is false. */
  isRunActive: boolean;
}

export interface PoseCameraProps {
  /** Called once per processed frame. The first call signals that the camera and the model are ready. */
  onSample: (sample: PoseSample) => void;
  /** Remounting the camera retries. `cause` is for crash reports, and holds no frame or pose. */
  onFailure: (failure: PoseSourceFailure, cause?: unknown) => void;
  getPlayback: () => GuidePlayback;
}

/** On-device pose estimation. Frames never leave the implementation. */
export interface PoseSource {
  /** Loads the model without opening the camera. A failed load is repeated when `Camera` mounts. */
  preload(): void;
  /**
   * The front camera, mirrored, centred and scaled to cover its parent. It tracks while mounted and
   * releases the camera on unmount. Mount it only after camera permission is granted.
   */
  Camera: ComponentType<PoseCameraProps>;
  /** Asks for camera permission if it is undecided, and resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to whether camera permission is granted, without a prompt. */
  hasPermission(): Promise<boolean>;
}
