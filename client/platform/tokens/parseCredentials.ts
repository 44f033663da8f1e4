import { object, string } from 'yup';
import type { Credentials } from '../../src/interfaces/TokenStore';

export const CREDENTIALS_KEY = 'glowstep.credentials';

const credentialsSchema = object({ token: string().required(), userId: string().required() });

/** Throws when `text` is malformed. */
export function parseCredentials(text: string | null): Credentials | null {
  return text === null ? null : credentialsSchema.validateSync(JSON.parse(text));
}
