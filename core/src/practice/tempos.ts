/** The speeds of Watch, Match and a drill. */
export const STUDY_TEMPOS = [0.25, 0.5, 0.75, 1];
export const DEFAULT_STUDY_TEMPO = 0.5;

/** The steps of Move. */
export const LADDER_TEMPOS = [0.5, 0.75, 0.9, 1];
export const FULL_TEMPO = 1;

/** The ladder step above `tempo`, or null at the top. */
export function getNextLadderTempo(tempo: number): number | null {
  return LADDER_TEMPOS.find((step) => step > tempo) ?? null;
}

/** A passage is drilled at half speed, or at quarter speed when the run was no faster than that. */
export function getDrillTempo(runTempo: number): number {
  return runTempo > 0.5 ? 0.5 : 0.25;
}
