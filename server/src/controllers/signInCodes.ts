import { randomInt } from 'node:crypto';
import { Op } from 'sequelize';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type CodeRequest,
  type CodeVerification,
  type SignInResult,
} from '@glowstep/core/contract/auth';
import { UnknownRecipientError, type SignInCodeMessage } from '../adapters/Mailer';
import type { ServerContext } from '../context';
import { HttpError } from '../HttpError';
import { SignInCode } from '../models/SignInCode';
import { computeHmac } from '../security/hashing';
import { consumeRateLimit } from '../security/rateLimit';
import { findOrCreateUser } from './profile';
import { issueToken } from './tokens';

function hashCredentials({ settings }: ServerContext, { email, code }: CodeVerification) {
  return {
    emailHash: computeHmac(settings.secret, 'signInEmail', email),
    codeHash: computeHmac(settings.secret, 'signInCode', `${email}\n${code}`),
  };
}

async function deliverSignInCode(
  { mailer, logger }: ServerContext,
  message: SignInCodeMessage,
): Promise<void> {
  try {
    await mailer.sendSignInCode(message);
  } catch (error) {
    if (error instanceof UnknownRecipientError) {
      throw new HttpError(400, 'invalidRequest', error.message, { fields: { email: { key: 'email' } } });
    }
    logger.error({ err: error }, 'Sign-in e-mail failed');
    throw new HttpError(503, 'mailUnavailable', 'The sign-in e-mail could not be sent.');
  }
}

/** Never reads the users table, so neither the response nor its timing reveals whether an account exists. */
export async function sendSignInCode(
  context: ServerContext,
  { email, language }: CodeRequest,
  clientAddress: string,
): Promise<void> {
  await consumeRateLimit(context, 'codeSendsPerClient', clientAddress);
  await consumeRateLimit(context, 'codeSendsPerEmail', email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  // Delivery comes first, so that a failed one leaves the previous code valid.
  await deliverSignInCode(context, { email, code, language });
  const expiresAt = new Date(Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000);
  await SignInCode.upsert({ ...hashCredentials(context, { email, code }), expiresAt });
}

/** Checks and deletes the code in one statement, so only one of several parallel attempts succeeds. */
export async function consumeSignInCode(
  context: ServerContext,
  verification: CodeVerification,
  clientAddress: string,
): Promise<void> {
  await consumeRateLimit(context, 'codeGuessesPerClient', clientAddress);
  await consumeRateLimit(context, 'codeGuessesPerEmail', verification.email);
  const deletedCount = await SignInCode.destroy({
    where: { ...hashCredentials(context, verification), expiresAt: { [Op.gt]: new Date() } },
  });
  if (deletedCount === 0) throw new HttpError(400, 'invalidCode', 'The code is incorrect, used or expired.');
}

export async function signInWithCode(
  context: ServerContext,
  verification: CodeVerification,
  clientAddress: string,
): Promise<SignInResult> {
  await consumeSignInCode(context, verification, clientAddress);
  return issueToken(await findOrCreateUser(verification.email));
}
