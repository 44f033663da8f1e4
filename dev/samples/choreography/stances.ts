import { mirrorStance, type LegPosture, type Stance } from '../rig/posture';
import type { Vector } from '../rig/vector';

function createLeg(foot: Vector, turnout = 22): LegPosture {
  return { foot, turnout };
}

// Stances share these supporting legs, so that one foot stays planted while the other moves.
const CLOSED = createLeg([0.09, 0, 0], 14);
const NARROW = createLeg([0.16, 0, 0]);
const WIDE = createLeg([0.31, 0, 0], 32);

function createStance(
  leftLeg: LegPosture,
  rightLeg: LegPosture,
  hipOffset: Vector,
  { pelvis = [0, 0, 0], chest = [0, 0, 0] }: Partial<Pick<Stance, 'pelvis' | 'chest'>> = {},
): Stance {
  const [pitch, yaw, roll] = chest;
  return { leftLeg, rightLeg, hipOffset, pelvis, chest, head: [pitch * 0.2, yaw * 0.6, roll * 0.6] };
}

/** Stances with the weight on both feet. */
export const CENTER = {
  stand: createStance(NARROW, NARROW, [0, -0.01, 0]),
  dip: createStance(NARROW, NARROW, [0, -0.11, 0], { chest: [8, 0, 0] }),
  straddle: createStance(WIDE, WIDE, [0, -0.03, 0]),
  rock: createStance(WIDE, WIDE, [0, -0.08, 0], { chest: [10, 0, 0] }),
  squat: createStance(WIDE, WIDE, [0, -0.13, -0.03], { chest: [12, 0, 0] }),
  plie: createStance({ ...WIDE, turnout: 58 }, { ...WIDE, turnout: 58 }, [0, -0.18, 0], { chest: [5, 0, 0] }),
  kneesIn: createStance({ ...WIDE, turnout: -20 }, { ...WIDE, turnout: -20 }, [0, -0.1, 0], {
    chest: [10, 0, 0],
  }),
};

