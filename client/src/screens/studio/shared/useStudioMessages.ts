import { useTranslation } from 'react-i18next';
import type { PublishBlocker, StudioRefusal, TrackingWarning } from '@glowstep/core/contract/studioIssues';
import {
  MAX_TRACK_FPS,
  MAX_UPLOAD_BYTES,
  MAX_VIDEO_MS,
  MIN_TRACK_FPS,
  type UploadKind,
} from '@glowstep/core/studio/limits';
import type { TimeRange } from '@glowstep/core/timing/types';
import { useErrorMessage } from '../../../components/states/useErrorMessage';
import { formatDuration } from '../../../locales/formatDuration';
import { useFormatters } from '../../../locales/useFormatters';
import { getRefusal } from '../../../services/studioRefusals';

function formatSize(byteCount: number): string {
  const megabytes = Math.round(byteCount / 1024 ** 2);
  return megabytes >= 1024 ? `${Math.round(megabytes / 1024)}\u00a0GB` : `${megabytes}\u00a0MB`;
}

/** Rounded outwards, so that a short passage does not start and end at the same second. */
function formatPassage({ startMs, endMs }: TimeRange) {
  return {
    start: formatDuration(Math.floor(startMs / 1000) * 1000),
    end: formatDuration(Math.ceil(endMs / 1000) * 1000),
  };
}

/** Functions that put Studio's limits, refusals, blockers and warnings into the editor's words. */
export function useStudioMessages() {
  const { t } = useTranslation('studio');
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const formatSeconds = (durationMs: number) => formatNumber(Math.floor(durationMs / 100) / 10);

  function describeRefusal(refusal: StudioRefusal): string {
    switch (refusal.code) {
      case 'invalidPoseTrack':
        return t(`poseTrackIssue.${refusal.issue.code}`, { replace: refusal.issue });
      case 'fileTooLarge':
        return t('refusal.fileTooLarge', { size: formatSize(refusal.maxBytes) });
      case 'videoTooLong':
        return t('refusal.videoTooLong', {
          duration: formatDuration(refusal.durationMs),
          minutes: refusal.limitMs / 60_000,
        });
      case 'videoTooShort':
        return t('refusal.videoTooShort', {
          seconds: formatSeconds(refusal.durationMs),
          minSeconds: formatSeconds(refusal.limitMs),
        });
      default:
        return t(`refusal.${refusal.code}`, { replace: refusal });
    }
  }

  /** Null without an error. */
  function describeError(error: unknown): string | null {
    if (!error) return null;
    const refusal = getRefusal(error);
    return refusal ? describeRefusal(refusal) : getErrorMessage(error);
  }

  function describeBlocker(blocker: PublishBlocker): string {
    switch (blocker.code) {
      case 'videoEndsEarly':
        return t('blocker.videoEndsEarly', {
          available: formatSeconds(blocker.availableMs),
          required: formatSeconds(blocker.requiredMs),
        });
      case 'poseTrackIncomplete':
        return t('blocker.poseTrackIncomplete', formatPassage(blocker));
      case 'poseTrackFps':
        return t('blocker.poseTrackFps', { fps: blocker.fps, min: MIN_TRACK_FPS, max: MAX_TRACK_FPS });
      default:
        return t(`blocker.${blocker.code}`, { replace: blocker });
    }
  }

  function describeWarning(warning: TrackingWarning): string {
    return t(`warning.${warning.code}`, formatPassage(warning));
  }

  function describeLimit(kind: UploadKind): string {
    return t(`upload.limit.${kind}`, {
      size: formatSize(MAX_UPLOAD_BYTES[kind]),
      minutes: MAX_VIDEO_MS / 60_000,
    });
  }

  return { describeRefusal, describeError, describeBlocker, describeWarning, describeLimit };
}
