import type { Frame } from 'react-native-vision-camera';
import {
  createPixelFrame,
  flipHorizontally,
  rotateClockwise,
  type PixelFrame,
} from '@glowstep/core/pose/pixelFrame';

/** The clockwise quarter turns that undo each `Frame.orientation`, which is `up` except while the phone turns. */
const QUARTER_TURN_COUNTS = { up: 0, left: 1, down: 2, right: 3 };

/** An upright, unmirrored view of a frame from a camera with `mirrorMode="on"`. It dies with the frame. */
export function toUprightFrame(frame: Frame): PixelFrame {
  'worklet';
  // Android has one plane, whose stride may differ from that of the frame's hardware buffer. iOS has none.
  const source = frame.getPlanes()[0] ?? frame;
  let view = createPixelFrame({
    bytes: new Uint8Array(source.getPixelBuffer()),
    bytesPerRow: source.bytesPerRow,
    width: frame.width,
    height: frame.height,
    channelOrder: frame.pixelFormat === 'rgb-bgra-8-bit' ? 'bgra' : 'rgba',
  });
  for (let turn = 0; turn < QUARTER_TURN_COUNTS[frame.orientation]; turn++) view = rotateClockwise(view);
  // `isMirrored` means that the requested mirroring has not been applied to the pixels.
  return frame.isMirrored ? view : flipHorizontally(view);
}
