import { ApiError, invalidField } from '@taste-archive/contract';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { SECOND } from '../clock';
import { isLoopback } from '../loopback';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** SMTP's answers to a recipient that is malformed or does not exist. */
const BAD_RECIPIENT = [501, 550, 551, 553];

export const UNDELIVERABLE = invalidField('email', 'Mail cannot be delivered to this address');

export function smtpMailer(url: string, from: string, log: Logger): Mailer {
  const local = isLoopback(new URL(url).hostname);
  const transport = createTransport({
    url,
    requireTLS: !local,
    // A relay on this machine rarely has a certificate for "localhost".
    ignoreTLS: local,
    connectionTimeout: 5 * SECOND,
    greetingTimeout: 5 * SECOND,
    socketTimeout: 8 * SECOND,
  });
  return {
    async send(mail) {
      try {
        await transport.sendMail({ from, ...mail });
      } catch (error) {
        // The error's message can quote the recipient.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        log.error({ code, responseCode }, 'A mail was not sent');
        const { command } = error as { command?: string };
        if (command === 'RCPT TO' && BAD_RECIPIENT.includes(responseCode ?? 0)) throw UNDELIVERABLE;
        throw new ApiError('unavailable', { message: 'The e-mail could not be sent. Try again' });
      }
    },
  };
}
