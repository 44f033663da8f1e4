// Expo compiles only this file, so the TypeScript that it imports needs a loader.
import 'tsx/cjs';
import { createAppConfig } from '../../client/app.config';

export default createAppConfig({
  name: 'Glowstep Dev',
  identifier: 'app.glowstep.dev',
  imageDirectory: '../../client/assets/images',
  hasFirebase: false,
});
