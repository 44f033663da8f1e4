const { execFileSync, fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

const CLIENT_DIRECTORY = path.join(__dirname, '../../..');

function compileNativeCss() {
  return execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
    cwd: CLIENT_DIRECTORY,
    env: { ...process.env, NATIVEWIND_OS: 'native' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

module.exports = async function setUpTests() {
  const apiProcess = fork(path.join(CLIENT_DIRECTORY, '../dev/tests/phones/serveApi.ts'), {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exit = once(apiProcess, 'exit');
  globalThis.stopApi = () => {
    apiProcess.kill();
    return exit;
  };
  process.env.NATIVE_CSS = compileNativeCss();

  const [outcome] = await Promise.race([once(apiProcess, 'message'), exit]);
  if (typeof outcome !== 'string')
    throw new Error(`The API exited with status ${outcome} before it was ready.`);
  process.env.API_ORIGIN = outcome;
  // Leaves Node's `fetch` in place, as the stand-in for native networking.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
};
