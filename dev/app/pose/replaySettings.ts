import { createDevSetting } from '../devSetting';
import type { ReplayBehavior } from './replayBehavior';

export const isReplayEnabledSetting = createDevSetting('isReplayEnabled', false);
/** The fields that differ from `DEFAULT_BEHAVIOR`. */
export const replayBehaviorSetting = createDevSetting<Partial<ReplayBehavior>>('replayBehavior', {});

export function updateReplayBehavior(changes: Partial<ReplayBehavior>): void {
  replayBehaviorSetting.set({ ...replayBehaviorSetting.get(), ...changes });
}

// Browser tests steer the learner through this global.
Object.assign(globalThis, { updateReplayBehavior });
