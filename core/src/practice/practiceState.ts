import type { FramingHint } from '../coaching/framingHint';
import type { GestureState } from '../coaching/gestureDetector';
import type { PracticeMode } from '../contract/enums';
import type { RunResult } from '../scoring/types';
import type { TimeRange } from '../timing/types';
import type { Clip } from './clip';
import { DEFAULT_STUDY_TEMPO } from './tempos';

/** The three stages, a run from memory, and the whole routine. All but Watch use the camera. */
export type VisitMode = PracticeMode | 'memory' | 'whole';

/**
 * Watch alternates between `playing` and `paused`. With the camera, a run goes through `framing`,
 * `countdown`, `playing` and `results`. The whole routine begins with `setup`, where the tempo is chosen.
 */
export type Phase = 'setup' | 'framing' | 'countdown' | 'playing' | 'paused' | 'results';

/** `unknown` until the camera delivers a pose sample. */
export type Framing = FramingHint | 'fits' | 'unknown';

export interface Loop extends TimeRange {
  /** False while only A has been chosen; B is then the clip's end. */
  isEndSet: boolean;
}

export interface Drill {
  /** The scored passage. The loop starts earlier, by the lead-in. */
  passage: TimeRange;
  /** The tempo to return to. */
  runTempo: number;
  /** The passage's latest score, from the run or a lap. */
  latestScore: number | null;
  /** `change` is the difference from the score before. */
  lastLap: { number: number; score: number | null; change: number | null } | null;
}

/** The time spent on one chapter at one tempo during a visit. */
export interface PracticeSession {
  id: string;
  startedAt: string;
  chapterId: string;
  mode: VisitMode;
  tempo: number;
  /** Real time. */
  playedMs: number;
  /** Whether it holds a full viewing or a whole run. */
  isCompleted: boolean;
  bestRun: { score: number; result: RunResult; runIndex: number } | null;
}

export interface PracticeState {
  /** Identifies the screen and clip that this state belongs to. */
  clipKey: string | null;
  clip: Clip;
  mode: VisitMode;
  phase: Phase;
  tempo: number;
  /** The speed last chosen in Watch or Match, which carries over to the next chapter. */
  studyTempo: number;
  /** The video's position at the last transition. Between transitions only the video clock knows it. */
  positionMs: number;
  /** Incremented to make the player seek to `positionMs`. */
  seekCount: number;
  /** The end of what has been played without a gap from the clip's start. */
  viewedUntilMs: number;
  isRepeating: boolean;
  loop: Loop | null;
  drill: Drill | null;
  /** Incremented for each run and each lap. */
  runIndex: number;
  /** Only a run that stays `whole` is scored. */
  runKind: 'notStarted' | 'whole' | 'practice';
  /** In the `results` phase: one result per segment, or none after a practice run. */
  results: RunResult[];
  isProView: boolean;
  framing: Framing;
  gesture: GestureState | null;
  isCameraIdle: boolean;
  /** In a run from memory: whether phantom and inset have faded, and whether they had to return. */
  isGuideHidden: boolean;
  hasGuideReturned: boolean;
  sessions: PracticeSession[];
  /** The real time played, and the runs finished, since the routine was opened. */
  workout: { key: string | null; playedMs: number; runCount: number };
}

/** The second parameter of a transition, in the shape of a Redux action. */
export interface Action<Payload> {
  payload: Payload;
}

export const INITIAL_PRACTICE_STATE: PracticeState = {
  clipKey: null,
  clip: { durationMs: 0, segments: [] },
  mode: 'watch',
  phase: 'paused',
  tempo: DEFAULT_STUDY_TEMPO,
  studyTempo: DEFAULT_STUDY_TEMPO,
  positionMs: 0,
  seekCount: 0,
  viewedUntilMs: 0,
  isRepeating: false,
  loop: null,
  drill: null,
  runIndex: 0,
  runKind: 'notStarted',
  results: [],
  isProView: false,
  framing: 'unknown',
  gesture: null,
  isCameraIdle: false,
  isGuideHidden: false,
  hasGuideReturned: false,
  sessions: [],
  workout: { key: null, playedMs: 0, runCount: 0 },
};
