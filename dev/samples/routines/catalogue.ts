import type { RoutineDefinition } from './definition';
import { DHOL_FIRE } from './dholFire';
import { LAGOS_BOUNCE } from './lagosBounce';
import { LUNA_BACHATA } from './lunaBachata';
import { MONSOON_MELA } from './monsoonMela';
import { NEON_HEARTS } from './neonHearts';
import { PASO_SUAVE } from './pasoSuave';
import { SIDE_STREET } from './sideStreet';
import { SOWETO_SUNRISE } from './sowetoSunrise';
import { STARLIGHT_DRIVE } from './starlightDrive';
import { TWO_STEP_GROOVE } from './twoStepGroove';

/** In manifest order: browser tests dance the first routine, and the first three are seeded as new. */
export const ROUTINE_DEFINITIONS: RoutineDefinition[] = [
  NEON_HEARTS,
  MONSOON_MELA,
  LAGOS_BOUNCE,
  TWO_STEP_GROOVE,
  PASO_SUAVE,
  SIDE_STREET,
  DHOL_FIRE,
  STARLIGHT_DRIVE,
  LUNA_BACHATA,
  SOWETO_SUNRISE,
];
