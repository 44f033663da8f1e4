import type { BillingProvider } from './Billing';
import type { Connectivity } from './Connectivity';
import type { CrashReporter } from './CrashReporter';
import type { FileUploader } from './FileUploader';
import type { MediaStore } from './MediaStore';
import type { PlatformSignIn } from './PlatformSignIn';
import type { PoseSource } from './PoseSource';
import type { TokenStore } from './TokenStore';

/** Everything that the app needs from its platform. An entry point passes these to `App`. */
export interface Adapters {
  apiOrigin: string;
  billing: BillingProvider;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  fileUploader: FileUploader;
  mediaStore: MediaStore;
  platformSignIn: PlatformSignIn;
  poseSource: PoseSource;
  tokenStore: TokenStore;
}
