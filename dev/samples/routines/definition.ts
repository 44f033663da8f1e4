import type { Groove } from '../choreography/animation';
import type { Step } from '../choreography/steps';
import type { SampleRoutine } from '../manifest';
import type { Song } from '../music/song';
import type { Instructor } from '../painting/instructors';
import type { StageDesign } from '../painting/stage';

interface ChapterDefinition {
  title: string;
  /** Must add up to whole eight-counts. */
  steps: Step[];
}

export interface RoutineDefinition {
  listing: Pick<SampleRoutine, 'slug' | 'title' | 'style' | 'difficulty' | 'isFree' | 'metValue'>;
  /** A multiple of 12.5, so that an eight-count is a whole number of frames and of milliseconds. */
  beatMs: number;
  groove: Groove;
  chapters: ChapterDefinition[];
  /** The beat shown on the cover, counted from 0 at the start of the routine. */
  coverBeat: number;
  instructor: Instructor;
  stage: StageDesign;
  song: Song;
}
