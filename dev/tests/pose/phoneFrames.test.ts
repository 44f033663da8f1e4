import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { JOINT } from '@glowstep/core/pose/joints';
import { getInputShape } from '@glowstep/core/pose/model';
import { toUprightFrame } from '../../../client/platform/pose/phone/toUprightFrame';
import { ARM_SHAPES } from '../../samples/choreography/armShapes';
import { CENTER } from '../../samples/choreography/stances';
import { solveSkeleton } from '../../samples/rig/skeleton';
import { loadLearnerModel, PORTRAIT, renderScene, scorePoses, trackScenes } from './scene';
import { copyToWorkletRuntime, loadPhoneModule } from './workletRuntime';

const PHONE_TRACKER = { sampling: 'nearest' };
const ROW_PADDING_PIXELS = 16;
const ORIENTATION_DEGREES = { up: 0, right: 90, down: 180, left: -90 };

const skeleton = solveSkeleton({ ...CENTER.stand, leftArm: ARM_SHAPES.high, rightArm: ARM_SHAPES.down });
const leftArmRaised = renderScene(PORTRAIT, [{ skeleton, x: 0.42 }]);

let runModel;
let referencePose;
/** The real model's outputs by input, since LiteRT in Node cannot run synchronously. */
const recordedOutputs = new Map();

function hashInput(buffer) {
  return createHash('sha1').update(new Uint8Array(buffer)).digest('hex');
}

beforeAll(async () => {
  runModel = await loadLearnerModel();
  async function recordModelRun(input) {
    const outputs = await runModel(input);
    recordedOutputs.set(hashInput(input.buffer), outputs);
    return outputs;
  }
  [referencePose] = await trackScenes(recordModelRun, [leftArmRaised], PHONE_TRACKER);
});

/** The scene as VisionCamera delivers it: iOS mirrors its BGRA pixels, and Android only flags its RGBA ones. */
async function createCameraFrame(platform, orientation = 'up') {
  const isIos = platform === 'ios';
  const raw = { ...PORTRAIT, channels: 4 };
  const mirrored = await sharp(leftArmRaised.frame.bytes, { raw }).flop(isIos).toBuffer();
  const { data, info } = await sharp(mirrored, { raw })
    .rotate(ORIENTATION_DEGREES[orientation])
    .extend({ right: ROW_PADDING_PIXELS })
    .toBuffer({ resolveWithObject: true });
  const channelOffsets = isIos ? [2, 0, -2, 0] : [0, 0, 0, 0];
  const bytes = Uint8Array.from(data, (_, index) => data[index + channelOffsets[index % 4]]);
  const plane = { bytesPerRow: info.width * 4, getPixelBuffer: () => bytes.buffer };
  return {
    ...(isIos && plane),
    getPlanes: () => (isIos ? [] : [plane]),
    width: info.width - ROW_PADDING_PIXELS,
    height: info.height,
    pixelFormat: isIos ? 'rgb-bgra-8-bit' : 'rgb-rgba-8-bit',
    isMirrored: !isIos,
    orientation,
    timestamp: 1234,
    dispose: vi.fn(),
  };
}

test('a raised left arm is her left arm in an unmirrored frame, as browsers deliver it', () => {
  expect(referencePose[JOINT.leftWrist][1]).toBeLessThan(referencePose[JOINT.nose][1]);
  expect(referencePose[JOINT.rightWrist][1]).toBeGreaterThan(referencePose[JOINT.rightElbow][1]);
  expect(scorePoses([referencePose], leftArmRaised.poses, PORTRAIT)).toBeGreaterThanOrEqual(90);
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  test.each(Object.keys(ORIENTATION_DEGREES))(
    'a frame with orientation %s gives the same pose',
    async (orientation) => {
      const frame = toUprightFrame(await createCameraFrame(platform, orientation));
      expect(await trackScenes(runModel, [{ frame }], PHONE_TRACKER)).toEqual([referencePose]);
    },
  );
});

describe('the compiled worklet, on a runtime of its own', () => {
  let createFrameProcessor;

  beforeAll(() => {
    ({ createFrameProcessor } = loadPhoneModule('platform/pose/phone/createFrameProcessor.ts'));
  });

  function startWorklet(runSync) {
    const onResult = vi.fn();
    const model = { isHybridObject: true, inputs: [{ shape: getInputShape('full') }], runSync };
    return { onResult, processFrame: copyToWorkletRuntime(createFrameProcessor(model, 'ios', onResult)) };
  }

  test('reports the same pose', async () => {
    const { processFrame, onResult } = startWorklet(([input]) =>
      recordedOutputs.get(hashInput(input)).map(({ buffer }) => buffer),
    );
    processFrame(await createCameraFrame('ios'));
    expect(onResult).toHaveBeenCalledExactlyOnceWith({
      sample: { pose: referencePose, frameSize: PORTRAIT, capturedAtMs: expect.any(Number) },
      processingMs: expect.any(Number),
    });
  });

  test('reuses one input buffer', async () => {
    const runSync = vi.fn(() => [0, 1, 2].map(() => new ArrayBuffer(4)));
    const { processFrame } = startWorklet(runSync);
    const frame = await createCameraFrame('ios');
    processFrame(frame);
    processFrame(frame);
    expect(runSync.mock.calls[1][0][0]).toBe(runSync.mock.calls[0][0][0]);
  });

  test('reports a failing model and still releases the frame', async () => {
    const { processFrame, onResult } = startWorklet(() => {
      throw new Error('out of memory');
    });
    const frame = await createCameraFrame('ios');
    processFrame(frame);
    expect(onResult).toHaveBeenCalledWith({ error: 'Error: out of memory' });
    expect(frame.dispose).toHaveBeenCalledOnce();
  });
});
