import type { Difficulty, Style } from '../contract/enums';
import type { Routine } from '../contract/routines';

export interface RoutineFilter {
  searchText: string;
  /** An empty list matches every style. */
  styles: Style[];
  difficulty: Difficulty | null;
}

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i' };

/** Removes case, accents and apostrophes, which phone keyboards type in several forms. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .replace(/[ßæœøđłı]/g, (letter) => LETTER_FOLDS[letter]);
}

/** A title matches when it contains every word of `searchText`, in any order. */
export function filterRoutines(
  catalogue: Routine[],
  { searchText, styles, difficulty }: RoutineFilter,
): Routine[] {
  const words = foldText(searchText)
    .split(/[\s-]+/)
    .filter(Boolean);
  return catalogue.filter(
    (routine) =>
      (styles.length === 0 || styles.includes(routine.style)) &&
      (difficulty === null || difficulty === routine.difficulty) &&
      words.every((word) => foldText(routine.title).includes(word)),
  );
}
