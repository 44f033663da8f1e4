import auth from './en/auth.json';
import catalogue from './en/catalogue.json';
import common from './en/common.json';
import platformSignIn from './en/platformSignIn.json';
import practice from './en/practice.json';
import profile from './en/profile.json';
import progress from './en/progress.json';
import studio from './en/studio.json';
import subscription from './en/subscription.json';
import tips from './en/tips.json';
import validation from './en/validation.json';

export const ENGLISH = {
  auth,
  catalogue,
  common,
  platformSignIn,
  practice,
  profile,
  progress,
  studio,
  subscription,
  tips,
  validation,
};
