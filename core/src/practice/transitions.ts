import * as cameraTransitions from './cameraTransitions';
import { startDrill, stopDrill } from './drillTransitions';
import * as loopTransitions from './loopTransitions';
import * as playbackTransitions from './playbackTransitions';
import { markAsPractice, restartRun } from './runSteps';
import { addPlayedSpan } from './sessionTransitions';
import * as visitTransitions from './visitTransitions';

/** The practice state machine: every event, as a pure function from one state to the next. */
export const PRACTICE_TRANSITIONS = {
  ...visitTransitions,
  ...playbackTransitions,
  ...loopTransitions,
  ...cameraTransitions,
  addPlayedSpan,
  markAsPractice,
  restartRun,
  startDrill,
  stopDrill,
};
