import path from 'node:path';
import { FfmpegError } from '@glowstep/server/ffmpeg/FfmpegError';
import { trackVideo } from '@glowstep/server/pose/trackVideo';

const args = process.argv.slice(2);
if (args.length !== 1) {
  console.error('Usage: npm run -s track -- VIDEO');
  process.exit(2);
}

try {
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const videoPath = path.resolve(process.env.INIT_CWD ?? '', args[0]);
  console.log(JSON.stringify(await trackVideo(videoPath)));
} catch (error) {
  if (!(error instanceof FfmpegError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
