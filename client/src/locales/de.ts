import type { ENGLISH } from './en';
import auth from './de/auth.json';
import catalogue from './de/catalogue.json';
import common from './de/common.json';
import platformSignIn from './de/platformSignIn.json';
import practice from './de/practice.json';
import profile from './de/profile.json';
import progress from './de/progress.json';
import studio from './de/studio.json';
import subscription from './de/subscription.json';
import tips from './de/tips.json';
import validation from './de/validation.json';

/** Typed as the English resources, so a missing translation fails the type check. */
export const GERMAN: typeof ENGLISH = {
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
