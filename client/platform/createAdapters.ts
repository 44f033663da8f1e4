import type { Adapters } from '../src/interfaces/Adapters';
import { getApiOrigin } from './apiOrigin';
import { createBilling } from './billing/createBilling';
import { createConnectivity } from './connectivity/createConnectivity';
import { createMediaStore } from './media/createMediaStore';
import { createPoseSource } from './pose/createPoseSource';
import { createPlatformSignIn } from './signIn/createPlatformSignIn';
import { createTokenStore } from './tokens/createTokenStore';
import { createFileUploader } from './uploads/createFileUploader';

export function createAdapters(apiOrigin = getApiOrigin()): Adapters {
  return {
    apiOrigin,
    billing: createBilling(),
    connectivity: createConnectivity(apiOrigin),
    fileUploader: createFileUploader(),
    mediaStore: createMediaStore(),
    platformSignIn: createPlatformSignIn(apiOrigin),
    poseSource: createPoseSource(),
    tokenStore: createTokenStore(),
  };
}
