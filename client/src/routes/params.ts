import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { PracticeMode, Style } from '@glowstep/core/contract/enums';

export type HomeStackParams = { Home: undefined };

export type ExploreStackParams = { Explore: { styles?: Style[] } | undefined };

export type ProgressStackParams = { Progress: undefined; FinishedRoutines: undefined };

export type ProfileStackParams = {
  Profile: undefined;
  EditProfile: undefined;
  Appearance: undefined;
  Language: undefined;
  Licences: undefined;
};

export type TabParams = {
  HomeTab: NavigatorScreenParams<HomeStackParams> | undefined;
  ExploreTab: NavigatorScreenParams<ExploreStackParams> | undefined;
  ProgressTab: NavigatorScreenParams<ProgressStackParams> | undefined;
  ProfileTab: NavigatorScreenParams<ProfileStackParams> | undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  CodeEntry: { email: string };
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RoutineDetail: { routineId: string };
  Paywall: undefined;
  Privacy: undefined;
  Terms: undefined;
  Practice: { routineId: string; chapterId: string; mode: PracticeMode | 'memory' };
  WholeRoutine: { routineId: string };
  Studio: undefined;
  StudioRoutine: { routineId: string };
  /** Creates a routine when `routineId` is absent. */
  StudioRoutineForm: { routineId?: string } | undefined;
  /** Creates a chapter when `chapterId` is absent. */
  StudioChapter: { routineId: string; chapterId?: string };
  StudioTimeline: { routineId: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = StackScreenProps<RootStackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}
