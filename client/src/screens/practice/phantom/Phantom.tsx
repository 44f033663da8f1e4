import { Canvas, Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { CanvasHost } from './CanvasHost';
import { drawFigure } from './drawFigure';
import type { Figure } from './figure';

const HALO_SCALE = { min: 1.6, max: 2 };
const PULSE_MS = 700;

const recorder = Skia.PictureRecorder();

function recordPicture(figure: Figure | null, haloScale: number): SkPicture {
  'worklet';
  const canvas = recorder.beginRecording();
  if (figure) drawFigure(canvas, figure, haloScale);
  return recorder.finishRecordingAsPicture();
}

/** Always the same object, so that the canvas is not redrawn while there is no figure. */
const EMPTY_PICTURE = recordPicture(null, HALO_SCALE.min);

export interface PhantomProps {
  figure: SharedValue<Figure | null>;
}

/** A glowing skeleton that fills its parent. Setting `figure` redraws it without a React render. */
export function Phantom({ figure }: PhantomProps) {
  const haloScale = useSharedValue(HALO_SCALE.min);
  useEffect(() => {
    // Reanimated skips the animation when the system asks for reduced motion.
    haloScale.set(withRepeat(withTiming(HALO_SCALE.max, { duration: PULSE_MS }), -1, true));
  }, [haloScale]);

  const picture = useDerivedValue(() => {
    const currentFigure = figure.get();
    return currentFigure ? recordPicture(currentFigure, haloScale.get()) : EMPTY_PICTURE;
  });

  return (
    <CanvasHost>
      <Canvas style={{ flex: 1 }}>
        <Picture picture={picture} />
      </Canvas>
    </CanvasHost>
  );
}