/** Stances named for what the left leg or hip does. */
export const LEFT = {
  // From a narrow stance.
  tap: createStance(createLeg([0.42, 0.04, 0], 36), NARROW, [-0.08, -0.06, 0], {
    pelvis: [0, 0, -7],
    chest: [0, 4, 5],
  }),
  lunge: createStance(createLeg([0.42, 0, 0], 42), NARROW, [0.21, -0.11, 0], {
    pelvis: [0, 0, 5],
    chest: [5, 0, -3],
  }),
  hipPop: createStance(NARROW, createLeg([0.16, 0.05, 0], 0), [0.1, -0.02, 0], {
    pelvis: [0, 0, 11],
    chest: [0, 0, 6],
  }),
  knee: createStance(createLeg([0.08, 0.3, 0.12], 42), NARROW, [-0.11, -0.01, 0], {
    pelvis: [0, 8, 5],
    chest: [4, 0, -2],
  }),
  kick: createStance(createLeg([0.46, 0.26, 0.3], 45), NARROW, [-0.12, -0.04, 0], {
    pelvis: [0, 6, 7],
    chest: [-3, 0, 7],
  }),
  kickAcross: createStance(createLeg([-0.38, 0.3, 0.44], -12), NARROW, [-0.1, -0.04, 0], {
    pelvis: [0, -14, 3],
    chest: [0, 10, -4],
  }),
  heel: createStance(createLeg([0.36, 0, 0.3], 40), NARROW, [-0.08, -0.12, 0], {
    pelvis: [0, 10, -4],
    chest: [12, 14, -7],
  }),
  flick: createStance(createLeg([0.36, 0.3, -0.2], -22), NARROW, [-0.11, -0.04, 0], {
    pelvis: [0, 0, 5],
    chest: [4, 8, -5],
  }),
  crossFront: createStance(createLeg([-0.3, 0, 0.24], 25), NARROW, [-0.18, -0.09, 0.1], {
    pelvis: [0, -12, 0],
    chest: [8, 6, -3],
  }),
  crossBehind: createStance(createLeg([-0.34, 0.04, -0.3], 20), NARROW, [-0.14, -0.1, -0.08], {
    pelvis: [0, 18, -5],
    chest: [6, 14, -6],
  }),
  toeIn: createStance(createLeg([0.34, 0.05, 0.1], -25), NARROW, [-0.04, -0.13, 0], {
    pelvis: [0, -12, 4],
    chest: [14, -10, 5],
  }),
  toeOut: createStance(createLeg([0.34, 0.05, 0.1], 62), NARROW, [-0.07, -0.09, 0], {
    pelvis: [0, 8, -6],
    chest: [10, 10, -5],
  }),
  hipLift: createStance(createLeg([0.3, 0.06, 0.14], 30), NARROW, [0.06, -0.03, 0], {
    pelvis: [0, 0, 14],
    chest: [0, 0, 11],
  }),
  hipDrop: createStance(createLeg([0.3, 0.04, 0.14], 40), NARROW, [-0.11, -0.11, 0], {
    pelvis: [0, 0, -12],
    chest: [3, 0, -8],
  }),

  // From a wide stance.
  sway: createStance(WIDE, WIDE, [0.13, -0.07, 0], { pelvis: [0, 0, 10], chest: [0, 0, 5] }),
  lean: createStance(WIDE, WIDE, [0.12, -0.11, 0], { pelvis: [0, 6, 0], chest: [10, 12, -11] }),
  close: createStance(WIDE, createLeg([-0.11, 0.04, 0.04], 8), [0.23, -0.03, 0], {
    pelvis: [0, 0, 5],
    chest: [3, -8, 3],
  }),
  wideKnee: createStance(createLeg([0.06, 0.32, 0.12], 52), WIDE, [-0.2, -0.03, 0], {
    pelvis: [0, 6, 8],
    chest: [6, 0, -5],
  }),

  // From closed feet: a break steps away and takes the weight, and a recovery gives it back.
  inPlace: createStance(CLOSED, createLeg([0.09, 0.04, 0], 4), [0.06, -0.02, 0], {
    pelvis: [0, 5, 9],
    chest: [0, -4, 3],
  }),
  forwardBreak: createStance(
    createLeg([0.1, 0, 0.42], 28),
    createLeg([0.09, 0.04, 0], 14),
    [0.09, -0.05, 0.26],
    { pelvis: [0, -12, 9], chest: [2, 14, 3] },
  ),
  forwardRecover: createStance(createLeg([0.1, 0.04, 0.42], 28), CLOSED, [-0.07, -0.04, 0.08], {
    pelvis: [0, -8, -9],
    chest: [0, -6, -4],
  }),
  backBreak: createStance(
    createLeg([0.12, 0.02, -0.42], 30),
    createLeg([0.09, 0.04, 0], 14),
    [0.09, -0.05, -0.24],
    { pelvis: [0, 16, 9], chest: [4, 14, 3] },
  ),
  backRecover: createStance(createLeg([0.12, 0.06, -0.42], 30), CLOSED, [-0.07, -0.04, -0.06], {
    pelvis: [0, 6, -9],
    chest: [2, -6, -4],
  }),
  sideBreak: createStance(createLeg([0.44, 0, 0], 34), CLOSED, [0.2, -0.08, 0], {
    pelvis: [0, 6, 10],
    chest: [0, 6, 6],
  }),
  sideRecover: createStance(createLeg([0.44, 0.04, 0], 34), CLOSED, [-0.02, -0.05, 0], {
    pelvis: [0, 0, -9],
    chest: [0, -6, -4],
  }),
  openBreak: createStance(createLeg([-0.26, 0.03, -0.32], 30), CLOSED, [-0.12, -0.08, -0.16], {
    pelvis: [0, 30, 6],
    chest: [4, 26, -5],
  }),
  openRecover: createStance(createLeg([-0.26, 0.07, -0.32], 30), CLOSED, [-0.1, -0.04, -0.03], {
    pelvis: [0, 14, -8],
    chest: [2, 8, -3],
  }),

  // Travelling sideways: `travelOpen` is the first step back from the left.
  travelOpen: createStance(createLeg([0.4, 0.04, 0]), createLeg([0.09, 0, 0]), [0.03, -0.06, 0], {
    pelvis: [0, 0, -10],
    chest: [0, -6, -4],
  }),
  travelOut: createStance(createLeg([0.4, 0, 0]), createLeg([0.09, 0.04, 0]), [0.24, -0.06, 0], {
    pelvis: [0, 0, 10],
    chest: [0, 6, 5],
  }),
  travelTap: createStance(createLeg([0.4, 0, 0]), createLeg([-0.18, 0.07, 0.06], 5), [0.28, -0.04, 0], {
    pelvis: [0, 0, -12],
    chest: [0, -6, -4],
  }),

  // Reached with a jump or a hop.
  crossJump: createStance(createLeg([-0.11, 0, 0.12]), createLeg([-0.11, 0.03, -0.12]), [0, -0.05, 0], {
    chest: [8, 0, 0],
  }),
  runKnee: createStance(createLeg([0.13, 0.38, 0.14], 22), CLOSED, [-0.04, -0.01, 0], {
    pelvis: [0, 20, 3],
    chest: [6, 8, 0],
  }),
  runStride: createStance(createLeg([0.24, 0, 0.28]), createLeg([0.26, 0.04, -0.32], 0), [0, -0.11, 0], {
    pelvis: [0, 16, 0],
    chest: [12, 10, 0],
  }),
};

export const RIGHT = Object.fromEntries(
  Object.entries(LEFT).map(([name, stance]) => [name, mirrorStance(stance)]),
) as typeof LEFT;
