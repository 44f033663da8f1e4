import type { ModelVariant } from '@glowstep/core/pose/model';
import type { Pose } from '@glowstep/core/pose/types';

export interface LoadRequest {
  type: 'load';
  /** The absolute URL of the directory with LiteRT and the models, ending in a slash. */
  runtimeUrl: string;
  variant: ModelVariant;
  threadCount: number;
}

export interface TrackRequest {
  type: 'track';
  image: ImageBitmap;
  timeMs: number;
}

export interface TrackResult {
  pose: Pose | null;
  processingMs: number;
}

export type WorkerRequest = LoadRequest | TrackRequest;

/** Every request gets one response, in order. The result of a `LoadRequest` is undefined. */
export type WorkerResponse<Result> = { result: Result } | { error: string };
