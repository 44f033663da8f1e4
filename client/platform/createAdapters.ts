import type { Adapters } from '../src/interfaces/Adapters';
import { getApiOrigin } from './apiOrigin';
import { createBilling } from './billing/createBilling';
import { createConnectivity } from './connectivity/createConnectivity';
import { createCrashReporter } from './crashes/createCrashReporter';
import { createMediaStore } from './media/createMediaStore';
import { createPoseSource } from './pose/createPoseSource';
import { createPlatformSignIn } from './signIn/createPlatformSignIn';
import { createTokenStore } from './tokens/createTokenStore';
import { createFileUploader } from './uploads/createFileUploader';

export function createAdapters(apiOrigin = getApiOrigin()): Adapters {
  return {
    // First, so that a crash while the others are created is reported.
    crashReporter: createCrashReporter(),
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
