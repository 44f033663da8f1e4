import type { Sequelize } from 'sequelize';
import { initializeAuthorizationAttempt } from './AuthorizationAttempt';
import { initializeAuthorizationGrant } from './AuthorizationGrant';
import { initializeAuthToken } from './AuthToken';
import { initializeChapter } from './Chapter';
import { initializeChapterProgress } from './ChapterProgress';
import { initializeIdentity } from './Identity';
import { initializeMediaJob } from './MediaJob';
import { initializeRoutine } from './Routine';
import { initializeRoutineDraft } from './RoutineDraft';
import { initializeSession } from './Session';
import { initializeSignInCode } from './SignInCode';
import { initializeSubscription } from './Subscription';
import { initializeUser } from './User';

export function initializeModels(sequelize: Sequelize): void {
  initializeAuthorizationAttempt(sequelize);
  initializeAuthorizationGrant(sequelize);
  initializeAuthToken(sequelize);
  initializeChapter(sequelize);
  initializeChapterProgress(sequelize);
  initializeIdentity(sequelize);
  initializeMediaJob(sequelize);
  initializeRoutine(sequelize);
  initializeRoutineDraft(sequelize);
  initializeSession(sequelize);
  initializeSignInCode(sequelize);
  initializeSubscription(sequelize);
  initializeUser(sequelize);
}
