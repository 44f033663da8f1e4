import { createAdapters } from '../../client/platform/createAdapters';
import type { Adapters } from '../../client/src/interfaces/Adapters';
import { createLocalBilling } from './billing/localBilling';
import { selectPoseSource } from './pose/selectPoseSource';

/** The real adapters, with the local store for billing and a pose source that the dev menu can switch. */
export function createDevAdapters(): Adapters {
  const adapters = createAdapters();
  return {
    ...adapters,
    billing: createLocalBilling(adapters.apiOrigin),
    poseSource: selectPoseSource(adapters.poseSource),
  };
}
