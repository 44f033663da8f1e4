import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { randomUUID } from 'expo-crypto';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import type { Clip } from '@glowstep/core/practice/clip';
import type { VisitMode } from '@glowstep/core/practice/practiceState';
import { getPreferences } from '../../preferences/preferences';
import { useAdapters } from '../../provider/AdaptersContext';
import type { PracticeMedia } from '../../services/practiceMedia';
import { useAppStore } from '../../store/hooks';
import { practiceActions } from '../../store/practiceSlice';
import { createEngine } from './engine/createEngine';
import { useRecording } from './engine/useRecording';
import { FailurePage } from './FailurePage';
import { useSkiaViews } from './phantom/useSkiaViews';
import { EngineContext, useLesson, usePracticeField } from './PracticeContext';
import { PracticeStage } from './PracticeStage';

interface PracticeVisitProps {
  chapterId: string;
  clip: Clip;
  mode: VisitMode;
  media: PracticeMedia;
  onReloadPlayer: () => void;
}

/** Owns the one player that Watch, Match and Move share, and starts a visit whenever the mode changes. */
export function PracticeVisit({ chapterId, clip, mode, media, onReloadPlayer }: PracticeVisitProps) {
  const store = useAppStore();
  const { poseSource, crashReporter } = useAdapters();
  const { routine, progress } = useLesson();
  const player = useVideoPlayer(media.videoUri);
  const [hasVideoFailed, setHasVideoFailed] = useState(false);
  const guide = media.poseTrack;
  const engine = useMemo(() => {
    const getIsMirrored = () => getPreferences().isMirrored;
    return createEngine({ player, store, guide, generateId: randomUUID, getIsMirrored });
  }, [player, store, guide]);

  const route = useRoute();
  const clipKey = `${route.key}/${chapterId}`;
  // A workout lasts as long as the routine is open: on its Routine Detail screen, or else on this one.
  const detailKey = useNavigationState(
    ({ routes }) => routes.find(({ name }) => name === 'RoutineDetail')?.key,
  );
  const startVisit = useEffectEvent(() => {
    const workoutKey = `${detailKey ?? route.key}/${routine.id}`;
    const tempos = clip.segments.map((segment) => progress.get(segment.chapterId)?.highestTempo ?? 0);
    engine.sendAction(
      practiceActions.startVisit({ clipKey, clip, mode, workoutKey, highestTempo: Math.min(...tempos) }),
    );
  });
  useLayoutEffect(() => startVisit(), [mode]);

  useRecording(routine);
  useEventListener(player, 'statusChange', ({ status, error }) => {
    if (status !== 'error') return;
    crashReporter.reportError('video', error?.message);
    setHasVideoFailed(true);
  });

  // Both load while she watches, so that Match opens without a wait.
  useSkiaViews();
  useEffect(() => poseSource.preload(), [poseSource]);

  if (usePracticeField('clipKey') !== clipKey) return null;
  return (
    <EngineContext value={engine}>
      {hasVideoFailed ? (
        <FailurePage part="video" onRetry={onReloadPlayer} />
      ) : (
        <PracticeStage player={player} guide={guide} />
      )}
    </EngineContext>
  );
}
