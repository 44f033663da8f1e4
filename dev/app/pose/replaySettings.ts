import { createDevSetting } from '../devSetting';
import { DEFAULT_BEHAVIOR, type ReplayBehavior } from './replayBehavior';

export const isReplayEnabledSetting = createDevSetting('isReplayEnabled', false);
export const replayBehaviorSetting = createDevSetting('replayBehavior', DEFAULT_BEHAVIOR);

export function updateReplayBehavior(changes: Partial<ReplayBehavior>): void {
  replayBehaviorSetting.set({ ...replayBehaviorSetting.get(), ...changes });
}

// Browser tests steer the learner through this global.
Object.assign(globalThis, { updateReplayBehavior });
