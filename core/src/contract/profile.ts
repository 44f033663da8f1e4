import { array, boolean, object, type InferType } from 'yup';
import { LEVELS, STYLES } from './enums';
import { createEnumField, createMessage, createNumberField, createTextField } from './fields';

export const profileSchema = object({
  displayName: createTextField(40).required(createMessage('required')),
  level: createEnumField(LEVELS),
  favouriteStyles: array(createEnumField(STYLES))
    .transform((value: unknown) => (Array.isArray(value) ? [...new Set(value)] : value))
    .min(1, createMessage('chooseOne'))
    .required(createMessage('chooseOne')),
  weightKg: createNumberField(30, 250).nullable().defined(),
  saveHistory: boolean().required(),
});
export type Profile = InferType<typeof profileSchema>;

/** PATCH /profile, answered with the `User`. */
export const profileUpdateSchema = profileSchema.partial();
export type ProfileUpdate = Partial<Profile>;

export interface User extends Profile {
  id: string;
  email: string | null;
  isEditor: boolean;
  createdAt: string;
}

/** A new account has no favourite styles, and the profile never accepts an empty list afterwards. */
export function isOnboarded(user: Pick<User, 'favouriteStyles'>): boolean {
  return user.favouriteStyles.length > 0;
}
