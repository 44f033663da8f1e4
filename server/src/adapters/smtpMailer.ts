import { createTransport } from 'nodemailer';
import type { SmtpSettings } from '../config/settings';
import { renderSignInEmail } from '../emails/signInEmail';
import { UnknownRecipientError, type Mailer } from './Mailer';

/** A request waits for the delivery, and Nodemailer's default timeouts are minutes long. */
const SMTP_TIMEOUT_MS = 10_000;

/** The enhanced status codes for a bad destination mailbox, domain or address syntax (RFC 3463). */
const UNKNOWN_RECIPIENT_REPLY = /^5\d\d[ -]5\.1\.[123]\b/;

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(message) {
      try {
        await transport.sendMail({
          from,
          to: { name: '', address: message.email },
          headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': message.language },
          ...renderSignInEmail(message),
        });
      } catch (error) {
        const { command, response = '' } = error as { command?: string; response?: string };
        if (command !== 'RCPT TO' || !UNKNOWN_RECIPIENT_REPLY.test(response)) throw error;
        throw new UnknownRecipientError('The SMTP server does not know the recipient.');
      }
    },
  };
}
