import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { SIGN_IN_CODE_LENGTH } from '@glowstep/core/contract/auth';
import { LOOPBACK_HOST } from '../server/devSettings';

export interface LoopbackSmtpServer {
  url: string;
  /** Oldest first. `recipients` come from the SMTP envelope. */
  messages: (ParsedMail & { recipients: string[] })[];
  /** The code in the newest message to `email`. */
  readSignInCode(email: string): string;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps the messages it receives. */
export async function startSmtpServer(options: SMTPServerOptions = {}): Promise<LoopbackSmtpServer> {
  const messages: LoopbackSmtpServer['messages'] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((message) => {
        messages.push({ ...message, recipients: envelope.rcptTo.map(({ address }) => address) });
        callback();
      }, callback);
    },
    ...options,
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    url: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    messages,
    readSignInCode(email) {
      const message = messages.findLast(({ recipients }) => recipients.includes(email));
      const code = message?.text?.match(`\\d{${SIGN_IN_CODE_LENGTH}}`)?.[0];
      if (!code) throw new Error(`The SMTP server received no sign-in code for ${email}.`);
      return code;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
