import { expect, test } from 'vitest';
import { matchSubject } from './subject';

const FRAME_SIZE = { width: 640, height: 480 };
const CENTRAL_CROP = { centerX: 320, centerY: 260, size: 450, angle: 0 };
const SIDE_CROP = { ...CENTRAL_CROP, centerX: 120 };
const dancer = { crop: CENTRAL_CROP, seenAtMs: 0, isDancer: true };

test('follows a body that has moved a little', () => {
  const crop = { ...CENTRAL_CROP, centerX: 350 };
  expect(matchSubject(dancer, crop, FRAME_SIZE, 100)).toEqual({ crop, seenAtMs: 100, isDancer: true });
});

test.each([
  ['somewhere else', SIDE_CROP],
  ['much smaller', { ...CENTRAL_CROP, size: 280 }],
])('ignores a body that is suddenly %s', (_, crop) => {
  expect(matchSubject(dancer, crop, FRAME_SIZE, 100)).toBeNull();
});

test('allows a larger move after a longer gap, and she remains the dancer at the side', () => {
  expect(matchSubject(dancer, SIDE_CROP, FRAME_SIZE, 800)).toMatchObject({ crop: SIDE_CROP, isDancer: true });
});

test('a body in the middle replaces a bystander', () => {
  const bystander = matchSubject(null, SIDE_CROP, FRAME_SIZE, 0);
  expect(matchSubject(bystander, CENTRAL_CROP, FRAME_SIZE, 0)).toEqual(dancer);
});
