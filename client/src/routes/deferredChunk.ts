// In browsers these screens form one script that Home does not wait for. It is one script because
// Expo loads every module that two deferred scripts share, such as Reanimated, at start-up.
export { PracticeScreen } from '../screens/practice/PracticeScreen';
export { WholeRoutineScreen } from '../screens/practice/WholeRoutineScreen';
export { StudioChapterScreen } from '../screens/studio/chapter/StudioChapterScreen';
export { StudioRoutineFormScreen } from '../screens/studio/details/StudioRoutineFormScreen';
export { StudioScreen } from '../screens/studio/list/StudioScreen';
export { StudioRoutineScreen } from '../screens/studio/overview/StudioRoutineScreen';
export { StudioTimelineScreen } from '../screens/studio/timeline/StudioTimelineScreen';
