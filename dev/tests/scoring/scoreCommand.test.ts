import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { filmDance, replaceLimbs } from '../../scoring/simulateLearner';
import { swingDance, swingGuide } from './fixtures';

test('the score command answers each line in order', () => {
  const lateArm = replaceLimbs(swingDance, ['left_arm'], (tMs) => swingDance(tMs - 250));
  const input = [filmDance(lateArm, swingGuide), { ...swingGuide, frames: [] }]
    .map((learner) => JSON.stringify({ guide: swingGuide, learner, tempo: 1, mirror: true, bpm: 120 }))
    .join('\r\n');

  const output = execFileSync('npm', ['run', '-s', 'score'], { input, encoding: 'utf8' });

  expect(
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { score: expect.any(Number), tips: [{ limb: 'left_arm', kind: 'late' }] },
    { score: null, reason: 'stepBack' },
  ]);
});
