import type { Mailer, SignInCodeMessage } from '@glowstep/server/adapters/Mailer';

export interface MemoryMailer extends Mailer {
  /** Newest first. */
  messages: SignInCodeMessage[];
}

/** Keeps sign-in codes in memory in place of sending them. */
export function createMemoryMailer(onMessage?: (message: SignInCodeMessage) => void): MemoryMailer {
  const messages: SignInCodeMessage[] = [];
  return {
    messages,
    async sendSignInCode(message) {
      messages.unshift(message);
      onMessage?.(message);
    },
  };
}
