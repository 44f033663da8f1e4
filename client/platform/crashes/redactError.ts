const PLACEHOLDER = '<redacted>';
const MAX_WORD_COUNT = 40;

/** Up to 30 letters, with punctuation only around them: never a number, path, URL, e-mail address or token. */
const PLAIN_WORD_PATTERN = /^[("'`[]*[a-z][a-z_'-]{0,29}[)"'`\].,:;!?]*$/i;
const STACK_FRAME_PATTERN = /^ +at /;

function redactText(text: string): string {
  return text
    .trim()
    .split(/\s+/, MAX_WORD_COUNT)
    .map((word) => (PLAIN_WORD_PATTERN.test(word) ? word : PLACEHOLDER))
    .join(' ');
}

/** A copy of `thrown` that has only its stack frames and the plain words of its name and message. */
export function redactError(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error(String(thrown));
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));

  const error = new Error(redactText(message));
  error.name = redactText(name);
  error.stack = [`${error.name}: ${error.message}`, ...frames].join('\n');
  return error;
}
