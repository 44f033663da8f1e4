export const STYLES = ['hiphop', 'kpop', 'bollywood', 'afro', 'latin', 'other'] as const;
export type Style = (typeof STYLES)[number];

/** Ascending, and aligned by index with `DIFFICULTIES`. */
export const LEVELS = ['new', 'some', 'experienced'] as const;
export type Level = (typeof LEVELS)[number];

export const DIFFICULTIES = ['beginner', 'intermediate', 'advanced'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** Ascending: a chapter's stage never moves to a lower index. */
export const STAGES = ['notStarted', 'watched', 'matched', 'moved'] as const;
export type Stage = (typeof STAGES)[number];

export const PRACTICE_MODES = ['watch', 'match', 'move'] as const;
export type PracticeMode = (typeof PRACTICE_MODES)[number];

export const ROUTINE_STATUSES = ['draft', 'published'] as const;
export type RoutineStatus = (typeof ROUTINE_STATUSES)[number];

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];
