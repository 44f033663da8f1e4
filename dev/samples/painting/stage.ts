import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { VIEWPORT } from '../rig/camera';
import { fillPath, paintWithGlow, strokePath } from './brush';
import { darkenColor, lightenColor, mixColors } from './colors';

const FLOOR_Y = 940;
const CENTER_X = VIEWPORT.width / 2;
/** Covers are wider than a video frame, so the room extends past the viewport on both sides. */
const ROOM_LEFT = -200;
const ROOM_WIDTH = VIEWPORT.width - 2 * ROOM_LEFT;

/** SVG paths of the lit panel. The pose model needs a light background behind dark clothes. */
const BACKDROPS = {
  arch: 'M75 940 V440 A285 285 0 0 1 645 440 V940',
  circle: 'M215 940 A345 345 0 1 1 505 940',
  dome: 'M70 940 V520 Q70 440 120 420 Q110 310 215 285 Q300 250 360 165 Q420 250 505 285 Q610 310 600 420 Q650 440 650 520 V940',
  hexagon: 'M175 940 L25 580 L185 215 H535 L695 580 L545 940',
  screen: 'M60 940 V250 Q60 200 110 200 H610 Q660 200 660 250 V940',
};

const FLOOR_COLORS = {
  maple: ['#e9cfb2', '#c29a78'],
  concrete: ['#dfe0ea', '#a9abc0'],
  terracotta: ['#f0c9ae', '#cf9274'],
} satisfies Record<string, [far: string, near: string]>;

export interface StageDesign {
  backdrop: keyof typeof BACKDROPS;
  floor: keyof typeof FLOOR_COLORS;
  wallColor: string;
  lightColor: string;
}

function createVerticalGradient(
  context: SKRSContext2D,
  top: number,
  bottom: number,
  colors: [string, string],
) {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  gradient.addColorStop(0, colors[0]);
  gradient.addColorStop(1, colors[1]);
  return gradient;
}

function paintWall(context: SKRSContext2D, { wallColor, lightColor }: StageDesign): void {
  context.fillStyle = createVerticalGradient(context, 0, FLOOR_Y, [
    darkenColor(wallColor, 0.15),
    mixColors(wallColor, lightColor, 0.3),
  ]);
  context.fillRect(ROOM_LEFT, 0, ROOM_WIDTH, FLOOR_Y);
  context.fillStyle = '#24102a10';
  for (let x = ROOM_LEFT; x < ROOM_LEFT + ROOM_WIDTH; x += 32) context.fillRect(x, 0, 4, FLOOR_Y);
}

function paintBackdrop(context: SKRSContext2D, { backdrop, wallColor, lightColor }: StageDesign): void {
  const panel = new Path2D(BACKDROPS[backdrop]);
  fillPath(
    context,
    panel,
    createVerticalGradient(context, 150, FLOOR_Y, [lightColor, mixColors(lightColor, wallColor, 0.35)]),
  );
  paintWithGlow(context, '#ffffff', 26, () => strokePath(context, panel, '#ffffff', 7));
}

function paintFloor(context: SKRSContext2D, { floor, lightColor }: StageDesign): void {
  context.fillStyle = createVerticalGradient(context, FLOOR_Y, VIEWPORT.height, FLOOR_COLORS[floor]);
  context.fillRect(ROOM_LEFT, FLOOR_Y, ROOM_WIDTH, VIEWPORT.height - FLOOR_Y);
  for (let index = -9; index <= 9; index += 1) {
    const seam = new Path2D(
      `M${CENTER_X + index * 58} ${FLOOR_Y} L${CENTER_X + index * 113} ${VIEWPORT.height}`,
    );
    strokePath(context, seam, '#5a321e22', 2);
  }
  context.fillStyle = lightenColor(lightColor, 0.4);
  context.fillRect(ROOM_LEFT, FLOOR_Y - 13, ROOM_WIDTH, 14);
}

export function paintStage(context: SKRSContext2D, design: StageDesign): void {
  paintWall(context, design);
  paintBackdrop(context, design);
  paintFloor(context, design);
}
