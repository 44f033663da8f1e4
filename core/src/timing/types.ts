/** An interval of video time. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** The beats of a clip, in video time. Count 1 falls at `firstCountMs` and on every eighth beat after it. */
export interface BeatGrid {
  beatMs: number;
  firstCountMs: number;
}
