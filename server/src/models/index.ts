import type { Sequelize } from 'sequelize';
import { initializeAuthToken } from './AuthToken';
import { initializeChapter } from './Chapter';
import { initializeChapterProgress } from './ChapterProgress';
import { initializeRoutine } from './Routine';
import { initializeSession } from './Session';
import { initializeSignInCode } from './SignInCode';
import { initializeSubscription } from './Subscription';
import { initializeUser } from './User';

export function initializeModels(sequelize: Sequelize): void {
  initializeAuthToken(sequelize);
  initializeChapter(sequelize);
  initializeChapterProgress(sequelize);
  initializeRoutine(sequelize);
  initializeSession(sequelize);
  initializeSignInCode(sequelize);
  initializeSubscription(sequelize);
  initializeUser(sequelize);
}
