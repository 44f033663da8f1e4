import { spawn } from 'node:child_process';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { FfmpegError } from './FfmpegError';

export interface FfmpegOptions {
  timeoutMs: number;
  /** Kills the process; the call then rejects with the signal's reason. */
  signal?: AbortSignal;
}

/** Self-contained containers only. Playlist formats such as HLS and concat would open other files. */
const INPUT_FORMATS = ['mov', 'matroska', 'avi', 'mpegts'];
const MAX_STDERR_LENGTH = 2000;

/** The arguments that open `filePath` as an input and let ffmpeg read nothing else on its behalf. */
export function getInputArguments(filePath: string): string[] {
  return [
    ...['-protocol_whitelist', 'file'],
    ...['-format_whitelist', INPUT_FORMATS.join(',')],
    ...['-i', `file:${path.resolve(filePath)}`],
  ];
}

async function* streamOutput(
  executable: 'ffmpeg' | 'ffprobe',
  args: string[],
  { timeoutMs, signal }: FfmpegOptions,
): AsyncGenerator<Buffer> {
  signal?.throwIfAborted();
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const child = spawn(executable, ['-hide_banner', '-loglevel', 'error', ...args], {
    stdio: ['ignore', 'pipe', 'pipe'],
    signal: AbortSignal.any(signal ? [signal, timeoutSignal] : [timeoutSignal]),
    killSignal: 'SIGKILL',
  });
  let spawnError: NodeJS.ErrnoException | undefined;
  let stderr = '';
  child.on('error', (error) => (spawnError = error));
  child.stderr.on('data', (chunk) => (stderr = `${stderr}${chunk}`.slice(-MAX_STDERR_LENGTH)));
  const closed = new Promise<number | null>((resolve) => child.on('close', resolve));

  try {
    yield* child.stdout;
    const exitCode = await closed;
    signal?.throwIfAborted();
    if (exitCode === 0) return;
    if (spawnError?.code === 'ENOENT') {
      throw new FfmpegError('missing', `${executable} is not on PATH. Install ffmpeg to process videos.`);
    }
    if (timeoutSignal.aborted) throw new FfmpegError('timeout', `${executable} exceeded ${timeoutMs} ms.`);
    throw (
      spawnError ?? new FfmpegError('failed', `${executable} exited with code ${exitCode}: ${stderr.trim()}`)
    );
  } finally {
    // A consumer that stops iterating early must not leave the process running.
    child.kill('SIGKILL');
    await closed;
  }
}

/** Yields ffmpeg's standard output with backpressure. Name every input with `getInputArguments`. */
export function streamFfmpeg(args: string[], options: FfmpegOptions): AsyncGenerator<Buffer> {
  return streamOutput('ffmpeg', ['-nostdin', '-y', ...args], options);
}

/** Resolves to ffmpeg's standard output. Name every input with `getInputArguments`. */
export function runFfmpeg(args: string[], options: FfmpegOptions): Promise<Buffer> {
  return buffer(streamFfmpeg(args, options));
}

/** Resolves to ffprobe's JSON report on `filePath`; `args` select its entries. */
export async function runFfprobe<Report>(
  filePath: string,
  args: string[],
  options: FfmpegOptions,
): Promise<Report> {
  const output = await buffer(
    streamOutput('ffprobe', ['-of', 'json', ...args, ...getInputArguments(filePath)], options),
  );
  return JSON.parse(output.toString());
}
