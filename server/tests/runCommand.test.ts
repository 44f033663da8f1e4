import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

function runCommandBody(body: string) {
  const script = `import { runCommand } from '@glowstep/server/commands/runCommand';
                  await runCommand(async () => { ${body} });`;
  return spawnSync(process.execPath, ['--import', 'tsx', '--input-type=module', '--eval', script], {
    encoding: 'utf8',
  });
}

test('an unhandled rejection caused by a database outage does not end the process', () => {
  const result = runCommandBody(`
    Promise.reject(new Error('Connection terminated unexpectedly'));
    setImmediate(() => console.log('running'));`);

  expect(result).toMatchObject({ status: 0, stdout: 'running\n' });
});

test('any other unhandled rejection ends it, without printing SQL parameters', () => {
  const { status, stderr } = runCommandBody(
    "Promise.reject(Object.assign(new Error('Insert failed'), { parameters: ['Zorana'] }));",
  );

  expect(status).toBe(1);
  expect(stderr).toContain('Insert failed');
  expect(stderr).not.toContain('Zorana');
});
