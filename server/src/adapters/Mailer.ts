import type { CodeRequest } from '@glowstep/core/contract/auth';

export interface SignInCodeMessage extends CodeRequest {
  code: string;
}

export interface Mailer {
  sendSignInCode(message: SignInCodeMessage): Promise<void>;
}
