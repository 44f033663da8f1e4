import type { LinkingOptions } from '@react-navigation/native';
import { STYLES } from '@glowstep/core/contract/enums';
import type { RootStackParams } from './params';

const PREFIXES = ['glowstep://'];
const LEGAL_PATHS = { Privacy: 'privacy', Terms: 'terms' };

const EXPLORE_PATH = {
  path: 'explore',
  parse: { styles: (text: string) => STYLES.filter((style) => text.split(',').includes(style)) },
};

export const SIGNED_OUT_LINKING: LinkingOptions<RootStackParams> = {
  prefixes: PREFIXES,
  config: { initialRouteName: 'Welcome', screens: { Welcome: '', CodeEntry: 'code', ...LEGAL_PATHS } },
};

export const SIGNED_IN_LINKING: LinkingOptions<RootStackParams> = {
  prefixes: PREFIXES,
  config: {
    // A screen opened by its address gets the tabs beneath it, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          HomeTab: { screens: { Home: '' } },
          ExploreTab: { screens: { Explore: EXPLORE_PATH } },
          ProgressTab: {
            initialRouteName: 'Progress',
            screens: { Progress: 'progress', FinishedRoutines: 'progress/finished' },
          },
          ProfileTab: {
            initialRouteName: 'Profile',
            screens: {
              Profile: 'profile',
              EditProfile: 'profile/edit',
              Appearance: 'profile/appearance',
              Language: 'profile/language',
              Licences: 'profile/licences',
            },
          },
        },
      },
      Onboarding: 'onboarding',
      RoutineDetail: 'routines/:routineId',
      Paywall: 'subscribe',
      ...LEGAL_PATHS,
      Practice: 'routines/:routineId/chapters/:chapterId/:mode(watch|match|move|memory)',
      WholeRoutine: 'routines/:routineId/whole',
      Studio: 'studio',
      StudioRoutine: 'studio/routines/:routineId',
      StudioRoutineForm: 'studio/details/:routineId?',
      StudioChapter: 'studio/routines/:routineId/chapters/:chapterId?',
      StudioTimeline: 'studio/routines/:routineId/timeline',
    },
  },
};
