import type { VideoPlayer } from 'expo-video';
import type { PoseTrack } from '@glowstep/core/pose/types';
import { createCoach, type Coach } from './coach';
import { createPlayerController, type PlayerController, type PracticeStore } from './playerController';

interface EngineOptions {
  player: VideoPlayer;
  store: PracticeStore;
  guide: PoseTrack;
  generateId: () => string;
  getIsMirrored: () => boolean;
}

/** Everything in practice that happens per frame, and therefore outside React. */
export interface Engine extends PlayerController {
  coach: Coach;
}

export function createEngine({ player, store, guide, generateId, getIsMirrored }: EngineOptions): Engine {
  const controller = createPlayerController({
    player,
    store,
    generateId,
    finishRun: () => coach.finishRun(),
  });
  const coach: Coach = createCoach({
    guide,
    getIsMirrored,
    getState: () => store.getState().practice,
    sendAction: controller.sendAction,
    getPosition: controller.getPosition,
  });
  return { ...controller, coach };
}
