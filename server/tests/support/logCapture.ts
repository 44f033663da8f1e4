import { createLogger } from '../../src/config/logger';

/** The production logger, writing its JSON lines to `lines`. */
export function createLogCapture() {
  const lines: string[] = [];
  return { lines, logger: createLogger('info', { write: (line) => lines.push(line) }) };
}
