import type { CodeRequest } from '@glowstep/core/contract/auth';

export interface SignInCodeMessage extends CodeRequest {
  code: string;
}

/** The mail server reports that the recipient's mailbox or domain does not exist. */
export class UnknownRecipientError extends Error {}

export interface Mailer {
  sendSignInCode(message: SignInCodeMessage): Promise<void>;
}
