/** `missing`: the executable is not on PATH. `failed`: it exited with an error, usually over its input. */
type FfmpegFailure = 'missing' | 'timeout' | 'failed';

export class FfmpegError extends Error {
  override readonly name = 'FfmpegError';

  constructor(
    readonly reason: FfmpegFailure,
    message: string,
  ) {
    super(message);
  }
}
