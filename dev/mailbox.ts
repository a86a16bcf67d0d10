import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../server/src/mail/mailer';

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: Mail[];
  close(): Promise<void>;
}

/** A real SMTP listener on loopback that keeps what it receives. */
export async function openMailbox(onMail?: (mail: Mail) => void): Promise<Mailbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((bytes) => PostalMime.parse(bytes))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) {
            const mail = { to: address, subject, text };
            mails.push(mail);
            onMail?.(mail);
          }
          done();
        }, done);
    },
  });
  // A sender that hangs up is its own problem.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((closed) => smtp.close(() => closed())),
  };
}

/** The code in the latest mail to an address. */
export function latestCode({ mails }: Pick<Mailbox, 'mails'>, email: string): string {
  const code = mails.findLast(({ to }) => to === email)?.subject.match(/\d{8}/)?.[0];
  if (!code) throw new Error(`No code was mailed to ${email}`);
  return code;
}
