import type { StudioRefusal } from '@glowstep/core/contract/studioIssues';
import { HttpError } from '../HttpError';

const RESPONSE_BY_CODE: Record<StudioRefusal['code'], [status: number, message: string]> = {
  editConflict: [409, 'The same part of the routine changed after the given revision.'],
  lastFreeRoutine: [409, 'While any routine is published, a free one must be.'],
  wasPublished: [409, 'A routine that has been published cannot be deleted.'],
  chapterOverlap: [409, 'The chapters of a routine must not overlap.'],
  publishBlocked: [409, 'The routine fails the publishing checks.'],
  fileTooLarge: [413, 'The file exceeds maxBytes.'],
  unreadableVideo: [422, 'The file is not a complete video in a supported format.'],
  unreadableImage: [422, 'The file is not an image in a supported format.'],
  videoTooLong: [422, 'durationMs exceeds limitMs.'],
  videoTooShort: [422, 'durationMs is below limitMs.'],
  invalidPoseTrack: [422, 'The file is not a valid pose track.'],
  ffmpegMissing: [503, 'ffmpeg is not on the PATH of the server.'],
  storageFull: [507, 'The file system of MEDIA_DIRECTORY is full.'],
};

export function createRefusal(refusal: StudioRefusal): HttpError {
  const [status, message] = RESPONSE_BY_CODE[refusal.code];
  return new HttpError(status, refusal.code, message, { details: refusal });
}
