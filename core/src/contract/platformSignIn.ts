import { object, string, type InferType } from 'yup';
import { codeVerificationSchema } from './auth';

export const SIGN_IN_PROVIDERS = ['apple', 'google'] as const;
export type SignInProvider = (typeof SIGN_IN_PROVIDERS)[number];

export const PHONE_REDIRECT_URI = 'glowstep://sign-in';

/** GET /auth/providers */
export interface SignInProviderList {
  providers: SignInProvider[];
}

function createUrlSafeField(minLength: number, maxLength: number) {
  return string()
    .required()
    .matches(new RegExp(`^[\\w.~-]{${minLength},${maxLength}}$`));
}

/**
 * The query of GET /auth/providers/:provider/start, named as in OAuth. The flow ends at `redirect_uri`,
 * with `state` and either `code` or `error` in the fragment.
 */
export const authorizationRequestSchema = object({
  redirect_uri: string().required(),
  state: createUrlSafeField(8, 128),
  code_challenge: createUrlSafeField(43, 43),
  code_challenge_method: string().required().oneOf(['S256']),
});
export type AuthorizationRequest = InferType<typeof authorizationRequestSchema>;

/**
 * POST /auth/grants, answered with a `SignInResult`. When the provider does not vouch for the address,
 * the answer is a 409 `emailConfirmationRequired` with `EmailConfirmationDetails`.
 */
export const signInGrantSchema = object({
  grantCode: createUrlSafeField(43, 43),
  codeVerifier: createUrlSafeField(43, 128),
});
export type SignInGrant = InferType<typeof signInGrantSchema>;

export interface EmailConfirmationDetails {
  email: string;
}

/** POST /auth/grants/confirmed: the grant and the code e-mailed to its address. */
export const confirmedGrantSchema = signInGrantSchema.concat(codeVerificationSchema.pick(['code']));
export type ConfirmedGrant = InferType<typeof confirmedGrantSchema>;
