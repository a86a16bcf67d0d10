import { createServer, type Server } from 'node:http';
import { escape } from 'es-toolkit';
import { isLoopback } from '../server/src/outgoing-tls';
import type { Mail } from '../server/src/mail/mailer';

const article = ({ to, subject, text }: Mail): string =>
  `<article><small>To ${escape(to)}</small><h2>${escape(subject)}</h2><p>${escape(text)}</p></article>`;

const page = (mails: Mail[]): string => `<!doctype html>
<html lang="en"><meta name="viewport" content="width=device-width"><title>Mailbox</title>
<style>
  html { color-scheme: light dark; font: 16px/1.5 system-ui; max-width: 36rem; margin: auto; padding: 1rem }
  article { border-top: 1px solid #8885; padding-top: 1rem }
  h2 { margin: 0; font-size: 1.2rem }
  p { white-space: pre-wrap }
</style>
<h1>Mailbox</h1><p><a href="/">Look for new mail</a></p>
${mails.toReversed().map(article).join('') || '<p>Nothing yet. Ask for a code in the app.</p>'}`;

export function serveMailboxPage(mails: Mail[], port: number): Server {
  return createServer(({ headers: { host = '' } }, response) => {
    // Another site must not read the codes by pointing its own name at this machine.
    if (!isLoopback(host.replace(/:\d+$/, ''))) response.writeHead(403).end();
    else response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(page(mails));
  }).listen(port, '127.0.0.1');
}
