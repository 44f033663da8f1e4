import { object, string, type InferType } from 'yup';
import { LANGUAGES } from './enums';
import { createEnumField, createMessage } from './fields';
import type { User } from './profile';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const emailField = string()
  .trim()
  .lowercase()
  .required(createMessage('required'))
  .max(254, createMessage('email'))
  .email(createMessage('email'))
  .matches(/@[^@.]+\./, { message: createMessage('email'), excludeEmptyString: true });

/** POST /auth/codes, answered with 204. */
export const codeRequestSchema = object({
  email: emailField,
  language: createEnumField(LANGUAGES).default('en'),
});
export type CodeRequest = InferType<typeof codeRequestSchema>;

/** POST /auth/tokens, answered with a `SignInResult`. */
export const codeVerificationSchema = object({
  email: emailField,
  code: string()
    .transform((value: unknown) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
    .required(createMessage('required'))
    .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
});
export type CodeVerification = InferType<typeof codeVerificationSchema>;

export interface SignInResult {
  token: string;
  user: User;
}
