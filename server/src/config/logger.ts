import pino, { type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const REDACTED = '[redacted]';

/** Matches a word that holds an e-mail address or URL credentials, a URL query, a token or a sign-in code. */
const SENSITIVE_WORD = /\w@|@[\w-]+\.|%40|\?.|[\w-]{40}|\b\d{6}\b/;

/** The SQLSTATE class whose messages quote the offending parameter. */
const DATA_EXCEPTION = /^22\w{3}$/;

const MAX_CAUSE_DEPTH = 3;

/** Sequelize keeps the driver's error in `parent`, and pg-boss reports errors as plain objects. */
type ErrorLike = Partial<Error> & { code?: string; parent?: { code?: string } };

interface LoggedError {
  type?: string;
  message: string;
  code?: string;
  stack?: string;
  cause?: LoggedError;
}

function redactText(text: string): string {
  return text.replace(/\S+/g, (word) => (SENSITIVE_WORD.test(word) ? REDACTED : word));
}

/** Copies known properties only: libraries attach SQL parameters, recipients and whole requests to errors. */
export function serializeError(error: unknown, depth = 0): LoggedError {
  const { name, message = String(error), stack, cause, parent, code = parent?.code }: ErrorLike = error ?? {};
  return {
    type: name,
    code,
    message: DATA_EXCEPTION.test(code ?? '') ? REDACTED : redactText(message),
    stack: stack
      ?.replace(message, '')
      .match(/^ +at .+$/gm)
      ?.join('\n'),
    cause: cause && depth < MAX_CAUSE_DEPTH ? serializeError(cause, depth + 1) : undefined,
  };
}

/** Batching saves a system call per request. pino flushes the remainder when the process exits. */
function createBufferedOutput(): DestinationStream {
  return pino.destination({ sync: false, minLength: 4096, periodicFlush: 200 });
}

/** Writes JSON lines, to standard output by default. Log errors under the key `err`, which is redacted. */
export function createLogger(level: LevelWithSilent = 'info', destination = createBufferedOutput()): Logger {
  return pino({ level, serializers: { err: (error) => serializeError(error) } }, destination);
}
