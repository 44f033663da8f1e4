// In browsers these screens form one script that Home does not wait for. It is one script because
// Expo loads every module that two deferred scripts share, such as Reanimated, at start-up.
export { PracticeScreen, WholeRoutineScreen } from '../screens/practice/practiceScreens';
