import { MAX_CHAPTER_MS, MIN_CHAPTER_MS } from '@glowstep/core/studio/limits';

/** The values of the texts that state a chapter's length. */
export const CHAPTER_LENGTH_SECONDS = { min: MIN_CHAPTER_MS / 1000, max: MAX_CHAPTER_MS / 1000 };
