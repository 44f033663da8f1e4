import { number } from 'yup';
import { createMessage } from './fields';

/** Reads seconds ("68,5") or minutes and seconds ("1:08.5"). */
function parseTimeText(text: string): number | null {
  const normalized = text.replace(',', '.').trim();
  if (normalized === '') return null;
  if (!/^(\d+:[0-5]\d|\d+|(?=\.\d))(\.\d*)?$/.test(normalized)) return NaN;
  const seconds = normalized.split(':').reduce((total, part) => total * 60 + Number(part), 0);
  return Math.round(seconds * 1000);
}

/** The text for a time field, such as "1:08.5". It reads back as exactly `timeMs`, rounded. */
export function formatTimeText(timeMs: number): string {
  const roundedMs = Math.round(timeMs);
  const seconds = (roundedMs % 60_000) / 1000;
  return `${Math.floor(roundedMs / 60_000)}:${seconds < 10 ? '0' : ''}${seconds}`;
}

/** Whole milliseconds. A number is milliseconds already; text is a time as typed, and blank casts to null. */
export function createTimeField(maxMs: number) {
  const outOfRange = createMessage('timeOutOfRange', { max: formatTimeText(maxMs) });
  return number()
    .transform((value: unknown, input: unknown) => {
      if (typeof input === 'string') return parseTimeText(input);
      return typeof input === 'number' ? Math.round(input) : value;
    })
    .typeError(createMessage('notTime'))
    .min(0, outOfRange)
    .max(maxMs, outOfRange);
}
