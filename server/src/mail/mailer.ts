import { ApiError, invalidField } from '@taste-archive/contract';
import { createTransport } from 'nodemailer';
import withTimeout from 'p-timeout';
import type { Logger } from 'pino';
import { SECOND } from '../clock';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** For the whole exchange, since a member is waiting to hear whether it went. */
const TIMEOUT = 8 * SECOND;

/** SMTP's answers to a recipient that is malformed or does not exist. */
const BAD_RECIPIENT = [501, 550, 551, 553];

interface SendFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** The command is "API" when nodemailer itself refuses the address. */
const blamesRecipient = ({ code, command, responseCode = 0 }: SendFailure): boolean =>
  code === 'EENVELOPE' &&
  (command === 'API' || (command === 'RCPT TO' && BAD_RECIPIENT.includes(responseCode)));

export const UNDELIVERABLE = invalidField('email', 'Mail cannot be delivered to this address');

export function smtpMailer(url: string, from: string, log: Logger): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send(mail) {
      try {
        await withTimeout(transport.sendMail({ from, ...mail }), { milliseconds: TIMEOUT });
      } catch (err) {
        const failure = err as SendFailure;
        log.error({ err, responseCode: failure.responseCode }, 'A mail was not sent');
        if (blamesRecipient(failure)) throw UNDELIVERABLE;
        throw new ApiError('unavailable', { message: 'The e-mail could not be sent. Try again' });
      }
    },
  };
}
