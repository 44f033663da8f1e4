// The navigator imports this module lazily, so that browsers load both screens as one chunk.
export { PracticeScreen } from './PracticeScreen';
export { WholeRoutineScreen } from './WholeRoutineScreen';
